export { common } from './common';
export { validation } from './validation';
