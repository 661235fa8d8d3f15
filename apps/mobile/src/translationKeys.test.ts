import fs from 'node:fs';
import path from 'node:path';

import escapeRegExp from 'lodash/escapeRegExp';
import { expect, test } from 'vitest';

import * as en from './locales/en';

/** Groups that the code reads whole, or by a variable alone, as in `t(item.entity)`. */
const EXEMPT_KEY_PATTERN =
  /^(zones|sync:changes|sync:notices|settings:serviceNotification)[:.]\w+$/;

const PLURAL_SUFFIX_PATTERN = /_(zero|one|other)$/;
const LITERAL_PATTERN = /'[\w.:]+'|`(\$\{\w+\}\.)?\w[\w.:]*(\$\{[^}]+\}[\w.]*)*`/g;

function listKeys(node, prefix = '') {
  return Object.entries(node).flatMap(([name, child]) =>
    typeof child === 'string'
      ? [prefix + name.replace(PLURAL_SUFFIX_PATTERN, '')]
      : listKeys(child, `${prefix}${name}.`),
  );
}

/** Matches each string literal of `source`. A template's placeholder matches one key segment. */
function buildLiteralPattern(source) {
  const alternatives = (source.match(LITERAL_PATTERN) ?? []).map((literal) =>
    literal
      .slice(1, -1)
      .split(/\$\{[^}]+\}/)
      .map(escapeRegExp)
      .join('\\w+'),
  );

  return new RegExp(`^(${alternatives.join('|')})$`);
}

/** A file names a key in full, or names its namespace, and optionally its `keyPrefix`, apart. */
function isKeyNamed(literalPattern, namespace, key) {
  const hasLiteral = (text) => literalPattern.test(text);
  const [keyPrefix, ...segments] = key.split('.');

  if (hasLiteral(`${namespace}:${key}`)) return true;
  if (namespace !== 'common' && !hasLiteral(namespace)) return false;

  return hasLiteral(key) || (hasLiteral(keyPrefix) && hasLiteral(segments.join('.')));
}

function listUnusedKeys(resources, sources) {
  const literalPatterns = sources.map(buildLiteralPattern);

  return Object.entries(resources).flatMap(([namespace, texts]) =>
    listKeys(texts)
      .filter((key) => !literalPatterns.some((pattern) => isKeyNamed(pattern, namespace, key)))
      .map((key) => `${namespace}:${key}`)
      .filter((key) => !EXEMPT_KEY_PATTERN.test(key)),
  );
}

function readAppSources() {
  return fs
    .readdirSync(import.meta.dirname, { recursive: true })
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file) && !file.startsWith('locales'))
    .map((file) => fs.readFileSync(path.join(import.meta.dirname, file), 'utf8'));
}

test('reports a key that neither a string nor a template names', () => {
  const board = { title: 'Board', sort: { newest: 'Newest' }, subtitle: 'All moves' };
  const source = "useTranslation('board'); t('title'); t(`sort.${order}`);";

  expect(listUnusedKeys({ board }, [source])).toEqual(['board:subtitle']);
});

test("the app's source names every translation key", () => {
  expect(listUnusedKeys(en, readAppSources())).toEqual([]);
});
