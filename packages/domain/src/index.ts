export * from './accounts';
export * from './design';
export * from './geo';
export * from './identifiers';
export * from './model';
export * from './moves';
export * from './routes';
export * from './sync';
