export * from './interceptors';
export * from './startAssignedDriver';
export * from './testPhone';
