export * from './CallButton';
