export * from './extractIdentifier';
export * from './validateIdentifier';
