export { type Carrier, createCarrier, getBackendUrls } from '../backend/backendClient';
export { launchChromium } from './launchChromium';
export { type BrowserDevice, openDevice } from './openDevice';
export { type BrowserPhone, openPhone, startApp } from './openPhone';
export type { ScreenWidth } from './screens';
