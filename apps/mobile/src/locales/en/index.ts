export { auth } from './auth';
export { common } from './common';
export { map } from './map';
export { shell } from './shell';
export { validation } from './validation';
