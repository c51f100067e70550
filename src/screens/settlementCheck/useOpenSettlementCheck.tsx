import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useAppStores } from '../../context/storeHooks';
import type { CalculationOf } from '../../utils/fees/calculation';
import type { CivilCalculation } from '../../utils/fees/civil/civilInput';
import { createSettlementCheck } from '../../utils/forms/settlementCheck/createSettlementCheck';
import { formatCompactCents } from '../../utils/money/formatting';
import type { Drafts } from '../../utils/storage/drafts';
import { useOpenCalculation } from '../calculator/useOpenCalculation';
import { useProGate } from '../paywall/useProGate';

type SettlementCheckOpener = {
  /** Opens the draft, after the Paywall if needed. If `civil` has an instance, it first offers to fill the check from it. */
  openSettlementCheck(civil: CivilCalculation | null): void;
  /** The open question, which the caller renders. */
  sheet: ReactElement | null;
};

export function useOpenSettlementCheck(): SettlementCheckOpener {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const gate = useProGate();
  const { drafts } = useAppStores();
  const { openCalculation, confirmation } = useOpenCalculation();
  const [offeredCheck, setOfferedCheck] = useState<CalculationOf<'settlementCheck'> | null>(null);
  const [isConfirmingBlank, setIsConfirmingBlank] = useState(false);

  /** Read without a subscription, so that the caller does not render while a slider is dragged. */
  function getDraft(): Drafts['settlementCheck'] {
    return drafts.getState().drafts.settlementCheck;
  }

  function openDraft(): void {
    navigation.navigate('SettlementCheck');
  }

  function openBlank(): void {
    drafts.getState().resetDraft('settlementCheck');
    openDraft();
  }

  function openSettlementCheck(civil: CivilCalculation | null): void {
    const check = civil && createSettlementCheck(civil);
    gate.requirePro('settlementCheck', check ? () => setOfferedCheck(check) : openDraft);
  }

  function listActions(check: CalculationOf<'settlementCheck'>): SheetAction[] {
    const { form, origin, hasUnsavedChanges } = getDraft();
    const continueAction: SheetAction = {
      icon: 'history',
      label: t('settlementCheck.open.continueDraft'),
      description: origin?.title,
      onPress: openDraft,
    };
    return [
      {
        icon: 'scale-balance',
        label: t('settlementCheck.open.fromCase'),
        description: t('settlementCheck.open.fromCaseDescription', {
          value: formatCompactCents(check.input.civil.disputeValueCents),
        }),
        onPress: () => openCalculation({ calculation: check, origin: null }),
      },
      ...(hasUnsavedChanges || form.civil.disputeValue !== '' ? [continueAction] : []),
      {
        icon: 'plus',
        label: t('settlementCheck.open.blank'),
        description: t('settlementCheck.open.blankDescription'),
        onPress: hasUnsavedChanges ? () => setIsConfirmingBlank(true) : openBlank,
      },
    ];
  }

  const sheet = (
    <>
      {offeredCheck && (
        <ActionSheet
          title={t('pro.feature.settlementCheck')}
          actions={listActions(offeredCheck)}
          onClose={() => setOfferedCheck(null)}
        />
      )}
      {isConfirmingBlank && (
        <ConfirmSheet
          title={t('common.replaceDraftTitle')}
          message={t('common.replaceDraftMessage', {
            calculator: t('common.calculator.settlementCheck'),
          })}
          confirmLabel={t('common.replaceDraft')}
          onConfirm={openBlank}
          onClose={() => setIsConfirmingBlank(false)}
        />
      )}
      {confirmation}
    </>
  );
  return { openSettlementCheck, sheet };
}
