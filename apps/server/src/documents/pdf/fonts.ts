import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import * as fontkit from 'fontkit';
import once from 'lodash/once.js';

function openFont(variant: string): PDFKit.Mixins.PDFFontSource {
  const fontModule = `@expo-google-fonts/inter/${variant}/Inter_${variant}.ttf`;
  const fontPath = createRequire(import.meta.url).resolve(fontModule);
  const font = fontkit.create(new Uint8Array(readFileSync(fontPath)));
  if (!('layout' in font)) throw new TypeError(`${fontModule} must hold a single font`);

  // fontkit decodes the kerning tables at the first layout.
  font.layout('Tiedown');

  // pdfkit accepts a fontkit font, which @types/pdfkit does not declare.
  return font as unknown as PDFKit.Mixins.PDFFontSource;
}

/** Decoding a font blocks the event loop, so the server does it once, before it listens. */
export const loadFonts = once(() => ({
  regular: openFont('400Regular'),
  bold: openFont('600SemiBold'),
}));
