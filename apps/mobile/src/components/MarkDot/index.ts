export * from './MarkDot';
