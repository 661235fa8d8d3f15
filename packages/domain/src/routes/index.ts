export * from './distance';
export * from './eta';
export * from './planPreview';
export * from './roadRoute';
export * from './routeProgress';
export * from './straightRoute';
