export * from './FieldButton';
export * from './FieldFrame';
