/** Returns the first letters of the first and last word: "MR" for "María del Río". */
export function formatInitials(displayName: string): string {
  const words = displayName.trim().split(/\s+/);

  return words
    .filter((_, index) => index === 0 || index === words.length - 1)
    .map(([firstLetter]) => firstLetter)
    .join('')
    .toUpperCase();
}
