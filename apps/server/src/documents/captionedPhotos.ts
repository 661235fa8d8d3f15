import type { Photo, Site, VehicleRecord } from '@tiedown/domain';
import upperFirst from 'lodash/upperFirst.js';

import { formatRemarkTitle, joinDetails } from './formatting';
import { PHASE_LABELS } from './labels';

export interface CaptionedPhoto extends Photo {
  caption: string;
  timeZone: string;
}

/** `site` is the stop at which the remarks were made. */
export function listCaptionedPhotos(
  { inspections, remarks }: Pick<VehicleRecord, 'inspections' | 'remarks'>,
  site: Site,
): CaptionedPhoto[] {
  const addCaptions = (photos: Photo[], title: string, { timeZone }: Site) =>
    photos.map((photo) => {
      const caption = joinDetails([title, photo.angle && upperFirst(photo.angle)]);
      return { ...photo, caption, timeZone };
    });

  return [
    ...inspections.flatMap((inspection) =>
      addCaptions(inspection.photos, PHASE_LABELS[inspection.site.kind], inspection.site),
    ),
    ...remarks.flatMap((remark) => addCaptions(remark.photos, formatRemarkTitle(remark), site)),
  ];
}
