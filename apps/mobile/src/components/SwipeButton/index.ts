export * from './SwipeButton';
