export * from './PhotoGrid';
