import { createInstance, type i18n } from 'i18next';
import type { Settings } from '../storage/settings';
import { germanCatalog } from './de/catalog';
import { englishCatalog } from './en/catalog';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof germanCatalog };
  }
}

export type Language = 'de' | 'en';

/** German for a German device, otherwise English, unless the settings name a language. */
export function resolveLanguage(
  setting: Settings['language'],
  deviceLanguageTag: string,
): Language {
  if (setting !== 'system') {
    return setting;
  }
  return /^de\b/i.test(deviceLanguageTag) ? 'de' : 'en';
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  instance.init({
    lng: language,
    resources: { de: { translation: germanCatalog }, en: { translation: englishCatalog } },
    initAsync: false,
    // Nothing is rendered as HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
