import type { TFunction } from 'i18next';
import type { Calculation } from '../fees/calculation';
import { formatCompactCents } from '../money/formatting';
import { formatDate } from '../sharing/reportLabels';
import { findDisputeValueCents } from './disputeValue';

function getKindName(calculation: Calculation, t: TFunction): string {
  const kind = calculation.kind === 'criminal' ? calculation.input.procedureType : calculation.kind;
  return t(`saved.kind.${kind}`);
}

/** `Zivil · 12.500 €` or `Strafsache`. Only the two short kind names leave room for the value. */
export function describeCalculation(calculation: Calculation, t: TFunction): string {
  const kindName = getKindName(calculation, t);
  return calculation.kind === 'simple' || calculation.kind === 'civil'
    ? `${kindName} · ${formatCompactCents(calculation.input.disputeValueCents)}`
    : kindName;
}

/** `Zivil 12.500 €`, or `Strafsache 11.01.2027` for a calculation without a value in dispute. */
export function suggestTitle(calculation: Calculation, now: Date, t: TFunction): string {
  const valueCents = findDisputeValueCents(calculation);
  const detail = valueCents === null ? formatDate(now) : formatCompactCents(valueCents);
  return `${getKindName(calculation, t)} ${detail}`;
}
