export * from './protocol';
export * from './stopRecord';
