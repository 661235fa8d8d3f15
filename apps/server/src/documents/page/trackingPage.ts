// The page's URLs are relative to `/track/:token`, so they also work under a proxy's path prefix.
import type { Remark } from '@tiedown/domain';

import { listAlerts } from '../alerts';
import {
  formatCount,
  formatDateTime,
  formatRemarkTitle,
  formatUsdotNumber,
  joinDetails,
} from '../formatting';
import { DOCUMENT_TITLES } from '../labels';
import { html, type Html } from './html';
import { renderCallButton, renderIcon, renderPage } from './pageLayout';
import { renderPosition } from './positionSection';
import { getHeadline, renderHero, renderSteps } from './progressSection';
import type { TrackingView } from './trackingView';
import { renderPhotos, renderVehicleCard } from './vehicleCard';

function renderDocuments(
  { record: { site }, documents }: TrackingView,
  token: string,
): Html | Html[] {
  const title = DOCUMENT_TITLES[site.kind];

  if (documents.length === 0) {
    return html`<p class="alert info">
      The ${title.toLowerCase()} will be here once the driver’s photos have uploaded.
    </p>`;
  }

  return documents.map(
    ({ id, version, issuedAt }, index) =>
      html`<a class="card row" href="${token}/documents/${id}">
        ${renderIcon('document')}
        <div>
          <h3>${title}</h3>
          <p class="detail">${joinDetails([`Version ${version}`, index > 0 && 'Replaced'])}</p>
          <p class="detail">${formatDateTime(issuedAt, site.timeZone)}</p>
        </div>
        <span class="chip primary">PDF</span>
      </a>`,
  );
}

function renderRemark(remark: Remark, view: TrackingView, token: string): Html {
  return html`<section class="card">
    <div>
      <h3>${formatRemarkTitle(remark)}</h3>
      <p class="detail">${remark.description}</p>
    </div>
    ${renderPhotos({ inspections: [], remarks: [remark] }, view, token)}
  </section>`;
}

async function renderDetails(view: TrackingView, token: string): Promise<Html> {
  const { record, stage, position } = view;
  const isDeparted = stage === 'departed';

  return html`
    ${isDeparted && listAlerts(record).map(({ text, tone }) => html`<p class="alert ${tone}">${text}</p>`)}
    ${isDeparted && renderDocuments(view, token)}
    ${position && (await renderPosition(position, view))} ${renderSteps(view)}
    ${isDeparted && record.remarks.map((remark) => renderRemark(remark, view, token))}
    <h2>${formatCount(record.vehicles.length, 'vehicle')}</h2>
    ${record.vehicles.map((vehicle) => renderVehicleCard(vehicle, view, token))}
    ${view.documents.length === 0 && html`<a class="button" href="${token}">Refresh</a>`}
  `;
}

export async function renderTrackingPage(view: TrackingView, token: string): Promise<string> {
  const { carrier, record, stage } = view;
  const usdotLabel = formatUsdotNumber(carrier);

  const content = html`
    ${renderHero(view)} ${stage !== 'cancelled' && (await renderDetails(view, token))}
    ${renderCallButton(carrier)}
    <p class="detail centred">${joinDetails([carrier.name, usdotLabel])}</p>
  `;

  return renderPage(joinDetails([getHeadline(view), record.reference]), carrier, content);
}
