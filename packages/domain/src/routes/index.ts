export * from './distance';
export * from './eta';
export * from './routeProgress';
export * from './straightRoute';
