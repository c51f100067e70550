import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../../components/ActionSheet';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { MenuButton } from '../../components/MenuButton';
import type { Calculator } from '../../context/useCalculator';
import type { CalculationKind } from '../../utils/fees/calculation';
import { useShareActions } from '../report/useShareActions';

type Props<Kind extends CalculationKind> = {
  calculator: Calculator<Kind>;
  /** Listed before share, copy and start over. */
  actions?: SheetAction[];
  onReset?: () => void;
};

export function CalculatorMenu<Kind extends CalculationKind>({
  calculator,
  actions = [],
  onReset,
}: Props<Kind>): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const shareActions = useShareActions(calculator.calculation, calculator.savedTitle);

  function resetDraft(): void {
    calculator.resetDraft();
    onReset?.();
  }

  const resetAction: SheetAction = {
    icon: 'restart',
    label: t('common.startOver'),
    onPress: calculator.draft.hasUnsavedChanges ? () => setIsConfirming(true) : resetDraft,
  };
  return (
    <>
      <MenuButton
        icon="dots-vertical"
        label={t('common.moreActions')}
        actions={[...actions, ...shareActions, resetAction]}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('common.startOverTitle')}
          message={t('common.startOverMessage')}
          confirmLabel={t('common.discard')}
          onConfirm={resetDraft}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
