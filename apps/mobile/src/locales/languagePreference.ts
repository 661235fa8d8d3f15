import type { Preferences } from '@/device/preferences/types';

import { applyLanguage, type Language, LANGUAGES } from '.';

const PREFERENCE_KEY = 'language';

/** Returns null if the app follows the phone's language. */
export async function readLanguage(preferences: Preferences): Promise<Language | null> {
  const storedValue = await preferences.getItem(PREFERENCE_KEY);

  return LANGUAGES.find((language) => language === storedValue) ?? null;
}

export async function saveLanguage(preferences: Preferences, language: Language | null) {
  if (language) await preferences.setItem(PREFERENCE_KEY, language);
  else await preferences.removeItem(PREFERENCE_KEY);

  await applyLanguage(language);
}

export async function restoreLanguage(preferences: Preferences): Promise<void> {
  const language = await readLanguage(preferences);
  if (language) await applyLanguage(language);
}
