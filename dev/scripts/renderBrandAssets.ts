// Renders the app's icons from apps/mobile/assets/logo.svg. Run it after changing that file.
import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

const MARK_ONLY = '#tile { display: none }';
const FULL_BLEED = '#square { display: inline }';
const TRANSPARENT = { r: 0, g: 0, b: 0, alpha: 0 };

const IMAGES = [
  // The App Store rejects an icon that has an alpha channel.
  { fileName: 'icon.png', sizePx: 1024, stylesheet: FULL_BLEED, isOpaque: true },
  // Android masks all but the central 61% of an adaptive icon.
  { fileName: 'adaptive-icon.png', sizePx: 1024, stylesheet: MARK_ONLY, paddingPx: 192 },
  { fileName: 'notification-icon.png', sizePx: 96, stylesheet: MARK_ONLY },
  { fileName: 'splash-icon.png', sizePx: 1024 },
  { fileName: 'logo.png', sizePx: 288 },
];

function getAssetPath(fileName: string): string {
  return fileURLToPath(new URL(`../../apps/mobile/assets/${fileName}`, import.meta.url).href);
}

for (const { fileName, sizePx, stylesheet, paddingPx = 0, isOpaque = false } of IMAGES) {
  await sharp(getAssetPath('logo.svg'), { density: 800, svg: { stylesheet } })
    .resize(sizePx - 2 * paddingPx)
    .extend({
      top: paddingPx,
      right: paddingPx,
      bottom: paddingPx,
      left: paddingPx,
      background: TRANSPARENT,
    })
    .flatten(isOpaque)
    .toFile(getAssetPath(fileName));
}
