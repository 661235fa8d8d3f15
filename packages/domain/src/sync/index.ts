export * from './applyMessageItem';
export * from './applyOrganisationItem';
export * from './applyOutboxItem';
export * from './itemFiles';
export * from './outboxItem';
export * from './protocol';
export * from './rejection';
export * from './socket';
