export * from './ids';
export * from './items';
export * from './moves';
export * from './plans';
export * from './visits';
