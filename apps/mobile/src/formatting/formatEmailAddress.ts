import { ZERO_WIDTH_SPACE } from '@/constants/characters';

/** For display only: lets a line wrap before the "@" and each dot but the last, not mid-word. */
export function formatEmailAddress(email: string): string {
  return email.replace(/@|\.(?=.*\.)/g, `${ZERO_WIDTH_SPACE}$&`);
}
