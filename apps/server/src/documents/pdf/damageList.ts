import type { DamageMark, Inspection } from '@tiedown/domain';
import chunk from 'lodash/chunk.js';
import zip from 'lodash/zip.js';

import { formatMark, joinDetails } from '../formatting';
import { PHASE_LABELS } from '../labels';
import { DOT_RADIUS, drawMarkDot } from './diagram';
import { ensureSpace, GAP, getColumn, HALF_WIDTH, insetFrame, PADDING, type Pdf } from './layout';
import { drawText, measureText, type Paragraph } from './text';

const TEXT_INDENT = 22;
const ROW_GAP = 3;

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

async function drawRow(pdf: Pdf, entries: (Entry | undefined)[]): Promise<void> {
  const textHeights = entries.map((entry) =>
    entry ? measureText(pdf, describeEntry(entry), HALF_WIDTH - 2 * TEXT_INDENT) : 0,
  );
  const height = Math.max(...textHeights) + ROW_GAP;
  const frame = await ensureSpace(pdf, height);

  for (const [index, entry] of entries.entries()) {
    if (!entry) continue;

    const column = getColumn(frame, index, 2);
    drawMarkDot(pdf, entry.inspection, entry.mark, {
      x: column.x + PADDING,
      y: column.y + DOT_RADIUS - 1,
    });
    drawText(pdf, describeEntry(entry), insetFrame(column, TEXT_INDENT, 0));
  }

  pdf.y = frame.y + height;
}

export async function drawNote(pdf: Pdf, title: string, text: string): Promise<void> {
  const frame = await ensureSpace(pdf, 3 * GAP);

  drawText(
    pdf,
    [
      { text: title, style: 'strong' },
      { text, style: 'body' },
    ],
    frame,
  );
  pdf.y += GAP / 2;
}

/** Lists each inspection's marks under its diagram. A single inspection uses both columns. */
export async function drawDamageList(pdf: Pdf, inspections: Inspection[]): Promise<void> {
  const columns = inspections.map(listEntries);
  const rows = columns.length === 1 ? chunk(columns.flat(), 2) : zip(...columns);

  for (const entries of rows) await drawRow(pdf, entries);
  if (rows.length > 0) pdf.y += GAP / 2;

  for (const inspection of inspections) {
    const { site, report } = inspection;
    const phase = PHASE_LABELS[site.kind];

    for (const { mark } of listEntries(inspection).filter(hasLongNote)) {
      await drawNote(pdf, `${phase} mark ${report.marks.indexOf(mark) + 1}`, mark.note);
    }
    if (report.notes) await drawNote(pdf, `${phase} notes`, report.notes);
  }
}
