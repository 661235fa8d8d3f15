export const DETAIL_SEPARATOR = '·';

/** Joins the parts that are present: "TD-1042 · 3 vehicles". `Text` hides a separator at a wrap. */
export function joinDetails(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(` ${DETAIL_SEPARATOR} `);
}

export function splitDetails(text: string): string[] {
  return text.split(` ${DETAIL_SEPARATOR} `);
}
