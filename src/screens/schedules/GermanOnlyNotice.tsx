import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';

/** Tells readers of another language that the schedule texts are German. */
export function GermanOnlyNotice(): ReactElement | null {
  const { t, i18n } = useTranslation();
  return i18n.language === 'de' ? null : <Notice message={t('schedules.germanOnly')} />;
}
