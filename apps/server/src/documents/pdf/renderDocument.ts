import { buffer } from 'node:stream/consumers';

import PDFDocument from 'pdfkit';

import { joinDetails } from '../formatting';
import { DOCUMENT_TITLES } from '../labels';
import { loadFonts } from './fonts';
import { MARGIN, type PdfInput } from './layout';
import { drawFooters, drawLetterhead, FOOTER_HEIGHT } from './letterhead';
import { drawSignatures } from './signatures';
import { drawAlerts, drawOrderDetails, drawParties } from './summary';
import { drawRemarksAndPhotos, drawVehicleSection } from './vehicleSection';
import { drawVehicleTable } from './vehicleTable';

/** Renders a pick-up's bill of lading or a drop-off's proof of delivery. */
export async function renderDocument(input: PdfInput): Promise<Buffer> {
  const { carrier, record, issuedAt } = input;

  const pdf = new PDFDocument({
    size: 'LETTER',
    margins: { top: MARGIN, left: MARGIN, right: MARGIN, bottom: FOOTER_HEIGHT },
    bufferPages: true,
    lang: 'en-US',
    displayTitle: true,
    info: {
      Title: joinDetails([DOCUMENT_TITLES[record.site.kind], record.reference]),
      Author: carrier.name,
      Creator: 'Tiedown',
      CreationDate: new Date(issuedAt),
    },
  });
  for (const [name, font] of Object.entries(loadFonts())) pdf.registerFont(name, font);

  await drawLetterhead(pdf, input);
  await drawOrderDetails(pdf, input);
  await drawParties(pdf, record);
  await drawAlerts(pdf, input);
  await drawVehicleTable(pdf, record);
  await drawSignatures(pdf, input);
  await drawRemarksAndPhotos(pdf, input, { inspections: [], remarks: record.remarks });
  for (const vehicle of record.vehicles) await drawVehicleSection(pdf, input, vehicle);
  await drawFooters(pdf, input);

  pdf.end();
  return buffer(pdf);
}
