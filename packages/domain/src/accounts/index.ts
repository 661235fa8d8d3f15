export * from './account';
export * from './invitation';
export * from './password';
export * from './signIn';
export * from './userAdministration';
