const ZERO_WIDTH_SPACE = '\u200B';

/** For display only: lets a line wrap before the "@" and each dot but the last, not mid-word. */
export function formatEmailAddress(email: string): string {
  return email.replace(/@|\.(?=.*\.)/g, `${ZERO_WIDTH_SPACE}$&`);
}
