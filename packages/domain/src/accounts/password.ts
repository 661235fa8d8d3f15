import { z } from 'zod';

import { describeIssue } from '../model/fields';
import { MAX_NAME_LENGTH } from '../model/limits';

export const MIN_PASSWORD_LENGTH = 10;
export const MIN_DISTINCT_CHARACTER_COUNT = 5;

export const PASSWORD_REQUIREMENTS = ['min_length', 'distinct_characters', 'not_common'] as const;
export type PasswordRequirement = (typeof PASSWORD_REQUIREMENTS)[number];

// Digits and punctuation alone, or around one of the most common password words.
const COMMON_PASSWORD_PATTERN =
  /^\P{L}*(p[a@]ssw[o0]rd|qwerty(uiop)?|abcdefg?h?i?j?|tiedown|welcome|letmein|iloveyou|admin)?\P{L}*$/iu;

/** As NIST SP 800-63B advises, no character class is required, so a passphrase is valid. */
export function listUnmetPasswordRequirements(password: string): PasswordRequirement[] {
  const isMet: Record<PasswordRequirement, boolean> = {
    min_length: password.length >= MIN_PASSWORD_LENGTH,
    distinct_characters: new Set(password).size >= MIN_DISTINCT_CHARACTER_COUNT,
    not_common: !COMMON_PASSWORD_PATTERN.test(password),
  };

  return PASSWORD_REQUIREMENTS.filter((requirement) => !isMet[requirement]);
}

/** A password to verify. It is never trimmed, and the requirements do not apply to it. */
export const passwordSchema = z.string().min(1).max(MAX_NAME_LENGTH, { abort: true });

export const newPasswordSchema = passwordSchema.refine(
  (password) => listUnmetPasswordRequirements(password).length === 0,
  describeIssue(
    'password_weak',
    `must have at least ${MIN_PASSWORD_LENGTH} characters, ${MIN_DISTINCT_CHARACTER_COUNT} of them distinct, and not be a common password`,
  ),
);
