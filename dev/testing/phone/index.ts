export * from './interceptors';
export * from './startAssignedDriver';
export * from './startSyncServer';
export * from './testPhone';
