import { useTranslation } from 'react-i18next';
import type { Language } from '../../utils/i18n/createI18n';

/** The interface language, which selects the articles. */
export function useHelpLanguage(): Language {
  return useTranslation().i18n.language === 'de' ? 'de' : 'en';
}
