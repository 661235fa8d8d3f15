import { html } from './html';
import { type CarrierContact, renderCallButton, renderIcon, renderPage } from './pageLayout';

const NOTICES = {
  expired: {
    icon: 'clock',
    title: 'This link has expired',
    message: 'Ask your carrier for a new one.',
  },
  revoked: {
    icon: 'lock',
    title: 'This link was turned off',
    message: 'Ask your carrier for a new one.',
  },
  unknown: {
    icon: 'search',
    title: 'We can’t find this link',
    message: 'Check that you copied all of it, or ask your carrier to send it again.',
  },
} as const;

export function renderClosedLinkPage(
  status: keyof typeof NOTICES,
  carrier?: CarrierContact,
): string {
  const { icon, title, message } = NOTICES[status];

  const content = html`<section class="card notice centred">
    ${renderIcon(icon)}
    <h1>${title}</h1>
    <p class="detail">${message}</p>
    ${carrier && renderCallButton(carrier)}
  </section>`;

  return renderPage(title, carrier, content);
}
