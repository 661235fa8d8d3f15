import {
  type Handover,
  LIGHT_PALETTE as palette,
  SIGNER_ROLES,
  type SignerRole,
} from '@tiedown/domain';
import chunk from 'lodash/chunk.js';

import { formatAbsenceReason, formatDateTime, formatSiteTitle } from '../formatting';
import { PHASE_LABELS } from '../labels';
import {
  type Box,
  drawBox,
  ensureSpace,
  GAP,
  getColumn,
  HALF_WIDTH,
  insetFrame,
  PADDING,
  type Pdf,
  type PdfInput,
} from './layout';
import { drawCentredText, drawText, measureText, type Paragraph } from './text';

const LABEL_HEIGHT = 12;
const IMAGE_HEIGHT = 42;
const IMAGE_WIDTH = 92;
const CAPTION_WIDTH = HALF_WIDTH - IMAGE_WIDTH - 3 * PADDING;

const STATEMENTS = {
  pickup: {
    customer: 'Released in the condition shown',
    driver: 'Picked up in the condition shown',
  },
  dropoff: {
    customer: 'Received as listed, in the condition shown',
    driver: 'Delivered as listed, in the condition shown',
  },
};

type SignatureField = ReturnType<typeof buildField>;

function buildField({ site, signatures, absence }: Handover, role: SignerRole) {
  return {
    site,
    role,
    signature: signatures.find(({ signerRole }) => signerRole === role),
    absence: role === 'customer' ? absence : undefined,
  };
}

function buildCaption({ site, role, signature, absence }: SignatureField): Paragraph[] {
  return [
    { text: absence && 'Subject to inspection', style: 'subheading', color: 'warning' },
    { text: absence && formatAbsenceReason(absence), style: 'strong' },
    { text: signature?.signerName, style: 'strong' },
    { text: signature && STATEMENTS[site.kind][role], style: 'caption' },
    { text: formatSiteTitle(site), style: 'caption' },
    { text: signature && formatDateTime(signature.signedAt, site.timeZone), style: 'caption' },
  ];
}

async function drawField(pdf: Pdf, { readImage }: PdfInput, field: SignatureField, box: Box) {
  const { site, role, signature, absence } = field;
  const frame = insetFrame(box);
  const imageBox = {
    x: frame.x,
    y: frame.y + LABEL_HEIGHT,
    width: IMAGE_WIDTH,
    height: IMAGE_HEIGHT,
  };
  const image = signature && (await readImage(signature.imageFileId));

  drawBox(pdf, box);
  const label = `${PHASE_LABELS[site.kind]} · ${role} signature`.toUpperCase();
  drawText(pdf, [{ text: label, style: 'label', color: 'primary' }], frame);

  if (image) {
    pdf.image(image, imageBox.x, imageBox.y, { fit: [imageBox.width, IMAGE_HEIGHT] });
  } else {
    drawBox(pdf, imageBox, absence ? palette.warningContainer : palette.surface);
    drawCentredText(
      pdf,
      { text: signature ? 'Image not received' : 'Not signed', style: 'detail' },
      imageBox,
    );
  }

  const captionX = imageBox.x + IMAGE_WIDTH + PADDING;
  drawText(pdf, buildCaption(field), { x: captionX, y: imageBox.y, width: CAPTION_WIDTH });
}

/** Of the fields that nobody signed, only that of this stop's customer is printed. */
export async function drawSignatures(pdf: Pdf, input: PdfInput): Promise<void> {
  const { record } = input;
  const fields = [...record.pickups, record]
    .flatMap((handover) => SIGNER_ROLES.map((role) => buildField(handover, role)))
    .filter(
      ({ site, role, signature, absence }) =>
        signature ?? absence ?? (site === record.site && role === 'customer'),
    );

  for (const rowFields of chunk(fields, 2)) {
    const captionHeights = rowFields.map((field) =>
      measureText(pdf, buildCaption(field), CAPTION_WIDTH),
    );
    const height = LABEL_HEIGHT + Math.max(IMAGE_HEIGHT, ...captionHeights) + 2 * PADDING;
    const frame = await ensureSpace(pdf, height);

    for (const [index, field] of rowFields.entries()) {
      await drawField(pdf, input, field, { ...getColumn(frame, index, 2), height });
    }
    pdf.y = frame.y + height + GAP;
  }
}
