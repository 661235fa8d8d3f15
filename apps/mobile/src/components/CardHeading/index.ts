export * from './CardHeading';
