import { setImmediate } from 'node:timers/promises';

import { formatPhone, LIGHT_PALETTE as palette } from '@tiedown/domain';

import { formatDateTime, formatUsdotNumber, joinDetails } from '../formatting';
import { DOCUMENT_TITLES } from '../labels';
import { LOGO_STROKES } from '../logo';
import {
  CONTENT_WIDTH,
  drawRule,
  ensureSpace,
  GAP,
  MARGIN,
  type Pdf,
  type PdfInput,
} from './layout';
import { drawText } from './text';

export const FOOTER_HEIGHT = 48;

const LOGO_SIZE = 40;
const TITLE_WIDTH = 190;
const BAND_HEIGHT = 8;

function drawBrand(pdf: Pdf): void {
  const gradient = pdf.linearGradient(0, 0, pdf.page.width, 0);
  gradient.stop(0, palette.gradientEnd).stop(1, palette.accent);
  pdf.rect(0, 0, pdf.page.width, BAND_HEIGHT).fill(gradient);

  pdf
    .save()
    .translate(MARGIN, MARGIN)
    .scale(LOGO_SIZE / 100)
    .lineJoin('round');
  pdf.roundedRect(0, 0, 100, 100, 24).fill(palette.gradientStart);
  for (const { data, width } of LOGO_STROKES) {
    pdf.lineWidth(width).path(data).stroke(palette.onGradient);
  }
  pdf.restore();
}

export async function drawLetterhead(pdf: Pdf, { carrier, record, version, issuedAt }: PdfInput) {
  const { x, y, width } = await ensureSpace(pdf, LOGO_SIZE);
  drawBrand(pdf);

  drawText(
    pdf,
    [
      { text: DOCUMENT_TITLES[record.site.kind], style: 'title' },
      {
        text: joinDetails([record.reference, `Version ${version}`]),
        style: 'strong',
        color: 'primary',
      },
      { text: `Issued ${formatDateTime(issuedAt, record.site.timeZone)}`, style: 'detail' },
    ],
    { x: x + width - TITLE_WIDTH, y: y - 4, width: TITLE_WIDTH },
    'right',
  );
  const titleBottom = pdf.y;

  const usdotLabel = formatUsdotNumber(carrier);
  drawText(
    pdf,
    [
      { text: carrier.name, style: 'heading' },
      { text: carrier.address, style: 'detail' },
      {
        text: joinDetails(['Carrier', usdotLabel, formatPhone(carrier.supportPhone)]),
        style: 'detail',
      },
    ],
    { x: x + LOGO_SIZE + GAP, y, width: width - LOGO_SIZE - TITLE_WIDTH - 2 * GAP },
  );

  pdf.y = Math.max(pdf.y, titleBottom) + GAP;
}

export async function drawFooters(pdf: Pdf, { record, version }: PdfInput): Promise<void> {
  const pageCount = pdf.bufferedPageRange().count;
  const title = joinDetails([
    DOCUMENT_TITLES[record.site.kind],
    record.reference,
    `Version ${version}`,
  ]);

  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    pdf.switchToPage(pageIndex);
    // Text inside the bottom margin would start a new page.
    pdf.page.margins.bottom = 0;

    const frame = { x: MARGIN, y: pdf.page.height - MARGIN + GAP / 4, width: CONTENT_WIDTH };
    drawRule(pdf, { ...frame, y: frame.y - GAP / 2 });
    drawText(pdf, [{ text: title, style: 'caption' }], frame);
    drawText(pdf, [{ text: 'Made with Tiedown', style: 'caption' }], frame, 'center');
    drawText(
      pdf,
      [{ text: `Page ${pageIndex + 1} of ${pageCount}`, style: 'caption' }],
      frame,
      'right',
    );

    await setImmediate();
  }
}
