export * from './ProfileFields';
