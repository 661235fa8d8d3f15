export * from './RequestError';
export * from './showRequestError';
