import { setImmediate } from 'node:timers/promises';

import {
  type DamageMark,
  getMarkPosition,
  getOutline,
  getOutlinePathStyle,
  type Inspection,
  LIGHT_PALETTE as palette,
  OUTLINE_HEIGHT,
  OUTLINE_WIDTH,
  type VehicleClass,
} from '@tiedown/domain';

import type { Frame, Pdf } from './layout';
import { drawCentredText, drawText } from './text';

const SCALE = 0.48;
export const DIAGRAM_WIDTH = OUTLINE_WIDTH * SCALE;
export const DIAGRAM_HEIGHT = OUTLINE_HEIGHT * SCALE;
export const DOT_RADIUS = 6;

/** Beyond this, full-size dots would hide the outline. */
const MAX_FULL_SIZE_DOT_COUNT = 30;

/** In the units of the outline, between the top view and each side view. */
const SIDE_CAPTIONS = [
  { text: 'Right', y: 78 },
  { text: 'Left', y: 204 },
];

/** Draws a mark's number. At a delivery, the marks from the pick-up are grey. */
export function drawMarkDot(
  pdf: Pdf,
  { site, report, newMarks }: Inspection,
  mark: DamageMark,
  centre: { x: number; y: number },
): void {
  const isHighlighted = site.kind === 'pickup' || newMarks.includes(mark);
  const text = String(report.marks.indexOf(mark) + 1);
  const height = 2 * DOT_RADIUS;
  const width = height + 3 * (text.length - 1);
  const box = { x: centre.x - width / 2, y: centre.y - DOT_RADIUS, width, height };

  pdf
    .lineWidth(0.75)
    .roundedRect(box.x, box.y, width, height, DOT_RADIUS)
    .fillAndStroke(isHighlighted ? palette.danger : palette.textSecondary, palette.background);
  drawCentredText(pdf, { text, style: 'label', color: 'onSolid' }, box);
}

function drawOutline(pdf: Pdf, vehicleClass: VehicleClass, frame: Frame): void {
  pdf.save().translate(frame.x, frame.y).scale(SCALE).lineJoin('round').lineCap('round');
  for (const { role, data } of getOutline(vehicleClass).paths) {
    const { fill, stroke, strokeWidth } = getOutlinePathStyle(role, palette);

    pdf.lineWidth(strokeWidth).path(data);
    if (fill === 'none') pdf.stroke(stroke);
    else pdf.fillAndStroke(fill, stroke);
  }
  pdf.restore();

  for (const { text, y } of SIDE_CAPTIONS) {
    drawText(pdf, [{ text, style: 'caption' }], { ...frame, y: frame.y + y * SCALE });
  }
}

export async function drawDiagram(
  pdf: Pdf,
  vehicleClass: VehicleClass,
  inspection: Inspection,
  frame: Frame,
) {
  const { marks } = inspection.report;
  const dotScale = marks.length > MAX_FULL_SIZE_DOT_COUNT ? 0.45 : 1;

  drawOutline(pdf, vehicleClass, frame);

  for (const mark of marks) {
    const { x, y } = getMarkPosition(vehicleClass, mark);

    pdf
      .save()
      .translate(frame.x + x * SCALE, frame.y + y * SCALE)
      .scale(dotScale);
    drawMarkDot(pdf, inspection, mark, { x: 0, y: 0 });
    pdf.restore();
    await setImmediate();
  }
}
