export * from './PermissionPrompt';
