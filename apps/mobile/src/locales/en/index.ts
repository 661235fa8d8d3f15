export { auth } from './auth';
export { common } from './common';
export { driver } from './driver';
export { map } from './map';
export { more } from './more';
export { shell } from './shell';
export { sync } from './sync';
export { validation } from './validation';
