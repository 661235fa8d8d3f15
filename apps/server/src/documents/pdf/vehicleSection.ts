import { setImmediate } from 'node:timers/promises';

import { LIGHT_PALETTE as palette, type VehicleRecord } from '@tiedown/domain';

import { listCaptionedPhotos } from '../captionedPhotos';
import {
  formatRemarkTitle,
  formatVehicleDetails,
  formatVehicleTitle,
  joinDetails,
} from '../formatting';
import { ID_KIND_LABELS, OUTCOME_CHIPS } from '../labels';
import { drawInspections, PANEL_HEIGHT } from './inspectionPanels';
import {
  CONTENT_WIDTH,
  drawBox,
  ensureSpace,
  GAP,
  insetFrame,
  MARGIN,
  PADDING,
  type Pdf,
  type PdfInput,
} from './layout';
import { drawNote } from './notes';
import { drawPhotoGrid, measurePhotoGrid } from './photoGrid';
import { drawChip, drawText, measureText, type Paragraph } from './text';

const TITLE_WIDTH = CONTENT_WIDTH - 100;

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
  vehicleNumber: number,
) {
  const identifier = `${ID_KIND_LABELS[vehicle.idKind]} ${vehicle.identifier}`;
  const paragraphs: Paragraph[] = [
    { text: `${vehicleNumber}. ${formatVehicleTitle(vehicle)}`, style: 'subheading' },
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
  for (const remark of subject.remarks) {
    await drawNote(pdf, formatRemarkTitle(remark), remark.description);
  }

  pdf.y += GAP / 4;
  await drawPhotoGrid(pdf, input, listCaptionedPhotos(subject, input.record.site));
  pdf.y += GAP / 4;
}

export async function drawVehicleSection(pdf: Pdf, input: PdfInput, vehicleRecord: VehicleRecord) {
  const { vehicle, inspections, remarks } = vehicleRecord;
  if (inspections.length === 0 && remarks.length === 0) return;

  const vehicleNumber = input.record.vehicles.indexOf(vehicleRecord) + 1;
  await drawHeading(pdf, vehicleRecord, vehicleNumber);
  const firstPageIndex = pdf.bufferedPageRange().count - 1;

  await drawInspections(pdf, vehicleRecord);
  await drawRemarksAndPhotos(pdf, input, vehicleRecord);
  await drawContinuationHeaders(
    pdf,
    `Vehicle ${vehicleNumber}, continued · ${vehicle.identifier}`,
    firstPageIndex,
  );
}
