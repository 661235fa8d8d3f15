export * from './NewPasswordField';
