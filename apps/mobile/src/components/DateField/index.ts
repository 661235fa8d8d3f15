export * from './DateField';
export * from './DateTimeField';
