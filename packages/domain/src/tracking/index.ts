export * from './feed';
export * from './positions';
export * from './protocol';
