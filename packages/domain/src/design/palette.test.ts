import { describe, expect, test } from 'vitest';

import { DARK_PALETTE, LIGHT_PALETTE } from './palette';

const TONES = ['primary', 'success', 'warning', 'danger', 'info'];
const SURFACES = ['background', 'surface', 'card', 'neutralContainer'];
const CONTAINERS = TONES.map((tone) => `${tone}Container`);

function combineTokens(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  );
}

const TEXT_PAIRS = [
  ...combineTokens(['textPrimary', 'textSecondary', ...TONES], [...SURFACES, ...CONTAINERS]),
  ...combineTokens(['onSolid'], ['textPrimary', 'textSecondary', ...TONES]),
  ...combineTokens(['onGradient'], ['gradientStart', 'gradientEnd']),
];

// WCAG 2.2, "relative luminance" and "contrast ratio".
function calculateLuminance(hexColour) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColour.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));

  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(palette, tokens) {
  const luminances = tokens.map((token) => calculateLuminance(palette[token]));

  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('the %s palette', (_name, palette) => {
  test('has a contrast of 4.5:1 for every text and background pair', () => {
    expect(TEXT_PAIRS.filter((pair) => calculateContrast(palette, pair) < 4.5)).toEqual([]);
  });

  test('has a contrast of 3:1 for the outline of a field', () => {
    const pairs = combineTokens(['borderStrong'], ['background', 'card']);

    expect(pairs.filter((pair) => calculateContrast(palette, pair) < 3)).toEqual([]);
  });
});
