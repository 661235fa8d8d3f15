import { i18n } from '@/locales';
import { auth } from '@/locales/en';

import { ApiError } from './ApiError';

const t = i18n.getFixedT(null, 'auth');

function isTranslatedCode(code: string): code is keyof typeof auth.errors {
  return code in auth.errors;
}

/** Returns what to tell the user about a failed online request. */
export function translateRequestError(error: unknown): string {
  const code = error instanceof ApiError ? error.code : 'unknown';

  return t(`errors.${isTranslatedCode(code) ? code : 'unknown'}`);
}
