import type { DamageMark, Inspection } from '@tiedown/domain';
import chunk from 'lodash/chunk.js';
import sumBy from 'lodash/sumBy.js';
import zip from 'lodash/zip.js';

import { formatMark, joinDetails } from '../formatting';
import { PHASE_LABELS } from '../labels';
import { DOT_RADIUS, drawMarkDot } from './diagram';
import {
  type Box,
  ensureSpace,
  type Frame,
  GAP,
  getColumn,
  HALF_WIDTH,
  insetFrame,
  PADDING,
  type Pdf,
} from './layout';
import { drawText, measureText, type Paragraph } from './text';

const TEXT_INDENT = 22;
const ROW_GAP = 3;
const MIN_ROW_HEIGHT = 14;
const NOTE_TITLE_WIDTH = 124;

/** A row cannot break across pages, so a longer note is printed below the list. */
const MAX_INLINE_NOTE_LENGTH = 300;

interface Entry {
  inspection: Inspection;
  mark: DamageMark;
}

function listEntries(inspection: Inspection): Entry[] {
  return inspection.report.marks.map((mark) => ({ inspection, mark }));
}

function hasLongNote({ mark }: Entry): boolean {
  return mark.note.length > MAX_INLINE_NOTE_LENGTH;
}

function describeEntry(entry: Entry): Paragraph[] {
  const { inspection, mark } = entry;
  const isNew = inspection.newMarks.includes(mark);
  const origin = inspection.site.kind === 'dropoff' && (isNew ? 'New damage' : 'As at pick-up');
  const text = joinDetails([formatMark(mark), origin]);

  return [
    isNew ? { text, style: 'strong', color: 'danger' } : { text, style: 'body' },
    { text: hasLongNote(entry) ? 'See the note below' : mark.note, style: 'detail' },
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

export async function drawNote(pdf: Pdf, title: string, text: string): Promise<void> {
  const { x, y, width } = await ensureSpace(pdf, 2 * GAP);

  drawText(pdf, [{ text: title, style: 'strong' }], { x, y, width });
  if (text) {
    drawText(pdf, [{ text, style: 'body' }], {
      x: x + NOTE_TITLE_WIDTH,
      y,
      width: width - NOTE_TITLE_WIDTH,
    });
  }
  pdf.y += ROW_GAP;
}

export async function drawInspectionNotes(pdf: Pdf, inspection: Inspection): Promise<void> {
  const { site, report } = inspection;
  const phase = PHASE_LABELS[site.kind];

  for (const { mark } of listEntries(inspection).filter(hasLongNote)) {
    await drawNote(pdf, `${phase} mark ${report.marks.indexOf(mark) + 1}`, mark.note);
  }
  if (report.notes) await drawNote(pdf, `${phase} notes`, report.notes);
}
