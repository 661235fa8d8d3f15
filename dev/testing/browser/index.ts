export { type Carrier, createCarrier, getBackendUrls } from '../backend/backendClient';
export { bindPhone, type BrowserPhone } from './bindPhone';
export { launchChromium } from './launchChromium';
export { type BrowserDevice, openDevice } from './openDevice';
export { openPhone } from './openPhone';
export type { ScreenWidth } from './screens';
