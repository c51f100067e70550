import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AmountRow } from '../../components/AmountRow';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { HelpButton } from '../../components/HelpButton';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { SPACING } from '../../context/theme/tokens';
import type { SettlementComparison } from '../../utils/fees/settlementCheck/settlementComparison';
import { listAmountSections } from '../../utils/sharing/settlementCheckAmounts';
import {
  describeBreakEvenProbability,
  describeContraryCosts,
} from '../../utils/sharing/settlementCheckVerdict';
import { OutcomeChart } from './OutcomeChart';

/** A slider changes only some of the rows. */
const MemoizedAmountRow = memo(AmountRow);

type Props = { comparison: SettlementComparison; winProbabilityPercent: number };

/** The chart and the amounts behind the verdict. */
export function ComparisonDetails({ comparison, winProbabilityPercent }: Props): ReactElement {
  const { t } = useTranslation();
  const chartTitle = t(`settlementCheck.chart.title.${comparison.chart.basis}`);
  const contraryCosts = describeContraryCosts(comparison, t);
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
      {listAmountSections(comparison, t).map(({ title, amounts }) => (
        <Card key={title}>
          <CardHeader
            title={title}
            action={<HelpButton helpId="settlementCheck" subject={title} />}
          />
          {amounts.map(amount => (
            <MemoizedAmountRow key={amount.label} {...amount} />
          ))}
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  chart: { paddingBottom: SPACING.large },
  breakEven: { marginTop: SPACING.small },
});
