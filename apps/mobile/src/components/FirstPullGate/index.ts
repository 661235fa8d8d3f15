export * from './FirstPullGate';
