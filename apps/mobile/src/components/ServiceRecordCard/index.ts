export * from './ServiceRecordCard';
