export { createCarrier } from '../backend/backendClient';
export { setWindowWidth } from '../jest/window';
export { expectAccessibleControls } from './expectAccessibleControls';
export { JPEG_CONTENT } from './images';
export * from './interactions';
export { renderApp } from './renderApp';
