export { type Carrier, createCarrier, getBackendUrls } from '../backend/backendClient';
export { launchChromium } from './launchChromium';
export { type BrowserPhone, openPhone } from './openPhone';
export type { ScreenWidth } from './screens';
