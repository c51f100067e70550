import type { TFunction } from 'i18next';
import type { Calculation } from '../fees/calculation';
import { formatCompactCents, formatFeeRate } from '../money/formatting';
import { formatDate } from '../sharing/lawLabels';

function getKindName(calculation: Calculation, t: TFunction): string {
  const kind = calculation.kind === 'criminal' ? calculation.input.procedureType : calculation.kind;
  return t(`saved.kind.${kind}`);
}

/** `Zivil · 12.500 €` or `Strafsache`. */
export function describeCalculation(calculation: Calculation, t: TFunction): string {
  const kindName = getKindName(calculation, t);
  return calculation.kind === 'simple' || calculation.kind === 'civil'
    ? `${kindName} · ${formatCompactCents(calculation.input.disputeValueCents)}`
    : kindName;
}

export function suggestTitle(calculation: Calculation, now: Date, t: TFunction): string {
  switch (calculation.kind) {
    case 'simple':
      return t('saved.suggestedTitle.simple', {
        rate: formatFeeRate(calculation.input.feeRate),
        value: formatCompactCents(calculation.input.disputeValueCents),
      });
    case 'civil':
      return t('saved.suggestedTitle.civil', {
        value: formatCompactCents(calculation.input.disputeValueCents),
      });
    case 'settlementCheck':
      return t('saved.suggestedTitle.settlementCheck', {
        value: formatCompactCents(calculation.input.civil.disputeValueCents),
      });
    default:
      return t('saved.suggestedTitle.dated', {
        kind: getKindName(calculation, t),
        date: formatDate(now),
      });
  }
}
