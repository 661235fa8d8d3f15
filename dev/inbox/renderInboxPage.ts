import { readFileSync } from 'node:fs';

import { DARK_PALETTE, LIGHT_PALETTE } from '@tiedown/domain';
import { toCssVariables } from '@tiedown/server/src/documents/page/styles';
import escape from 'lodash/escape.js';

import type { InboxMessage } from './types';

const STYLESHEET = readFileSync(new URL('inbox.css', import.meta.url), 'utf8');
const CHANNEL_LABELS = { email: 'Email', sms: 'SMS' };
const POLL_INTERVAL_MS = 2_000;

const EMPTY_STATE = `<div class="empty">
  <h2>Nothing sent yet</h2>
  <small>Sign-in codes, invitations, documents and text messages appear here.</small>
</div>`;

function renderEnvelope({ channel, to, receivedAt }: InboxMessage): string {
  const time = new Date(receivedAt).toLocaleTimeString('en-US', { timeStyle: 'short' });

  return `<small>${time} · ${CHANNEL_LABELS[channel]} to ${escape(to)}</small>`;
}

function renderRow(message: InboxMessage, isSelected: boolean): string {
  return `<a href="/?id=${message.id}" aria-current="${String(isSelected)}">
    <strong>${escape(message.subject ?? message.text)}</strong>
    ${renderEnvelope(message)}
  </a>`;
}

function renderMessage(message: InboxMessage): string {
  const attachmentLinks = message.attachments.map(
    ({ fileName, contentType, base64 }) =>
      `<a download="${escape(fileName)}" href="data:${escape(contentType)};base64,${base64}">${escape(fileName)}</a>`,
  );
  const body = message.html
    ? `<iframe title="Email" sandbox srcdoc="${escape(message.html)}"></iframe>`
    : `<p class="text">${escape(message.text)}</p>`;

  return `<h2>${escape(message.subject ?? 'Text message')}</h2>
    ${renderEnvelope(message)} ${attachmentLinks.join('')} ${body}`;
}

export function renderInboxPage(messages: InboxMessage[], selectedMessage?: InboxMessage): string {
  const rows = messages.map((message) => renderRow(message, message === selectedMessage));

  return `<!doctype html>
<html lang="en">
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Tiedown inbox</title>
  <style>
    :root { ${toCssVariables(LIGHT_PALETTE)} }
    @media (prefers-color-scheme: dark) { :root { ${toCssVariables(DARK_PALETTE)} } }
    ${STYLESHEET}
  </style>
  <header><h1>Tiedown inbox</h1>Email and SMS from the development server stay on this machine.</header>
  <nav aria-label="Messages">${rows.reverse().join('')}</nav>
  <main>${selectedMessage ? renderMessage(selectedMessage) : EMPTY_STATE}</main>
  <script>
    setInterval(async () => {
      const response = await fetch('/messages/count');
      if ((await response.json()) !== ${messages.length}) location.assign('/');
    }, ${POLL_INTERVAL_MS});
  </script>
</html>`;
}
