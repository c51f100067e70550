import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { TotalBar } from '../../components/TotalBar';
import { useAppStores } from '../../context/storeHooks';
import type { Calculator } from '../../context/useCalculator';
import type { RootStackParams } from '../navigation/routes';

type Props<Kind extends RootStackParams['Breakdown']['kind']> = {
  calculator: Calculator<Kind>;
  caption: string;
  totalCents: number | null;
  /** Leads to the field that needs attention. Without it, the button is disabled until there is a result. */
  onShowProblem?: () => void;
};

/** The live total with the button to the Breakdown. */
export function CalculatorTotalBar<Kind extends RootStackParams['Breakdown']['kind']>({
  calculator,
  caption,
  totalCents,
  onShowProblem,
}: Props<Kind>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { messages } = useAppStores();
  const { problem, kind } = calculator;

  useFocusEffect(
    useCallback(() => {
      messages.setState({ isTotalBarVisible: true });
      return () => messages.setState({ isTotalBarVisible: false });
    }, [messages]),
  );

  return (
    <TotalBar
      caption={problem ? t(`common.problem.${problem}`) : caption}
      totalCents={totalCents}
      action={{
        label: t('report.open'),
        isDisabled: problem !== null && !onShowProblem,
        onPress: () => (problem ? onShowProblem?.() : navigation.navigate('Breakdown', { kind })),
      }}
    />
  );
}
