export * from './RadioCards';
