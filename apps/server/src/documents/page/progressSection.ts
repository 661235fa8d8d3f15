import type { Handover, StopRecord } from '@tiedown/domain';

import { formatDateTime, formatSiteTitle, joinDetails } from '../formatting';
import { PHASE_LABELS } from '../labels';
import { html, type Html } from './html';
import type { Stage, TrackingView } from './trackingView';

const DATE_FORMAT = new Intl.DateTimeFormat('en-US', { dateStyle: 'full', timeZone: 'UTC' });

const RESULT_LABELS = {
  pickup: {
    outcome: 'picked_up',
    all: 'Picked up',
    some: 'Partly picked up',
    none: 'Not picked up',
  },
  dropoff: {
    outcome: 'delivered',
    all: 'Delivered',
    some: 'Partly delivered',
    none: 'Not delivered',
  },
};

function describeResult({ site, vehicles }: StopRecord): string {
  const labels = RESULT_LABELS[site.kind];
  const handedOverCount = vehicles.filter(({ outcome }) => outcome === labels.outcome).length;
  if (handedOverCount === 0) return labels.none;

  return handedOverCount === vehicles.length ? labels.all : labels.some;
}

export function getHeadline({ record, stage }: TrackingView): string {
  const phase = PHASE_LABELS[record.site.kind];
  const headlines: Record<Stage, string> = {
    cancelled: `${phase} cancelled`,
    scheduled: `${phase} scheduled`,
    en_route: 'On the way',
    arrived: 'The driver has arrived',
    departed: describeResult(record),
  };

  return headlines[stage];
}

function findKeyTime({ record, stage, eta, plannedDate }: TrackingView) {
  const formatTime = (timestamp: string) => formatDateTime(timestamp, record.site.timeZone);

  if (stage === 'cancelled') return undefined;
  if (record.departedAt) return { label: 'Driver left', value: formatTime(record.departedAt) };
  if (record.arrivedAt) return { label: 'Arrived', value: formatTime(record.arrivedAt) };
  if (eta) return { label: 'Estimated arrival', value: formatTime(eta) };
  if (plannedDate) {
    return { label: 'Transport planned for', value: DATE_FORMAT.format(new Date(plannedDate)) };
  }

  return undefined;
}

export function renderHero(view: TrackingView): Html {
  const { reference, externalReference } = view.record;
  const keyTime = findKeyTime(view);

  return html`<section class="hero">
    <p>${joinDetails([reference, externalReference && `Order ${externalReference}`])}</p>
    <h1>${getHeadline(view)}</h1>
    ${
      keyTime &&
      html`<dl>
        <dt>${keyTime.label}</dt>
        <dd>${keyTime.value}</dd>
      </dl>`
    }
  </section>`;
}

function renderStep({ site, arrivedAt, departedAt }: Handover, isCurrent: boolean): Html {
  const title = formatSiteTitle(site);
  const timestamp = departedAt ?? arrivedAt;
  const progress = timestamp
    ? `${departedAt ? 'Left' : 'Arrived'} ${formatDateTime(timestamp, site.timeZone)}`
    : 'Not reached yet';

  return html`<li class="${departedAt ? 'done' : isCurrent && 'current'}">
    <h3>${PHASE_LABELS[site.kind]} at ${title}</h3>
    ${title !== site.address && html`<p class="detail">${site.address}</p>`}
    <p class="detail">${progress}</p>
  </li>`;
}

export function renderSteps({ record }: TrackingView): Html {
  const handovers = [...record.pickups, record];
  const currentHandover = handovers.find(({ departedAt }) => departedAt === null);

  return html`<section class="card" aria-label="Progress">
    <ol class="steps">
      ${handovers.map((handover) => renderStep(handover, handover === currentHandover))}
    </ol>
  </section>`;
}
