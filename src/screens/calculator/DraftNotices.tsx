import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useDrafts, useSettings } from '../../context/storeHooks';
import type { Calculator } from '../../context/useCalculator';
import type { CalculationKind } from '../../utils/fees/calculation';
import { formatVatRate } from '../../utils/money/formatting';
import { StorageProblemNotice } from '../settings/StorageProblemNotice';
import { LockedDraftNotice } from './LockedDraftNotice';

/** What a user must know about a draft before relying on it. Goes above a calculator's fields. */
export function DraftNotices<Kind extends CalculationKind>({
  calculator,
}: {
  calculator: Calculator<Kind>;
}): ReactElement {
  const { t } = useTranslation();
  const resetVatRate = useDrafts(state => state.resetVatRate);
  const settings = useSettings();
  const { lockedFeatures, options } = calculator;
  return (
    <>
      <StorageProblemNotice recordKey="settings" />
      <StorageProblemNotice recordKey="drafts" />
      {lockedFeatures.length > 0 && (
        <LockedDraftNotice
          lockedFeatures={lockedFeatures}
          onRemoveOptions={calculator.removeProOptions}
        />
      )}
      {options.vatRate !== settings.vatRate && (
        <Notice
          message={t('common.ownVatRate', { percent: formatVatRate(options.vatRate) })}
          actions={[
            {
              label: t('common.useSettingsVatRate', { percent: formatVatRate(settings.vatRate) }),
              onPress: () => resetVatRate(calculator.kind),
            },
          ]}
        />
      )}
    </>
  );
}
