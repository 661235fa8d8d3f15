import escape from 'lodash/escape.js';

export interface Html {
  markup: string;
}

type HtmlValue = Html | string | number | false | null | undefined | HtmlValue[];

function toMarkup(value: HtmlValue): string {
  if (Array.isArray(value)) return value.map(toMarkup).join('');
  if (typeof value === 'string' || typeof value === 'number') return escape(String(value));

  return value ? value.markup : '';
}

/** A template tag that escapes every value except the result of another `html` template. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: String.raw({ raw: strings }, ...values.map(toMarkup)) };
}
