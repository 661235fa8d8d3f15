import { normalizeText } from './normalizeText';

/** Creates a predicate for texts that contain every word of `query`, whatever the case and accents. */
export function createTextMatcher(query: string): (text: string) => boolean {
  const words = normalizeText(query).split(/[\s,]+/);

  return (text) => {
    const normalizedText = normalizeText(text);

    return words.every((word) => normalizedText.includes(word));
  };
}
