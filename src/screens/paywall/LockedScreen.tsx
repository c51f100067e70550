import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import type { ProFeature } from '../../utils/billing/proFeatures';
import { useProGate } from './useProGate';

/** Replaces a PRO screen that is open when the trial ends. */
export function LockedScreen({
  title,
  feature,
}: {
  title: string;
  feature: ProFeature;
}): ReactElement {
  const { t } = useTranslation();
  const { openPaywall } = useProGate();
  return (
    <Screen title={title}>
      <EmptyState
        icon="lock-outline"
        title={t(`pro.feature.${feature}`)}
        message={t('pro.lockedMessage')}
      >
        <Button label={t('pro.unlock')} onPress={() => openPaywall(feature)} />
      </EmptyState>
    </Screen>
  );
}
