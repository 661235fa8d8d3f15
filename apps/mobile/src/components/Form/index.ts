export * from './formFields';
export * from './pickChangedFields';
export * from './translateIssue';
export * from './useZodForm';
export * from './ValueField';
