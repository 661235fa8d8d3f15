export * from './MissingMoveScreen';
