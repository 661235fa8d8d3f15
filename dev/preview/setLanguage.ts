import escapeRegExp from 'lodash/escapeRegExp.js';
import get from 'lodash/get.js';
import once from 'lodash/once.js';

import { applyLanguage, type Language } from '@/locales';
import * as en from '@/locales/en';
import * as es from '@/locales/es';

const PLACEHOLDER_PATTERN = /{{.+?}}/g;
const SENTENCE_PATTERN = /\p{L} \p{L}/u;

const englishTextsByNode = new Map<Node, string>();

/** Pairs each English sentence under `english` with its counterpart under `spanish`. */
function listTranslations(english: unknown, spanish: unknown): [string, string][] {
  if (typeof english === 'string') {
    return SENTENCE_PATTERN.test(english) ? [[english, String(spanish)]] : [];
  }

  return Object.entries(english ?? {}).flatMap(([key, value]) =>
    listTranslations(value, get(spanish, [key])),
  );
}

const listTemplates = once(() =>
  listTranslations(en, es).map(([english, spanish]) => ({
    pattern: new RegExp(`^${english.split(PLACEHOLDER_PATTERN).map(escapeRegExp).join('(.+)')}$`),
    placeholders: [...(english.match(PLACEHOLDER_PATTERN) ?? [])],
    spanish,
  })),
);

function translateNode(node: Node): void {
  const text = node.nodeValue ?? '';
  const template = listTemplates().find(({ pattern }) => pattern.test(text));
  if (!template) return;

  const [, ...values] = template.pattern.exec(text) ?? [];
  englishTextsByNode.set(node, text);
  node.nodeValue = template.spanish.replace(
    PLACEHOLDER_PATTERN,
    (placeholder) => values[template.placeholders.indexOf(placeholder)] ?? placeholder,
  );
}

/**
 * Shows the screen as if the app had started in `language`. A field's error or a toast keeps the
 * text that it was created with, so those are translated in the document.
 */
export async function setLanguage(language: Language): Promise<void> {
  for (const [node, text] of englishTextsByNode) node.nodeValue = text;
  englishTextsByNode.clear();

  await applyLanguage(language);
  if (language === 'en') return;

  await new Promise(requestAnimationFrame);
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) translateNode(walker.currentNode);
}
