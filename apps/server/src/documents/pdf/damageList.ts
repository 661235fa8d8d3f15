import type { DamageMark, Inspection } from '@tiedown/domain';
import chunk from 'lodash/chunk.js';
import sumBy from 'lodash/sumBy.js';
import zip from 'lodash/zip.js';

import { formatMark, joinDetails } from '../formatting';
import { DOT_RADIUS, drawMarkDot } from './diagram';
import {
  type Box,
  ensureSpace,
  type Frame,
  getColumn,
  HALF_WIDTH,
  insetFrame,
  PADDING,
  type Pdf,
  ROW_GAP,
} from './layout';
import { hasLongNote } from './notes';
import { drawText, measureText, type Paragraph } from './text';

const TEXT_INDENT = 22;
const MIN_ROW_HEIGHT = 14;

interface Entry {
  inspection: Inspection;
  mark: DamageMark;
}

function listEntries(inspection: Inspection): Entry[] {
  return inspection.report.marks.map((mark) => ({ inspection, mark }));
}

function describeEntry({ inspection, mark }: Entry): Paragraph[] {
  const isNew = inspection.newMarks.includes(mark);
  const origin = inspection.site.kind === 'dropoff' && (isNew ? 'New damage' : 'As at pick-up');
  const text = joinDetails([formatMark(mark), origin]);

  return [
    isNew ? { text, style: 'strong', color: 'danger' } : { text, style: 'body' },
    { text: hasLongNote(mark) ? 'See the note below' : mark.note, style: 'detail' },
  ];
}

function measureEntry(pdf: Pdf, entry: Entry): number {
  return measureText(pdf, describeEntry(entry), HALF_WIDTH - 2 * TEXT_INDENT) + ROW_GAP;
}

function drawEntry(pdf: Pdf, entry: Entry, frame: Frame): void {
  drawMarkDot(pdf, entry.inspection, entry.mark, {
    x: frame.x + PADDING,
    y: frame.y + DOT_RADIUS - 1,
  });
  drawText(pdf, describeEntry(entry), insetFrame(frame, TEXT_INDENT, 0));
  pdf.y += ROW_GAP;
}

async function drawRows(pdf: Pdf, rows: (Entry | undefined)[][]): Promise<void> {
  for (const entries of rows) {
    const height = Math.max(...entries.map((entry) => (entry ? measureEntry(pdf, entry) : 0)));
    const frame = await ensureSpace(pdf, height);

    for (const [index, entry] of entries.entries()) {
      if (entry) drawEntry(pdf, entry, getColumn(frame, index, 2));
    }
    pdf.y = frame.y + height;
  }
}

/** Lists each inspection's marks in the column under its diagram. */
export function drawMarkComparison(pdf: Pdf, inspections: Inspection[]): Promise<void> {
  return drawRows(pdf, zip(...inspections.map(listEntries)));
}

/** Lists the marks in `box` if they fit, and otherwise in two columns from `pdf.y`. */
export async function drawMarkList(pdf: Pdf, inspection: Inspection, box: Box): Promise<void> {
  const { y } = pdf;
  const entries = listEntries(inspection);
  const isInBox =
    entries.length * MIN_ROW_HEIGHT <= box.height &&
    sumBy(entries, (entry) => measureEntry(pdf, entry)) <= box.height;
  const placeholderFrame = insetFrame(box, PADDING - DOT_RADIUS, 0);

  if (!isInBox) {
    drawText(pdf, [{ text: 'Listed below', style: 'detail' }], placeholderFrame);
    pdf.y = y;

    return drawRows(pdf, chunk(entries, 2));
  }

  if (entries.length === 0) {
    drawText(pdf, [{ text: 'No damage marked', style: 'detail' }], placeholderFrame);
  }

  pdf.y = box.y;
  for (const entry of entries) drawEntry(pdf, entry, { ...box, y: pdf.y });
  pdf.y = y;
}
