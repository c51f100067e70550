import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ResultCard } from '../../components/ResultCard';
import { type ResultFigure, ResultFigures } from '../../components/ResultFigures';
import { Text } from '../../components/Text';
import { SPACING } from '../../context/theme/tokens';
import type { CivilInput } from '../../utils/fees/civil/civilInput';
import type { SettlementComparison } from '../../utils/fees/settlementCheck/settlementComparison';
import { formatCents, MISSING_AMOUNT } from '../../utils/money/formatting';
import {
  describeBreakEvenOffer,
  describeVerdict,
} from '../../utils/sharing/settlementCheckVerdict';

function listFigures(comparison: SettlementComparison | null, t: TFunction): ResultFigure[] {
  function describeCosts(costCents: number | undefined): string | undefined {
    return comparison?.chart.basis === 'net'
      ? t('settlementCheck.costsNote', { amount: formatCents(costCents ?? null) })
      : undefined;
  }

  return [
    {
      label: t('settlementCheck.expectedJudgment'),
      amountCents: comparison?.chart.judgmentCents ?? null,
      note: describeCosts(comparison?.judgmentCostCents),
    },
    {
      label: t('settlementCheck.settlement'),
      amountCents: comparison?.chart.settlementCents ?? null,
      note: describeCosts(comparison?.settlementCostCents),
    },
  ];
}

type Props = {
  comparison: SettlementComparison | null;
  clientRole: CivilInput['clientRole'];
  /** Stands in for the break-even offer while there is no offer or no result. */
  hint: string;
  isCompact?: boolean;
};

export function VerdictCard({ comparison, clientRole, hint, isCompact }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ResultCard
      caption={
        comparison
          ? t(`settlementCheck.caption.${comparison.chart.basis}.${clientRole}`)
          : t('report.document.settlementCheck')
      }
      headline={comparison ? describeVerdict(comparison, t) : MISSING_AMOUNT}
    >
      {!isCompact && (
        <>
          <Text variant="caption" color="onResultMuted" style={styles.subline}>
            {comparison?.chart.basis === 'net'
              ? describeBreakEvenOffer(comparison, clientRole, t)
              : hint}
          </Text>
          <ResultFigures figures={listFigures(comparison, t)} />
        </>
      )}
    </ResultCard>
  );
}

const styles = StyleSheet.create({
  subline: { marginTop: -SPACING.small },
});
