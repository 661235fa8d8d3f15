export * from './OptimizeControl';
