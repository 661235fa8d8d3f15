export * from './fields';
export * from './preview';
export * from './problems';
export * from './request';
