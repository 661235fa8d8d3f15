export * from './SignatureImage';
