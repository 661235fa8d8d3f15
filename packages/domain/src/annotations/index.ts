export * from './annotationGeometry';
