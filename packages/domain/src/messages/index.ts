export * from './acknowledgements';
export * from './delivery';
export * from './threads';
