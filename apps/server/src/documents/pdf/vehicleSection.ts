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
import { drawDamageList, drawNote } from './damageList';
import { DIAGRAM_HEIGHT, DIAGRAM_WIDTH, drawDiagram } from './diagram';
import {
  CONTENT_WIDTH,
  drawBox,
  ensureSpace,
  type Frame,
  GAP,
  getColumn,
  insetFrame,
  PADDING,
  type Pdf,
  type PdfInput,
} from './layout';
import { drawPhotoGrid } from './photoGrid';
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

async function drawInspectionPanel(
  pdf: Pdf,
  vehicleClass: VehicleClass,
  inspection: Inspection,
  panel: Frame,
) {
  const { site, report } = inspection;
  const frame = insetFrame(panel);
  const title = `Condition at ${PHASE_LABELS[site.kind]}`.toUpperCase();

  drawBox(pdf, { ...panel, height: PANEL_HEIGHT });
  drawText(pdf, [{ text: title, style: 'label', color: 'primary' }], frame);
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
  const firstBlockHeight = inspections.length > 0 ? PANEL_HEIGHT : 3 * GAP;

  const frame = await ensureSpace(pdf, height + GAP + firstBlockHeight);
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

  await drawPhotoGrid(pdf, input, listCaptionedPhotos(subject, input.record.site));
}

export async function drawVehicleSection(pdf: Pdf, input: PdfInput, vehicleRecord: VehicleRecord) {
  const { vehicle, inspections, remarks } = vehicleRecord;
  if (inspections.length === 0 && remarks.length === 0) return;

  await drawHeading(pdf, vehicleRecord, input.record.vehicles.indexOf(vehicleRecord) + 1);

  if (inspections.length > 0) {
    const frame = await ensureSpace(pdf, PANEL_HEIGHT);
    for (const [index, inspection] of inspections.entries()) {
      await drawInspectionPanel(
        pdf,
        vehicle.class,
        inspection,
        getColumn(frame, index, inspections.length),
      );
    }
    pdf.y = frame.y + PANEL_HEIGHT + PADDING;
  }

  await drawDamageList(pdf, inspections);
  await drawRemarksAndPhotos(pdf, input, vehicleRecord);
  pdf.y += GAP / 2;
}
