export * from './SignOutSheet';
