import type { DamageMark, Inspection } from '@tiedown/domain';

import { PHASE_LABELS } from '../labels';
import { ensureSpace, GAP, type Pdf, ROW_GAP } from './layout';
import { drawText } from './text';

const NOTE_TITLE_WIDTH = 124;

/** A row of the damage list cannot break across pages, so a longer note is printed below it. */
const MAX_INLINE_NOTE_LENGTH = 300;

export function hasLongNote(mark: DamageMark): boolean {
  return mark.note.length > MAX_INLINE_NOTE_LENGTH;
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

  for (const mark of report.marks.filter(hasLongNote)) {
    await drawNote(pdf, `${phase} mark ${report.marks.indexOf(mark) + 1}`, mark.note);
  }
  if (report.notes) await drawNote(pdf, `${phase} notes`, report.notes);
}
