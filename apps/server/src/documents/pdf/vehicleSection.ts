import { setImmediate } from 'node:timers/promises';

import {
  type Inspection,
  LIGHT_PALETTE as palette,
  type VehicleClass,
  type VehicleRecord,
} from '@tiedown/domain';

import {
  formatDateTime,
  formatMeterReading,
  formatRemarkTitle,
  formatVehicleDetails,
  formatVehicleTitle,
  joinDetails,
  listCaptionedPhotos,
} from '../formatting';
import { ID_KIND_LABELS, OUTCOME_CHIPS, PHASE_LABELS } from '../labels';
import { drawInspectionNotes, drawMarkComparison, drawMarkList, drawNote } from './damageList';
import { DIAGRAM_HEIGHT, DIAGRAM_WIDTH, drawDiagram } from './diagram';
import {
  CONTENT_WIDTH,
  drawBox,
  ensureSpace,
  type Frame,
  GAP,
  getColumn,
  insetFrame,
  MARGIN,
  PADDING,
  type Pdf,
  type PdfInput,
} from './layout';
import { drawPhotoGrid, measurePhotoGrid } from './photoGrid';
import { drawChip, drawText, measureText, type Paragraph } from './text';

const TITLE_WIDTH = CONTENT_WIDTH - 100;
const PANEL_TITLE_HEIGHT = 16;
const PANEL_HEIGHT = PANEL_TITLE_HEIGHT + DIAGRAM_HEIGHT + 2 * PADDING;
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
async function drawInspections(pdf: Pdf, { vehicle, inspections }: VehicleRecord): Promise<void> {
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

/** Names the vehicle at the top of each page after `firstPageIndex`. */
async function drawContinuationHeaders(pdf: Pdf, text: string, firstPageIndex: number) {
  const { y } = pdf;

  for (let index = firstPageIndex + 1; index < pdf.bufferedPageRange().count; index++) {
    pdf.switchToPage(index);
    drawText(pdf, [{ text, style: 'label' }], { x: MARGIN, y: MARGIN / 2, width: CONTENT_WIDTH });
    await setImmediate();
  }

  pdf.y = y;
}

/** Starts a new page unless the vehicle's diagrams and photos fit on this one. */
async function drawHeading(
  pdf: Pdf,
  { vehicle, outcome, inspections }: VehicleRecord,
  number: number,
) {
  const identifier = `${ID_KIND_LABELS[vehicle.idKind]} ${vehicle.identifier}`;
  const paragraphs: Paragraph[] = [
    { text: `${number}. ${formatVehicleTitle(vehicle)}`, style: 'subheading' },
    { text: joinDetails([identifier, formatVehicleDetails(vehicle)]), style: 'detail' },
  ];
  const height = measureText(pdf, paragraphs, TITLE_WIDTH) + GAP;
  const photoCount = inspections.flatMap(({ photos }) => photos).length;
  const bodyHeight = inspections.length > 0 ? PANEL_HEIGHT + measurePhotoGrid(photoCount) : GAP;

  const frame = await ensureSpace(pdf, height + 2 * GAP + bodyHeight);
  drawBox(pdf, { ...frame, height }, palette.surface);
  drawText(pdf, paragraphs, { ...insetFrame(frame, PADDING, GAP / 2), width: TITLE_WIDTH });
  drawChip(pdf, OUTCOME_CHIPS[outcome], insetFrame(frame, PADDING, GAP));

  pdf.y = frame.y + height + GAP / 2;
}

export async function drawRemarksAndPhotos(
  pdf: Pdf,
  input: PdfInput,
  subject: Pick<VehicleRecord, 'inspections' | 'remarks'>,
): Promise<void> {
  for (const remark of subject.remarks)
    await drawNote(pdf, formatRemarkTitle(remark), remark.description);

  pdf.y += GAP / 4;
  await drawPhotoGrid(pdf, input, listCaptionedPhotos(subject, input.record.site));
  pdf.y += GAP / 4;
}

export async function drawVehicleSection(pdf: Pdf, input: PdfInput, vehicleRecord: VehicleRecord) {
  const { vehicle, inspections, remarks } = vehicleRecord;
  if (inspections.length === 0 && remarks.length === 0) return;

  const number = input.record.vehicles.indexOf(vehicleRecord) + 1;
  await drawHeading(pdf, vehicleRecord, number);
  const firstPageIndex = pdf.bufferedPageRange().count - 1;

  await drawInspections(pdf, vehicleRecord);
  await drawRemarksAndPhotos(pdf, input, vehicleRecord);
  await drawContinuationHeaders(
    pdf,
    `Vehicle ${number}, continued · ${vehicle.identifier}`,
    firstPageIndex,
  );
}
