import { REJECTION_CODES } from '@tiedown/domain';

import { applyLanguage, i18n } from '.';
import * as en from './en';
import * as es from './es';

/** Lists `[key, placeholders]` for every text under `node`. */
function listEntries(node, path = '') {
  if (typeof node === 'string') return [[path, [...new Set(node.match(/{{\w+/g))].sort()]];

  return Object.entries(node).flatMap(([key, child]) => listEntries(child, `${path}.${key}`));
}

afterEach(() => applyLanguage(null));

test('Spanish has every English key, with the same placeholders', () => {
  expect(Object.fromEntries(listEntries(es))).toEqual(Object.fromEntries(listEntries(en)));
});

test('every rejection code has a message', () => {
  expect(Object.keys(en.common.rejection).sort()).toEqual([...REJECTION_CODES].sort());
});

test('the selected language applies its own plural forms', async () => {
  await applyLanguage('es');

  expect([1, 2].map((count) => i18n.t('stopCount', { count }))).toEqual(['1 parada', '2 paradas']);
});

test("a user's text is interpolated as it was typed", () => {
  const label = 'A&B <Motors> {{phone}} $t(appName)';

  expect(i18n.t('actions.clearField', { label })).toBe(`Clear ${label}`);
});
