export { createCarrier } from '../backend/backendClient';
export { setWindowWidth } from '../jest/window';
export { expectAccessibleControls } from './expectAccessibleControls';
export { expectText } from './expectText';
export * from './interactions';
export { listUnwrappedTexts } from './listUnwrappedTexts';
export { renderApp } from './renderApp';
