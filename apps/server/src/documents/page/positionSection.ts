import { isFixStale } from '@tiedown/domain';

import { listNearbyLocalities, loadGazetteer } from '../../geo/gazetteer/gazetteer';
import { formatTown } from '../../geo/gazetteer/localities';
import { formatDateTime } from '../formatting';
import { html, type Html } from './html';
import { renderMap } from './positionMap';
import type { RoundedPosition, TrackingView } from './trackingView';

export async function renderPosition(position: RoundedPosition, view: TrackingView): Promise<Html> {
  const [locality] = listNearbyLocalities(await loadGazetteer(), position);
  const time = formatDateTime(position.recordedAt, view.record.site.timeZone);
  const isStale = isFixStale(position, view.now);

  return html`<section class="card" aria-label="Position">
    ${await renderMap(position, view)}
    <div class="row">
      <div>
        <h3>${locality ? `Near ${formatTown(locality)}` : 'Approximate position'}</h3>
        <p class="detail">${time}</p>
        <p class="detail">About ${position.lat.toFixed(2)}, ${position.lon.toFixed(2)}</p>
      </div>
      <span class="chip ${isStale ? 'warning' : 'success'}"
        >${isStale ? 'Last known' : 'Recent'}</span
      >
    </div>
  </section>`;
}
