import type { TFunction } from 'i18next';
import type { CivilInput } from '../fees/civil/civilInput';
import type {
  SettlementChart,
  SettlementComparison,
} from '../fees/settlementCheck/settlementComparison';
import { formatCents, formatPercent } from '../money/formatting';

export function describeVerdict(comparison: SettlementComparison, t: TFunction): string {
  const verdict = comparison.netVerdict ?? comparison.costVerdict;
  return t(`settlementCheck.verdict.${comparison.chart.basis}.${verdict}`);
}

export function describeBreakEvenOffer(
  { breakEvenOfferCents }: SettlementComparison,
  clientRole: CivilInput['clientRole'],
  t: TFunction,
): string {
  return breakEvenOfferCents < 0
    ? t(`settlementCheck.negativeBreakEvenOffer.${clientRole}`)
    : t(`settlementCheck.breakEvenOffer.${clientRole}`, {
        amount: formatCents(breakEvenOfferCents),
      });
}

export function describeBreakEvenProbability(
  { breakEvenProbability: breakEven, chart }: SettlementComparison,
  t: TFunction,
): string {
  if (breakEven.status !== 'withinRange') {
    return t(`settlementCheck.breakEvenProbability.${chart.basis}.${breakEven.status}`);
  }
  // No probability lies above 100 %, so that break-even point is described from below.
  const wording = breakEven.percent === 100 ? 'settlementBelow' : 'judgmentAbove';
  return t(`settlementCheck.breakEvenProbability.${chart.basis}.${wording}`, {
    percent: formatPercent(breakEven.percent),
  });
}

/** Null unless the costs favour one option and the net result the other. */
export function describeContraryCosts(
  { costVerdict, netVerdict, costDifferenceCents }: SettlementComparison,
  t: TFunction,
): string | null {
  if (netVerdict === null || netVerdict === 'tie') {
    return null;
  }
  return costVerdict === 'tie' || costVerdict === netVerdict
    ? null
    : t(`settlementCheck.contraryCosts.${costVerdict}`, {
        amount: formatCents(costDifferenceCents),
      });
}

/** The text equivalent of the chart. */
export function describeChart(
  chart: SettlementChart,
  winProbabilityPercent: number,
  t: TFunction,
): string {
  return t('settlementCheck.chart.description', {
    lost: formatCents(chart.lostCents),
    won: formatCents(chart.wonCents),
    judgment: formatCents(chart.judgmentCents),
    settlement: formatCents(chart.settlementCents),
    percent: formatPercent(winProbabilityPercent),
  });
}
