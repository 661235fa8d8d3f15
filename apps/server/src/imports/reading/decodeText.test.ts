import { readSample } from '@tiedown/dev/testing/imports/samples';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';

import { decodeText } from './decodeText';

const SAMPLE = readSample('broker.csv').toString();
const NAMES = [
  'José',
  'García',
  'Díaz',
  'Martí',
  'Compañía',
  'Muñoz',
  'López',
  'Jesús',
  'Ávila',
  'GARCÍA',
  'Joe’s',
  'O’Brien',
];

function buildText(name) {
  return SAMPLE.replace('Bayview', name);
}

test.each(NAMES)('reads %s in Windows-1252', (name) => {
  expect(decodeText(iconv.encode(buildText(name), 'windows-1252'))).toBe(buildText(name));
});

test.each(NAMES)('refuses %s in Mac Roman', (name) => {
  const bytes = iconv.encode(buildText(name), 'macintosh');

  expect(() => decodeText(bytes)).toThrow('ambiguous_encoding');
});

test('refuses a CSV (Macintosh) whose misread accent looks like an apostrophe', () => {
  const bytes = iconv.encode(buildText('Solís').replaceAll('\n', '\r'), 'macintosh');

  expect(() => decodeText(bytes)).toThrow('ambiguous_encoding');
});

test('names the line and the word that it cannot read', () => {
  const bytes = iconv.encode(`${SAMPLE}Autos García\n`, 'macintosh');

  expect(() => decodeText(bytes)).toThrow(
    expect.objectContaining({
      refusal: { reason: 'ambiguous_encoding', line: 5, value: 'Garc’a' },
    }),
  );
});

test('reads any character in UTF-8', () => {
  const text = buildText('Škoda—call ‡');

  expect(decodeText(Buffer.from(text))).toBe(text);
});

test.each(['utf8', 'windows-1252'])('reads a first accent after 2 MB in %s', (encoding) => {
  const text = `${SAMPLE.repeat(2_000_000 / SAMPLE.length)}José`;

  expect(decodeText(iconv.encode(text, encoding)).slice(-4)).toBe('José');
});
