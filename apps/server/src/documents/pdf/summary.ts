import {
  formatPhone,
  LIGHT_PALETTE as palette,
  listSites,
  type Site,
  type StopRecord,
} from '@tiedown/domain';
import zip from 'lodash/zip.js';

import { listAlerts } from '../alerts';
import { formatCount, formatDateTime, joinDetails } from '../formatting';
import {
  CONTENT_WIDTH,
  drawBox,
  ensureSpace,
  GAP,
  getColumn,
  insetFrame,
  MARGIN,
  PADDING,
  type Pdf,
  type PdfInput,
} from './layout';
import { drawText, measureText, type Paragraph } from './text';

const ALERT_HEIGHT = 20;
const PARTY_LABELS = { pickup: 'ORIGIN · CONSIGNOR', dropoff: 'DESTINATION · CONSIGNEE' };

/** Draws columns of equal width and height, on one tinted box or each in its own outline. */
async function drawColumns(pdf: Pdf, columns: Paragraph[][], variant: 'tinted' | 'outlined') {
  const gap = variant === 'tinted' ? 0 : GAP;
  const { width } = insetFrame(
    getColumn({ x: MARGIN, y: 0, width: CONTENT_WIDTH }, 0, columns.length, gap),
  );
  const textHeights = columns.map((paragraphs) => measureText(pdf, paragraphs, width));
  const height = Math.max(...textHeights) + 2 * PADDING;

  const frame = await ensureSpace(pdf, height);
  if (variant === 'tinted') drawBox(pdf, { ...frame, height }, palette.surface);

  for (const [index, paragraphs] of columns.entries()) {
    const column = getColumn(frame, index, columns.length, gap);
    if (variant === 'outlined' && paragraphs.length > 0) drawBox(pdf, { ...column, height });
    drawText(pdf, paragraphs, insetFrame(column));
  }

  pdf.y = frame.y + height + GAP;
}

export function drawOrderDetails(pdf: Pdf, { record, driverName }: PdfInput): Promise<void> {
  const { vehicles, site } = record;
  const handedOverCount = vehicles.filter(
    ({ outcome }) => outcome === 'picked_up' || outcome === 'delivered',
  ).length;

  const details = [
    { label: 'CUSTOMER', value: record.customerName },
    { label: 'ORDER NUMBER', value: record.externalReference },
    { label: 'DRIVER', value: driverName },
    {
      label: site.kind === 'pickup' ? 'VEHICLES PICKED UP' : 'VEHICLES DELIVERED',
      value: `${handedOverCount} of ${vehicles.length}`,
    },
  ];
  const columns = details
    .filter(({ value }) => value)
    .map(({ label, value }): Paragraph[] => [
      { text: label, style: 'label' },
      { text: value, style: 'strong' },
    ]);

  return drawColumns(pdf, columns, 'tinted');
}

function describeParty(record: StopRecord, site: Site | undefined): Paragraph[] {
  if (!site) return [];

  const handover = [record, ...record.pickups].find((candidate) => candidate.site.id === site.id);
  const formatEvent = (label: string, timestamp?: string | null) =>
    timestamp && `${label} ${formatDateTime(timestamp, site.timeZone)}`;

  return [
    { text: PARTY_LABELS[site.kind], style: 'label', color: 'primary' },
    { text: site.name, style: 'subheading' },
    { text: site.address, style: 'body' },
    {
      text:
        handover === record && joinDetails([record.contactName, formatPhone(record.contactPhone)]),
      style: 'body',
    },
    { text: formatEvent('Arrived', handover?.arrivedAt), style: 'detail' },
    { text: formatEvent('Departed', handover?.departedAt), style: 'detail' },
  ];
}

export async function drawParties(pdf: Pdf, record: StopRecord): Promise<void> {
  const { site, vehicles } = record;
  const origins = site.kind === 'pickup' ? [site] : listSites(vehicles, 'origin');
  const destinations = site.kind === 'dropoff' ? [site] : listSites(vehicles, 'destination');

  for (const rowSites of zip(origins, destinations)) {
    await drawColumns(
      pdf,
      rowSites.map((rowSite) => describeParty(record, rowSite)),
      'outlined',
    );
  }
}

export async function drawAlerts(pdf: Pdf, { record, omittedFileCount }: PdfInput): Promise<void> {
  const alerts = listAlerts(record);
  if (omittedFileCount > 0) {
    const text = `Issued without ${formatCount(omittedFileCount, 'image')} that had not been received`;
    alerts.push({ text, tone: 'info' });
  }

  for (const [index, { text, tone }] of alerts.entries()) {
    const frame = await ensureSpace(pdf, ALERT_HEIGHT);

    drawBox(pdf, { ...frame, height: ALERT_HEIGHT }, palette[`${tone}Container`]);
    drawText(
      pdf,
      [{ text, style: 'strong', color: tone }],
      insetFrame(frame, PADDING, PADDING / 2),
    );
    pdf.y = frame.y + ALERT_HEIGHT + (index === alerts.length - 1 ? GAP : GAP / 3);
  }
}
