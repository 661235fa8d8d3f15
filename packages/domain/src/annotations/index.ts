export * from './annotationGeometry';
export * from './shapes';
