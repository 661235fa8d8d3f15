export * from './buildStopRecord';
export * from './protocol';
export * from './stopRecord';
