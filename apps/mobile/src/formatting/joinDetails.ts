/** Joins the parts that are present into one line: "TD-1042 · 3 vehicles". */
export function joinDetails(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
