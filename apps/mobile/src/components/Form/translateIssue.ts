import type { z } from 'zod';

import { i18n } from '@/locales';
import { validation } from '@/locales/en';

const t = i18n.getFixedT(null, 'validation');

function isKnownReason(reason: unknown): reason is keyof typeof validation.reasons {
  return typeof reason === 'string' && reason in validation.reasons;
}

function translateMinimum({ origin, minimum: limit, inclusive }: z.core.$ZodIssueTooSmall): string {
  if (origin === 'string') return t('minLength', { limit });
  if (origin === 'array') return t('minCount', { limit });

  return t(inclusive ? 'minValue' : 'aboveValue', { limit });
}

function translateMaximum({ origin, maximum: limit }: z.core.$ZodIssueTooBig): string {
  if (origin === 'string') return t('maxLength', { limit });

  return t(origin === 'array' ? 'maxCount' : 'maxValue', { limit });
}

/** Returns the message for a field. Parse with `reportInput` to tell empty from invalid values. */
export function translateIssue(issue: z.core.$ZodIssue): string {
  const reason: unknown = issue.code === 'custom' && issue.params?.reason;

  if (issue.input === '' && !reason) return t('required');
  if (isKnownReason(reason)) return t(`reasons.${reason}`);

  const isAbsent = 'input' in issue && (issue.input === null || issue.input === undefined);
  if (isAbsent) return t('required');

  switch (issue.code) {
    case 'too_small':
      return translateMinimum(issue);
    case 'too_big':
      return translateMaximum(issue);
    case 'invalid_format':
      return t(issue.format === 'email' ? 'email' : 'invalid');
    case 'invalid_type':
      if (issue.expected === 'int') return t('integer');
      return t(issue.expected === 'number' ? 'number' : 'required');
    default:
      return t('invalid');
  }
}
