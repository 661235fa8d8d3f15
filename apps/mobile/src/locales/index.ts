// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as en from './en';
import * as es from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

const DEFAULT_LANGUAGE = 'en';
const DEFAULT_REGION = 'US';

/** The language selects the texts, and the phone's region selects the date and number formats. */
function getLocaleTag(language: Language | null): string {
  const locales = getLocales();
  const phoneLanguage = locales
    .map((locale) => locale.languageCode)
    .find((languageCode) => LANGUAGES.some((supported) => supported === languageCode));
  const region = locales[0].regionCode ?? DEFAULT_REGION;

  return `${language ?? phoneLanguage ?? DEFAULT_LANGUAGE}-${region}`;
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en, es },
  lng: getLocaleTag(null),
  fallbackLng: DEFAULT_LANGUAGE,
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show as entities.
  interpolation: { escapeValue: false },
});

/** Switches to `language`, or to the phone's language when it is null. */
export async function applyLanguage(language: Language | null): Promise<void> {
  await i18n.changeLanguage(getLocaleTag(language));
}
