import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createI18n, resolveLanguage } from '../utils/i18n/createI18n';
import { useServices, useSettings } from './storeHooks';

export function LanguageProvider({ children }: { children: ReactNode }): ReactElement {
  const { locale } = useServices();
  const { language } = useSettings();
  const i18n = createI18n(resolveLanguage(language, locale.getLanguageTag()));
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
