import type { Inspection, VehicleClass, VehicleRecord } from '@tiedown/domain';

import { formatDateTime, formatMeterReading } from '../formatting';
import { PHASE_LABELS } from '../labels';
import { drawMarkComparison, drawMarkList } from './damageList';
import { DIAGRAM_HEIGHT, DIAGRAM_WIDTH, drawDiagram } from './diagram';
import {
  drawBox,
  ensureSpace,
  type Frame,
  GAP,
  getColumn,
  insetFrame,
  PADDING,
  type Pdf,
} from './layout';
import { drawInspectionNotes } from './notes';
import { drawText, type Paragraph } from './text';

const PANEL_TITLE_HEIGHT = 16;
export const PANEL_HEIGHT = PANEL_TITLE_HEIGHT + DIAGRAM_HEIGHT + 2 * PADDING;
const READINGS_WIDTH = 62;
const READING_HEIGHT = 34;

function listReadings({ site, report, newMarks }: Inspection): Paragraph[][] {
  const readings = [
    { label: report.meterUnit === 'h' ? 'Hours' : 'Odometer', value: formatMeterReading(report) },
    { label: 'Fuel', value: report.fuelPct === null ? null : `${report.fuelPct}%` },
    { label: 'Damage marks', value: report.marks.length || 'None' },
    ...(site.kind === 'dropoff' ? [{ label: 'New marks', value: newMarks.length || 'None' }] : []),
  ];

  return readings.map(({ label, value }) => [
    { text: label, style: 'caption' },
    { text: String(value ?? '–'), style: 'strong' },
  ]);
}

/** Draws a titled box, and returns the frame of its title. */
function drawPanel(pdf: Pdf, title: string, panel: Frame): Frame {
  const frame = insetFrame(panel);

  drawBox(pdf, { ...panel, height: PANEL_HEIGHT });
  drawText(pdf, [{ text: title.toUpperCase(), style: 'label', color: 'primary' }], frame);

  return frame;
}

async function drawInspectionPanel(
  pdf: Pdf,
  vehicleClass: VehicleClass,
  inspection: Inspection,
  panel: Frame,
) {
  const { site, report } = inspection;
  const frame = drawPanel(pdf, `Condition at ${PHASE_LABELS[site.kind]}`, panel);

  drawText(
    pdf,
    [{ text: formatDateTime(report.createdAt, site.timeZone), style: 'caption' }],
    frame,
    'right',
  );

  const y = frame.y + PANEL_TITLE_HEIGHT;
  for (const [index, reading] of listReadings(inspection).entries()) {
    drawText(pdf, reading, {
      x: frame.x,
      y: y + GAP / 2 + index * READING_HEIGHT,
      width: READINGS_WIDTH,
    });
  }

  const x = frame.x + (frame.width + READINGS_WIDTH - DIAGRAM_WIDTH) / 2;
  await drawDiagram(pdf, vehicleClass, inspection, { x, y, width: DIAGRAM_WIDTH });
}

/** Draws two diagrams side by side, or one beside its marks. */
export async function drawInspections(
  pdf: Pdf,
  { vehicle, inspections }: VehicleRecord,
): Promise<void> {
  const [first, second] = inspections;
  if (!first) return;

  const frame = await ensureSpace(pdf, PANEL_HEIGHT);
  const rightColumn = getColumn(frame, 1, 2);

  await drawInspectionPanel(pdf, vehicle.class, first, getColumn(frame, 0, 2));
  if (second) await drawInspectionPanel(pdf, vehicle.class, second, rightColumn);
  else drawPanel(pdf, 'Damage', rightColumn);
  pdf.y = frame.y + PANEL_HEIGHT + PADDING;

  const listFrame = {
    ...rightColumn,
    x: rightColumn.x + GAP / 3,
    y: frame.y + PADDING + PANEL_TITLE_HEIGHT,
  };
  if (second) await drawMarkComparison(pdf, inspections);
  else await drawMarkList(pdf, first, { ...listFrame, height: DIAGRAM_HEIGHT });

  for (const inspection of inspections) await drawInspectionNotes(pdf, inspection);
}
