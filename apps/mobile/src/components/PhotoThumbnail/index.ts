export * from './PhotoThumbnail';
