import { formatPhone } from '@tiedown/domain';

import { LOGO_STROKES } from '../logo';
import type { Carrier } from '../moveEvidence';
import { html, type Html } from './html';
import { STYLES } from './styles';

export type CarrierContact = Pick<Carrier, 'name' | 'supportPhone'>;

const ICON_PATHS = {
  document: 'M14 3H7a2 2 0 0 0-2 2v14a2 2 0 0 0 2 2h10a2 2 0 0 0 2-2V8l-5-5v5h5M9 13h6M9 17h6',
  clock: 'M3 12a9 9 0 1 0 18 0 9 9 0 1 0-18 0M12 7v5l3 2',
  lock: 'M5 11h14v10H5ZM8 11V7a4 4 0 0 1 8 0v4M12 15v2',
  search: 'M3 10a7 7 0 1 0 14 0 7 7 0 1 0-14 0M15 15l6 6',
};

const LOGO = html`<svg width="28" height="28" viewBox="0 0 100 100" aria-hidden="true">
  <rect width="100" height="100" rx="24" fill="var(--gradientStart)" />
  <g fill="none" stroke="var(--onGradient)" stroke-linejoin="round">
    ${LOGO_STROKES.map(({ data, width }) => html`<path d="${data}" stroke-width="${width}" />`)}
  </g>
</svg>`;

export function renderIcon(name: keyof typeof ICON_PATHS): Html {
  return html`<svg class="icon primary" viewBox="0 0 24 24" aria-hidden="true">
    <path d="${ICON_PATHS[name]}" />
  </svg>`;
}

export function renderCallButton({ supportPhone }: CarrierContact): Html | undefined {
  if (!supportPhone) return undefined;

  return html`<a class="button" href="tel:${encodeURI(supportPhone)}"
    >Call ${formatPhone(supportPhone)}</a
  >`;
}

export function renderPage(
  title: string,
  carrier: CarrierContact | undefined,
  content: Html,
): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="format-detection" content="telephone=no" />
        <link rel="icon" href="data:," />
        <title>${title}</title>
        <style>
          ${STYLES}
        </style>
      </head>
      <body>
        <header>${LOGO}<span>${carrier?.name ?? 'Tiedown'}</span></header>
        <main>${content}</main>
      </body>
    </html>`.markup;
}
