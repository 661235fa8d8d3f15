export * from './AnnotatedImage';
