export * from './StoredImage';
