import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { ImprintDetails } from './ImprintDetails';
import { PUBLISHER } from './publisher';

export function ImprintScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('about.imprint.title')}>
      <SectionTitle title={t('about.imprint.introduction')} />
      <ImprintDetails publisher={PUBLISHER} />
    </Screen>
  );
}
