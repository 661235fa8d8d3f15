import { countNewMarks, listSites, type StopRecord, type VehicleRecord } from '@tiedown/domain';
import sumBy from 'lodash/sumBy.js';

import {
  formatCount,
  formatMeterReading,
  formatSiteTitle,
  formatVehicleDetails,
  formatVehicleTitle,
} from '../formatting';
import { OUTCOME_CHIPS } from '../labels';
import { drawRule, ensureSpace, type Frame, GAP, MARGIN, type Pdf } from './layout';
import { drawChip, drawSectionTitle, drawText, measureText, type Paragraph } from './text';

const CELL_PADDING = 3;
const HEADER_HEIGHT = 13;

/** The status chip takes the remaining width. */
const COLUMNS = [
  { title: 'NO.', width: 24 },
  { title: 'DESCRIPTION', width: 172 },
  { title: 'VIN OR IDENTIFIER', width: 124 },
  { title: 'METER', width: 68 },
  { title: 'DAMAGE', width: 78 },
];

function getCellFrame(columnIndex: number, y: number): Frame {
  const getOffset = (index: number) => sumBy(COLUMNS.slice(0, index), 'width');
  const width = getOffset(columnIndex + 1) - getOffset(columnIndex) - CELL_PADDING;

  return { x: MARGIN + getOffset(columnIndex), y, width };
}

/** Names the vehicle's other end if the document has several. */
function describeOtherEnd({ site, vehicles }: StopRecord, row: VehicleRecord): string | false {
  const end = site.kind === 'pickup' ? 'destination' : 'origin';
  const preposition = site.kind === 'pickup' ? 'To' : 'From';

  return listSites(vehicles, end).length > 1 && `${preposition} ${formatSiteTitle(row[end])}`;
}

function buildCells(record: StopRecord, row: VehicleRecord, rowIndex: number): Paragraph[][] {
  const report = row.inspections.find(({ site }) => site.id === record.site.id)?.report;
  const markSummary = report?.marks.length
    ? formatCount(report.marks.length, 'mark')
    : 'None marked';
  const newMarkCount = countNewMarks(row);

  return [
    [{ text: String(rowIndex + 1), style: 'body' }],
    [
      { text: formatVehicleTitle(row.vehicle), style: 'strong' },
      { text: formatVehicleDetails(row.vehicle), style: 'caption' },
      { text: describeOtherEnd(record, row), style: 'caption' },
    ],
    [{ text: row.vehicle.identifier, style: 'body' }],
    [{ text: (report && formatMeterReading(report)) ?? '–', style: 'body' }],
    [
      { text: report ? markSummary : 'Not inspected', style: 'body' },
      { text: newMarkCount > 0 && `${newMarkCount} new`, style: 'label', color: 'danger' },
    ],
  ];
}

function drawHeaderRow(pdf: Pdf, frame: Frame): void {
  for (const [index, { title }] of COLUMNS.entries()) {
    drawText(pdf, [{ text: title, style: 'label' }], getCellFrame(index, frame.y));
  }
  drawText(pdf, [{ text: 'STATUS', style: 'label' }], frame, 'right');
  drawRule(pdf, { ...frame, y: frame.y + HEADER_HEIGHT });
}

export async function drawVehicleTable(pdf: Pdf, record: StopRecord): Promise<void> {
  await drawSectionTitle(pdf, formatCount(record.vehicles.length, 'vehicle'), 5 * HEADER_HEIGHT);
  let headerPage: PDFKit.PDFPage | undefined;

  for (const [rowIndex, row] of record.vehicles.entries()) {
    const cells = buildCells(record, row, rowIndex);
    const cellHeights = cells.map((cell, index) =>
      measureText(pdf, cell, getCellFrame(index, 0).width),
    );
    const height = Math.max(...cellHeights) + 2 * CELL_PADDING;

    const frame = await ensureSpace(pdf, HEADER_HEIGHT + height);
    if (pdf.page !== headerPage) {
      drawHeaderRow(pdf, frame);
      headerPage = pdf.page;
      frame.y += HEADER_HEIGHT;
    }

    for (const [index, cell] of cells.entries()) {
      drawText(pdf, cell, getCellFrame(index, frame.y + CELL_PADDING + 1));
    }
    drawChip(pdf, OUTCOME_CHIPS[row.outcome], { ...frame, y: frame.y + CELL_PADDING });
    drawRule(pdf, { ...frame, y: frame.y + height });
    pdf.y = frame.y + height;
  }

  pdf.y += GAP;
}
