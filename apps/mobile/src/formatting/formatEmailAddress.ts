const ZERO_WIDTH_SPACE = '\u200B';

/** Lets a line wrap before the "@" and each dot, and so not within a word. For display only. */
export function formatEmailAddress(email: string): string {
  return email.replace(/[@.]/g, `${ZERO_WIDTH_SPACE}$&`);
}
