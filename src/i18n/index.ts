import 'intl-pluralrules';

import { createInstance, type i18n as I18n, type TFunction } from 'i18next';

import type { Language } from '@/types/records';

import { en } from './locales/en';
import { si } from './locales/si';
import { ta } from './locales/ta';
import { formatNumber } from './numberFormat';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type Translate = TFunction;

export const LANGUAGE_OPTIONS: readonly { value: Language; label: string }[] = [
  { value: 'en', label: 'English' },
  { value: 'si', label: 'සිංහල' },
  { value: 'ta', label: 'தமிழ்' },
];

/** Returns the first of `languageCodes` that the app has, or else English. */
export function selectLanguage(languageCodes: readonly string[]): Language {
  const isSupported = (code: string): code is Language =>
    LANGUAGE_OPTIONS.some(({ value }) => value === code);
  return languageCodes.find(isSupported) ?? 'en';
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    resources: { en: { translation: en }, si: { translation: si }, ta: { translation: ta } },
    interpolation: { escapeValue: false },
  });
  // `{{count, number}}` prints the same ASCII digits and groups in every language.
  i18n.services.formatter?.add('number', (value: number) => formatNumber(value));
  return i18n;
}
