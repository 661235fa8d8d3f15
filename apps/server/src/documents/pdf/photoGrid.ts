import { setImmediate } from 'node:timers/promises';

import {
  type Annotation,
  findRecordPosition,
  formatCoordinates,
  getAnnotationGeometry,
  LIGHT_PALETTE as palette,
} from '@tiedown/domain';
import chunk from 'lodash/chunk.js';

import type { CaptionedPhoto } from '../captionedPhotos';
import { formatDateTime } from '../formatting';
import { type Box, ensureSpace, getColumn, insetFrame, type Pdf, type PdfInput } from './layout';
import { drawCentredText, drawText, measureLineWidth, type Paragraph } from './text';

const COLUMN_COUNT = 4;
const COLUMN_GAP = 8;
const PHOTO_HEIGHT = 96.75;
const STAMP_HEIGHT = 27;
const CAPTION_HEIGHT = 11;

/** Draws over an image that is fitted to `box` and centred in it. */
async function drawAnnotation(pdf: Pdf, { aspectRatio, shapes }: Annotation, box: Box) {
  const width = Math.min(box.width, box.height * aspectRatio);
  const height = width / aspectRatio;

  pdf.save().translate(box.x + (box.width - width) / 2, box.y + (box.height - height) / 2);
  pdf.lineJoin('round').lineCap('round');

  for (const shape of shapes) {
    const geometry = getAnnotationGeometry(shape, { width, height });

    if (geometry.type === 'path') {
      pdf.lineWidth(geometry.strokeWidth).path(geometry.data).stroke(geometry.colour);
    } else {
      pdf.font('bold').fontSize(geometry.fontSize).fillColor(geometry.colour);
      pdf.text(geometry.text, geometry.x, geometry.y, { lineBreak: false, baseline: 'alphabetic' });
    }
    await setImmediate();
  }

  pdf.restore();
}

async function drawPhoto(pdf: Pdf, photo: CaptionedPhoto, image: Buffer | undefined, box: Box) {
  const { x, y, width, height } = box;

  pdf.save().roundedRect(x, y, width, height, 4).clip();
  pdf.rect(x, y, width, height).fill(palette.neutralContainer);

  if (image) {
    pdf.image(image, x, y, { fit: [width, height], align: 'center', valign: 'center' });
    if (photo.annotationJson) await drawAnnotation(pdf, photo.annotationJson, box);
  } else {
    drawCentredText(pdf, { text: 'Photo not received', style: 'detail' }, box);
  }

  const caption: Paragraph = { text: photo.caption, style: 'label', color: 'onSolid' };
  const captionBox = {
    x,
    y,
    width: measureLineWidth(pdf, caption) + COLUMN_GAP,
    height: CAPTION_HEIGHT,
  };
  pdf.rect(x, y, captionBox.width, CAPTION_HEIGHT).fill(palette.textPrimary);
  drawCentredText(pdf, caption, captionBox);

  pdf.restore();
}

function drawStamp(pdf: Pdf, photo: CaptionedPhoto, box: Box) {
  const position = findRecordPosition(photo);

  drawText(
    pdf,
    [
      { text: formatDateTime(photo.takenAt, photo.timeZone), style: 'caption' },
      { text: position ? formatCoordinates(position) : 'Location unavailable', style: 'caption' },
    ],
    insetFrame(box, 0, box.height + 3),
  );
}

export function measurePhotoGrid(photoCount: number): number {
  return Math.ceil(photoCount / COLUMN_COUNT) * (PHOTO_HEIGHT + STAMP_HEIGHT);
}

export async function drawPhotoGrid(pdf: Pdf, { readImage }: PdfInput, photos: CaptionedPhoto[]) {
  for (const rowPhotos of chunk(photos, COLUMN_COUNT)) {
    const images = await Promise.all(rowPhotos.map((photo) => readImage(photo.id)));
    const frame = await ensureSpace(pdf, PHOTO_HEIGHT + STAMP_HEIGHT);

    for (const [index, photo] of rowPhotos.entries()) {
      const box = { ...getColumn(frame, index, COLUMN_COUNT, COLUMN_GAP), height: PHOTO_HEIGHT };

      await drawPhoto(pdf, photo, images[index], box);
      drawStamp(pdf, photo, box);
    }
    pdf.y = frame.y + PHOTO_HEIGHT + STAMP_HEIGHT;
  }
}
