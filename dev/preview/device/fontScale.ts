// react-native-web reports a constant `fontScale` and ignores the text scaling props, so this file
// applies them as a phone does. It needs Chromium's mobile emulation for `text-size-adjust`.
import once from 'lodash/once.js';
import { Dimensions } from 'react-native';

const FITTING_STEP = 0.05;

let fontScale = 1;

function setElementScale(element: HTMLElement, scale: number): void {
  element.style.setProperty('text-size-adjust', `${scale * 100}%`);
}

/** `element` has the attributes of `ScalableText`. */
function scaleText(element: HTMLElement): void {
  let scale = Math.min(fontScale, Number(element.dataset.maxFontScale));
  const minScale = scale * Number(element.dataset.minFittedScale);
  setElementScale(element, scale);

  while (scale > minScale && element.scrollWidth > element.clientWidth) {
    scale = Math.max(minScale, scale - FITTING_STEP);
    setElementScale(element, scale);
  }
}

function scaleAllText(): void {
  document
    .querySelectorAll<HTMLElement>('input, textarea')
    .forEach((input) => setElementScale(input, fontScale));
  document.querySelectorAll<HTMLElement>('[data-max-font-scale]').forEach(scaleText);
}

/** Call before the first render, so that this listener precedes those of `useWindowDimensions`. */
export function overrideFontScale(): void {
  Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));
}

const observeText = once(() => {
  const options = { subtree: true, childList: true, characterData: true };
  new MutationObserver(scaleAllText).observe(document.body, options);
});

/** Acts like the system's text size setting: 2 is 200%. */
export function setFontScale(scale: number): void {
  const hasChanged = scale !== fontScale;
  fontScale = scale;

  if (hasChanged) window.visualViewport?.dispatchEvent(new Event('resize'));
  observeText();
  scaleAllText();
}
