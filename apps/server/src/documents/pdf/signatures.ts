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
  drawRule,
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
const CAPTION_TOP = LABEL_HEIGHT + IMAGE_HEIGHT + 8;

const STATEMENTS = {
  pickup: {
    customer: 'Released the vehicles in the condition shown.',
    driver: 'Picked up the vehicles in the condition shown.',
  },
  dropoff: {
    customer: 'Received the delivered vehicles in the condition shown.',
    driver: 'Delivered the vehicles in the condition shown.',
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
  if (!signature) {
    return [
      { text: absence && formatAbsenceReason(absence), style: 'strong' },
      { text: formatSiteTitle(site), style: 'caption' },
    ];
  }

  const time = formatDateTime(signature.signedAt, site.timeZone);

  return [
    { text: signature.signerName, style: 'strong' },
    { text: `${time} · ${formatSiteTitle(site)}`, style: 'caption' },
    { text: STATEMENTS[site.kind][role], style: 'caption' },
  ];
}

async function drawField(pdf: Pdf, { readImage }: PdfInput, field: SignatureField, box: Box) {
  const { site, role, signature, absence } = field;
  const frame = insetFrame(box);
  const imageBox = { ...frame, y: frame.y + LABEL_HEIGHT, height: IMAGE_HEIGHT };
  const image = signature && (await readImage(signature.imageFileId));

  drawBox(pdf, box);
  const label = `${PHASE_LABELS[site.kind]} · ${role} signature`.toUpperCase();
  drawText(pdf, [{ text: label, style: 'label', color: 'primary' }], frame);

  if (image) {
    pdf.image(image, imageBox.x, imageBox.y, { fit: [imageBox.width, IMAGE_HEIGHT] });
  } else if (absence) {
    drawBox(pdf, imageBox, palette.warningContainer);
    drawCentredText(
      pdf,
      { text: 'Subject to inspection', style: 'heading', color: 'warning' },
      imageBox,
    );
  } else {
    const text = signature ? 'Signature image not received' : 'Not signed';
    drawCentredText(pdf, { text, style: 'detail' }, imageBox);
  }

  drawRule(pdf, insetFrame(frame, 0, CAPTION_TOP - 4));
  drawText(pdf, buildCaption(field), insetFrame(frame, 0, CAPTION_TOP));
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
      measureText(pdf, buildCaption(field), HALF_WIDTH - 2 * PADDING),
    );
    const height = CAPTION_TOP + Math.max(...captionHeights) + 2 * PADDING;
    const frame = await ensureSpace(pdf, height);

    for (const [index, field] of rowFields.entries()) {
      await drawField(pdf, input, field, { ...getColumn(frame, index, 2), height });
    }
    pdf.y = frame.y + height + GAP;
  }
}
