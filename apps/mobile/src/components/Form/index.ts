export * from './formFields';
export * from './translateIssue';
export * from './useZodForm';
