// A flow layout over pdfkit: `pdf.y` is the top of the next block. Lengths are in points.
import { setImmediate } from 'node:timers/promises';

import { LIGHT_PALETTE as palette } from '@tiedown/domain';

import type { DocumentContent } from '../documentDraft';

export type Pdf = PDFKit.PDFDocument;

export interface PdfInput extends DocumentContent {
  version: number;
  issuedAt: string;
  omittedFileCount: number;
  /** Resolves to a JPEG, or to undefined if the file has not arrived. */
  readImage: (fileId: string) => Promise<Buffer | undefined>;
}

export interface Frame {
  x: number;
  y: number;
  width: number;
}

export interface Box extends Frame {
  height: number;
}

export const MARGIN = 36;
export const CONTENT_WIDTH = 540;
export const GAP = 12;
export const ROW_GAP = 3;
export const PADDING = 10;
export const HALF_WIDTH = (CONTENT_WIDTH - GAP) / 2;

/**
 * Starts a new page unless `height` fits on this one, and returns the full-width frame at `pdf.y`.
 * pdfkit is synchronous, so this is also where a long document lets other requests run.
 */
export async function ensureSpace(pdf: Pdf, height: number): Promise<Frame> {
  await setImmediate();
  if (pdf.y + height > pdf.page.maxY() && pdf.y > MARGIN) pdf.addPage();

  return { x: MARGIN, y: pdf.y, width: CONTENT_WIDTH };
}

export function getColumn(frame: Frame, index: number, columnCount: number, gap = GAP): Frame {
  const width = (frame.width - gap * (columnCount - 1)) / columnCount;

  return { x: frame.x + index * (width + gap), y: frame.y, width };
}

export function insetFrame({ x, y, width }: Frame, horizontal = PADDING, top = horizontal): Frame {
  return { x: x + horizontal, y: y + top, width: width - 2 * horizontal };
}

/** Draws a rounded box that is filled with `fill`, or else outlined. */
export function drawBox(pdf: Pdf, { x, y, width, height }: Box, fill?: string): void {
  if (fill) pdf.roundedRect(x, y, width, height, 6).fill(fill);
  else pdf.lineWidth(0.75).roundedRect(x, y, width, height, 6).stroke(palette.border);
}

export function drawRule(pdf: Pdf, { x, y, width }: Frame): void {
  pdf
    .lineWidth(0.5)
    .moveTo(x, y)
    .lineTo(x + width, y)
    .stroke(palette.border);
}
