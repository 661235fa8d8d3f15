/** Keeps a short phrase, such as "3 vehicles", on one line. */
export function preventLineBreaks(text: string): string {
  return text.replace(/ /g, '\u00A0');
}
