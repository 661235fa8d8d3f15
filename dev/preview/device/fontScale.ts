// react-native-web reports a constant `fontScale` and ignores the text scaling props, so this file
// applies them as a phone does. It needs Chromium's mobile emulation for `text-size-adjust`.
import once from 'lodash/once.js';
import { Dimensions, type TextProps } from 'react-native';

const FITTING_STEP = 0.05;

interface Fiber {
  memoizedProps: TextProps | null;
  alternate: Fiber | null;
  return: Fiber | null;
  stateNode: unknown;
}

let fontScale = 1;

/** An element has two fibers that alternate, and the current one holds the element's props. */
function findCurrentFiber(element: HTMLElement): Fiber | null | undefined {
  const findProperty = (prefix: string): unknown =>
    Object.entries(element).find(([key]) => key.startsWith(prefix))?.[1];
  const fiber = findProperty('__reactFiber$') as Fiber | undefined;

  return fiber?.memoizedProps === findProperty('__reactProps$') ? fiber : fiber?.alternate;
}

/** The DOM omits the scaling props, so they are read from the components that rendered `element`. */
function getTextProps(element: HTMLElement): TextProps {
  let fiber = findCurrentFiber(element)?.return;
  let props: TextProps = {};

  for (; fiber && !(fiber.stateNode instanceof Element); fiber = fiber.return) {
    props = { ...fiber.memoizedProps, ...props };
  }

  return props;
}

function scaleElement(element: HTMLElement): void {
  const props = getTextProps(element);
  const maxScale = props.allowFontScaling === false ? 1 : (props.maxFontSizeMultiplier ?? Infinity);
  const fullScale = Math.min(fontScale, maxScale);
  const minScale = fullScale * (props.minimumFontScale ?? 0);

  for (let scale = fullScale; scale >= minScale; scale -= FITTING_STEP) {
    element.style.setProperty('text-size-adjust', `${scale * 100}%`);
    if (!props.adjustsFontSizeToFit || element.scrollWidth <= element.clientWidth) return;
  }
}

function scaleAllText(): void {
  document.querySelectorAll<HTMLElement>('[dir=auto]').forEach(scaleElement);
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
