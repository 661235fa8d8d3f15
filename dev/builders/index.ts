export * from './ids';
export * from './items';
export * from './load';
export * from './messageItems';
export * from './moves';
export * from './pings';
export * from './plans';
export * from './visits';
