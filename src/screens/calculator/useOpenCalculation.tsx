import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useAppStores } from '../../context/storeHooks';
import type { Calculation, CalculationKind } from '../../utils/fees/calculation';
import type { Draft } from '../../utils/storage/drafts';

const TAB_BY_KIND = { simple: 'Simple', civil: 'Civil', criminal: 'Criminal' } as const;
const SCREEN_BY_KIND = {
  settlementCheck: 'SettlementCheck',
  customInvoice: 'CustomInvoice',
} as const;

type OpenRequest = { calculation: Calculation; origin: Draft<unknown>['origin'] };

type CalculationOpener = {
  /** Loads a calculation into its calculator and goes there; asks first if that discards entries. */
  openCalculation(request: OpenRequest): void;
  /** The question, which the caller renders. */
  confirmation: ReactElement | null;
};

export function useOpenCalculation(): CalculationOpener {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { drafts } = useAppStores();
  const [pendingRequest, setPendingRequest] = useState<OpenRequest | null>(null);

  function navigateToCalculator(kind: CalculationKind): void {
    if (kind === 'settlementCheck' || kind === 'customInvoice') {
      navigation.navigate(SCREEN_BY_KIND[kind], undefined, { pop: true });
    } else {
      navigation.navigate('Tabs', { screen: TAB_BY_KIND[kind] }, { pop: true });
    }
  }

  function replaceDraft({ calculation, origin }: OpenRequest): void {
    drafts.getState().loadCalculation(calculation.kind, calculation, origin);
    navigateToCalculator(calculation.kind);
  }

  function openCalculation(request: OpenRequest): void {
    if (drafts.getState().drafts[request.calculation.kind].hasUnsavedChanges) {
      setPendingRequest(request);
    } else {
      replaceDraft(request);
    }
  }

  const confirmation = pendingRequest && (
    <ConfirmSheet
      title={t('common.replaceDraftTitle')}
      message={t('common.replaceDraftMessage', {
        calculator: t(`common.calculator.${pendingRequest.calculation.kind}`),
      })}
      confirmLabel={t('common.replaceDraft')}
      onConfirm={() => replaceDraft(pendingRequest)}
      onClose={() => setPendingRequest(null)}
    />
  );
  return { openCalculation, confirmation };
}
