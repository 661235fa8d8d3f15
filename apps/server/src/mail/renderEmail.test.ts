import { expect, test } from 'vitest';

import { renderEmail } from './renderEmail';

test('renders every block in the plain-text body', () => {
  const { text } = renderEmail({
    heading: 'Delivered',
    blocks: [
      { type: 'paragraph', text: 'Smith & Sons signed.' },
      { type: 'steps', steps: ['Open', 'Read'] },
      { type: 'details', rows: [{ label: 'Move', value: 'TD-1042' }] },
      { type: 'button', label: 'Track', url: 'https://example.com/track' },
    ],
    footer: 'Sent by Tiedown.',
  });

  expect(text.split('\n\n')).toEqual([
    'Delivered',
    'Smith & Sons signed.',
    '1. Open\n2. Read',
    'Move: TD-1042',
    'Track: https://example.com/track',
    'Sent by Tiedown.',
  ]);
});

test('escapes markup in every field of the HTML body', () => {
  const markup = '"><img src=x>';

  const { html } = renderEmail({
    heading: markup,
    blocks: [
      { type: 'paragraph', text: markup },
      { type: 'code', text: markup },
      { type: 'steps', steps: [markup] },
      { type: 'details', rows: [{ label: markup, value: markup }] },
      { type: 'button', label: markup, url: markup },
    ],
    footer: markup,
  });

  expect(html).not.toContain('<img');
  expect(html).toContain('&quot;&gt;&lt;img src=x&gt;');
});
