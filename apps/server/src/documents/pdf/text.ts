import { LIGHT_PALETTE as palette, type Palette } from '@tiedown/domain';
import sumBy from 'lodash/sumBy.js';

import type { Tone } from '../labels';
import { type Box, ensureSpace, type Frame, GAP, type Pdf } from './layout';

const TEXT_STYLES = {
  title: { font: 'bold', size: 19, color: 'textPrimary' },
  heading: { font: 'bold', size: 12, color: 'textPrimary' },
  subheading: { font: 'bold', size: 10.5, color: 'textPrimary' },
  strong: { font: 'bold', size: 8.5, color: 'textPrimary' },
  body: { font: 'regular', size: 8.5, color: 'textPrimary' },
  detail: { font: 'regular', size: 8, color: 'textSecondary' },
  label: { font: 'bold', size: 7, color: 'textSecondary' },
  caption: { font: 'regular', size: 7, color: 'textSecondary' },
} as const;

const LINE_GAP = 1.5;
const CHIP_HEIGHT = 14;
const CHIP_PADDING = 7;

/** pdfkit takes quadratic time to break a long word, so such a word gets zero-width spaces. */
const LONG_WORD_PATTERN = /\S{30}(?=\S)/gu;

/** A paragraph without text takes no space. */
export interface Paragraph {
  text: string | false | null | undefined;
  style: keyof typeof TEXT_STYLES;
  color?: keyof Palette;
}

function applyStyle(pdf: Pdf, { style }: Paragraph): Pdf {
  return pdf.font(TEXT_STYLES[style].font).fontSize(TEXT_STYLES[style].size);
}

function getColor({ style, color = TEXT_STYLES[style].color }: Paragraph): string {
  return palette[color];
}

function getPrintedText({ text }: Paragraph): string {
  if (!text) return '';

  return text.normalize().replace(/\s+/g, ' ').replace(LONG_WORD_PATTERN, '$&\u200B');
}

export function measureLineWidth(pdf: Pdf, paragraph: Paragraph): number {
  return applyStyle(pdf, paragraph).widthOfString(getPrintedText(paragraph));
}

export function measureText(pdf: Pdf, paragraphs: Paragraph[], width: number): number {
  return sumBy(
    paragraphs.filter(({ text }) => text),
    (paragraph) =>
      applyStyle(pdf, paragraph).heightOfString(getPrintedText(paragraph), {
        width,
        lineGap: LINE_GAP,
      }),
  );
}

/** Wraps the paragraphs, onto further pages if necessary, and leaves `pdf.y` below them. */
export function drawText(
  pdf: Pdf,
  paragraphs: Paragraph[],
  { x, y, width }: Frame,
  align: 'left' | 'center' | 'right' = 'left',
): void {
  pdf.y = y;

  for (const paragraph of paragraphs.filter(({ text }) => text)) {
    applyStyle(pdf, paragraph)
      .fillColor(getColor(paragraph))
      .text(getPrintedText(paragraph), x, pdf.y, { width, align, lineGap: LINE_GAP });
  }
}

/** Draws one unwrapped line in the middle of `box`. */
export function drawCentredText(pdf: Pdf, paragraph: Paragraph, box: Box): void {
  const text = getPrintedText(paragraph);
  const x = box.x + (box.width - measureLineWidth(pdf, paragraph)) / 2;
  const y = box.y + (box.height - applyStyle(pdf, paragraph).currentLineHeight()) / 2;

  pdf.fillColor(getColor(paragraph)).text(text, x, y, { lineBreak: false });
}

/** Draws a status pill at the right end of `frame`. */
export function drawChip(pdf: Pdf, { label, tone }: { label: string; tone: Tone }, frame: Frame) {
  const paragraph: Paragraph = { text: label, style: 'label', color: tone };
  const width = measureLineWidth(pdf, paragraph) + 2 * CHIP_PADDING;
  const box = { x: frame.x + frame.width - width, y: frame.y, width, height: CHIP_HEIGHT };

  pdf
    .roundedRect(box.x, box.y, width, CHIP_HEIGHT, CHIP_HEIGHT / 2)
    .fill(palette[`${tone}Container`]);
  drawCentredText(pdf, paragraph, box);
}

/** Keeps the title on one page with the first `contentHeight` points of its section. */
export async function drawSectionTitle(pdf: Pdf, title: string, contentHeight: number) {
  const frame = await ensureSpace(pdf, 2 * GAP + contentHeight);

  drawText(pdf, [{ text: title, style: 'subheading' }], frame);
  pdf.y += GAP / 3;
}
