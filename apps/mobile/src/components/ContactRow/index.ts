export * from './ContactRow';
