import { IDENTIFIER_SUFFIX_LENGTH, type Inspection, type VehicleRecord } from '@tiedown/domain';

import { listCaptionedPhotos } from '../captionedPhotos';
import { formatCount, formatMark, formatVehicleDetails, formatVehicleTitle } from '../formatting';
import { OUTCOME_CHIPS } from '../labels';
import { html, type Html } from './html';
import type { TrackingView } from './trackingView';

function renderMarks({ report, newMarks }: Inspection): Html {
  if (report.marks.length === 0) return html`<p class="detail">No damage marked</p>`;

  const rows = report.marks.map(
    (mark) =>
      html`<li class="row">
        <div>${formatMark(mark)}</div>
        ${
          newMarks.includes(mark)
            ? html`<span class="chip danger">New</span>`
            : html`<span class="detail">At pick-up</span>`
        }
      </li>`,
  );

  return html`<ul class="marks">
    ${rows}
  </ul>`;
}

export function renderPhotos(
  subject: Pick<VehicleRecord, 'inspections' | 'remarks'>,
  { record, filesByPhotoId }: TrackingView,
  token: string,
): Html | undefined {
  const photos = listCaptionedPhotos(subject, record.site).filter(({ id }) =>
    filesByPhotoId.get(id),
  );
  if (photos.length === 0) return undefined;

  const links = photos.map(
    ({ id, caption }) =>
      html`<a href="${token}/photos/${id}">
        <img src="${token}/photos/${id}?size=thumbnail" alt="" loading="lazy" />${caption}
      </a>`,
  );

  return html`<details ${record.vehicles.length === 1 && 'open'}>
    <summary>${formatCount(photos.length, 'photo')}</summary>
    <div class="photos">${links}</div>
  </details>`;
}

export function renderVehicleCard(
  vehicleRecord: VehicleRecord,
  view: TrackingView,
  token: string,
): Html {
  const { vehicle, outcome, inspections } = vehicleRecord;
  const { label, tone } = OUTCOME_CHIPS[outcome];
  const inspection = view.stage === 'departed' && inspections.at(-1);
  const prefix = vehicle.identifier.slice(0, -IDENTIFIER_SUFFIX_LENGTH);
  const suffix = vehicle.identifier.slice(-IDENTIFIER_SUFFIX_LENGTH);

  return html`<article class="card">
    <div>
      <div class="row title">
        <div><h3>${formatVehicleTitle(vehicle)}</h3></div>
        <span class="chip ${tone}">${label}</span>
      </div>
      <p class="detail">${prefix}<b>${suffix}</b></p>
      <p class="detail">${formatVehicleDetails(vehicle)}</p>
    </div>
    ${inspection && renderMarks(inspection)} ${renderPhotos(vehicleRecord, view, token)}
  </article>`;
}
