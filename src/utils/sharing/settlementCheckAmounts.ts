import type { TFunction } from 'i18next';
import type { SettlementComparison } from '../fees/settlementCheck/settlementComparison';

type LabelledAmount = { label: string; amountCents: number; isTotal?: boolean };

export type AmountSection = { title: string; amounts: LabelledAmount[] };

function describeBurdens(comparison: SettlementComparison, t: TFunction): AmountSection {
  return {
    title: t('settlementCheck.burdens.title'),
    amounts: [
      { label: t('settlementCheck.burdens.lost'), amountCents: comparison.lostBurdenCents },
      { label: t('settlementCheck.burdens.won'), amountCents: comparison.wonBurdenCents },
      { label: t('settlementCheck.expectedJudgment'), amountCents: comparison.judgmentCostCents },
      { label: t('settlementCheck.burdens.settled'), amountCents: comparison.settledBurdenCents },
      {
        label: t(`settlementCheck.burdens.difference.${comparison.costVerdict}`),
        amountCents: comparison.costDifferenceCents,
        isTotal: true,
      },
    ],
  };
}

/** Null without an offer. */
function describeNetResults(comparison: SettlementComparison, t: TFunction): AmountSection | null {
  const { signedOfferCents, settlementNetCents, netVerdict, netDifferenceCents } = comparison;
  if (
    signedOfferCents === null ||
    settlementNetCents === null ||
    netVerdict === null ||
    netDifferenceCents === null
  ) {
    return null;
  }
  return {
    title: t('settlementCheck.net.title'),
    amounts: [
      {
        label: t('settlementCheck.net.expectedPayment'),
        amountCents: comparison.expectedClaimCents,
      },
      { label: t('settlementCheck.net.expectedCosts'), amountCents: -comparison.judgmentCostCents },
      {
        label: t('settlementCheck.net.judgmentResult'),
        amountCents: comparison.judgmentNetCents,
        isTotal: true,
      },
      { label: t('settlementCheck.net.settlementPayment'), amountCents: signedOfferCents },
      {
        label: t('settlementCheck.net.settlementCosts'),
        amountCents: -comparison.settlementCostCents,
      },
      {
        label: t('settlementCheck.net.settlementResult'),
        amountCents: settlementNetCents,
        isTotal: true,
      },
      {
        label: t(`settlementCheck.net.difference.${netVerdict}`),
        amountCents: netDifferenceCents,
        isTotal: true,
      },
    ],
  };
}

/** How the verdict comes about: the client's costs in each scenario and, with an offer, the net results. */
export function listAmountSections(
  comparison: SettlementComparison,
  t: TFunction,
): AmountSection[] {
  const burdens = describeBurdens(comparison, t);
  const netResults = describeNetResults(comparison, t);
  return netResults ? [burdens, netResults] : [burdens];
}
