export { auth } from './auth';
export { common } from './common';
export { shell } from './shell';
export { validation } from './validation';
