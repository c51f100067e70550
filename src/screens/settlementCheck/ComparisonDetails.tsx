import { type ReactElement, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { HelpButton } from '../../components/HelpButton';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { SPACING } from '../../context/theme/tokens';
import type { SettlementComparison } from '../../utils/fees/settlementCheck/settlementComparison';
import {
  describeBreakEvenProbability,
  describeContraryCosts,
} from '../../utils/sharing/settlementCheckVerdict';
import { AmountCards } from './AmountCards';
import { OutcomeChart } from './OutcomeChart';

type Props = { comparison: SettlementComparison; winProbabilityPercent: number };

/** The chart and the amounts behind the verdict. */
export function ComparisonDetails({ comparison, winProbabilityPercent }: Props): ReactElement {
  const { t } = useTranslation();
  const chartTitle = t(`settlementCheck.chart.title.${comparison.chart.basis}`);
  const contraryCosts = describeContraryCosts(comparison, t);
  // The amounts lie below the chart, so they yield to the verdict and the chart during a drag.
  const deferredComparison = useDeferredValue(comparison);
  return (
    <>
      <Card>
        <View style={styles.chart}>
          <CardHeader
            title={chartTitle}
            action={<HelpButton helpId="breakEven" subject={chartTitle} />}
          />
          <OutcomeChart comparison={comparison} winProbabilityPercent={winProbabilityPercent} />
          <Text variant="caption" color="textMuted" style={styles.breakEven}>
            {describeBreakEvenProbability(comparison, t)}
          </Text>
        </View>
      </Card>
      {contraryCosts !== null && <Notice message={contraryCosts} />}
      <AmountCards comparison={deferredComparison} />
    </>
  );
}

const styles = StyleSheet.create({
  chart: { paddingBottom: SPACING.large },
  breakEven: { marginTop: SPACING.small },
});
