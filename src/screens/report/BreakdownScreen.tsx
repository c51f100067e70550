import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { MenuButton } from '../../components/MenuButton';
import { Screen } from '../../components/Screen';
import { useCalculator } from '../../context/useCalculator';
import type { ScreenProps } from '../navigation/routes';
import { LockedScreen } from '../paywall/LockedScreen';
import { SaveButton } from '../saved/SaveButton';
import { CalculationResult } from './CalculationResult';
import { useShareActions } from './useShareActions';

export function BreakdownScreen({ route, navigation }: ScreenProps<'Breakdown'>): ReactElement {
  const { t } = useTranslation();
  const calculator = useCalculator(route.params.kind);
  const { calculation, savedTitle, lockedFeatures } = calculator;
  const shareActions = useShareActions(calculation, savedTitle);

  if (lockedFeatures[0]) {
    return <LockedScreen title={t('report.title')} feature={lockedFeatures[0]} />;
  }
  if (!calculation) {
    return (
      <Screen title={t('report.title')}>
        <EmptyState
          icon="calculator-variant-outline"
          title={t('report.noResultTitle')}
          message={t('report.noResultMessage')}
        >
          <Button label={t('report.backToEntries')} onPress={() => navigation.goBack()} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      title={t('report.title')}
      actions={
        <>
          <SaveButton calculator={calculator} />
          <MenuButton
            icon="share-variant-outline"
            label={t('common.share')}
            actions={shareActions}
          />
        </>
      }
    >
      <CalculationResult calculation={calculation} isDraft />
    </Screen>
  );
}
