export * from './SuccessMark';
