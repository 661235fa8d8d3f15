export * from './AnnotationLayer';
