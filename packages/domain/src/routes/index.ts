export * from './distance';
export * from './straightRoute';
