export * from './MoveStats';
