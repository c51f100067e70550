import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useSettings } from '../../context/storeHooks';
import type { Calculator } from '../../context/useCalculator';
import type { CalculationKind } from '../../utils/fees/calculation';
import { formatVatRate } from '../../utils/money/formatting';
import { useProGate } from '../paywall/useProGate';
import { StorageProblemNotice } from '../settings/StorageProblemNotice';

/** What a user must know about a draft before relying on it. Goes above a calculator's fields. */
export function DraftNotices<Kind extends CalculationKind>({
  calculator,
}: {
  calculator: Calculator<Kind>;
}): ReactElement {
  const { t } = useTranslation();
  const { openPaywall } = useProGate();
  const settings = useSettings();
  const { lockedFeatures, options } = calculator;
  return (
    <>
      <StorageProblemNotice recordKey="settings" />
      <StorageProblemNotice recordKey="drafts" />
      {lockedFeatures.length > 0 && (
        <Notice
          tone="locked"
          title={t('pro.lockedDraftTitle')}
          message={t('pro.lockedDraftMessage', {
            features: lockedFeatures.map(feature => t(`pro.feature.${feature}`)).join(', '),
          })}
          actions={[
            { label: t('pro.removeOptions'), onPress: calculator.removeProOptions },
            { label: t('pro.unlock'), onPress: () => openPaywall(lockedFeatures[0]) },
          ]}
        />
      )}
      {options.vatRate !== settings.vatRate && (
        <Notice message={t('common.ownVatRate', { percent: formatVatRate(options.vatRate) })} />
      )}
    </>
  );
}
