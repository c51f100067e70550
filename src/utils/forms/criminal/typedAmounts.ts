import { scaleMidpointCents } from '../../fees/amountRange';
import { MAXIMUM_MIDPOINT_PERCENT } from '../../fees/criminal/criminalInput';
import type { RangeFee } from '../../fees/criminal/rangeFees';
import { findFieldValue } from '../fieldText';
import type { FieldError, FieldErrors } from '../formResult';
import type { CriminalForm } from './criminalForm';

export type TypedAmounts = CriminalForm['amounts'];
export type DayError = { dayNumber: number; error: FieldError };

/**
 * The key of a fee, or of its day `dayNumber` (from 1), in `amounts` and in the form's errors. It
 * contains no VV code, so an amount survives a change of court, detention or law version. The basic
 * fee moves to the earliest stage, so its key contains no stage either.
 */
export function getAmountKey({ stage, lineType }: RangeFee, dayNumber?: number): string {
  const feeKey = lineType === 'basicFee' ? lineType : `${stage}.${lineType}`;
  return dayNumber === undefined ? feeKey : `${feeKey}.${dayNumber}`;
}

/** The days of `fee` that have an amount of their own, in ascending order. */
export function listTypedDayNumbers(amounts: TypedAmounts, fee: RangeFee): number[] {
  if (fee.firstDayIndex === null) {
    return [];
  }
  const prefix = `${getAmountKey(fee)}.`;
  return Object.keys(amounts)
    .filter(key => key.startsWith(prefix))
    .map(key => Number(key.slice(prefix.length)))
    .filter(dayNumber => dayNumber <= fee.quantity)
    .sort((left, right) => left - right);
}

/** The keys of the typed amounts that apply to `fees`. */
export function listTypedKeys(amounts: TypedAmounts, fees: RangeFee[]): string[] {
  return fees.flatMap(fee => [
    ...(getAmountKey(fee) in amounts ? [getAmountKey(fee)] : []),
    ...listTypedDayNumbers(amounts, fee).map(dayNumber => getAmountKey(fee, dayNumber)),
  ]);
}

export function removeAmounts(amounts: TypedAmounts, keys: string[]): TypedAmounts {
  const remainingAmounts = { ...amounts };
  keys.forEach(key => delete remainingAmounts[key]);
  return remainingAmounts;
}

/** Empty `text` removes the amount. */
export function setAmount(amounts: TypedAmounts, key: string, text: string): TypedAmounts {
  return text === '' ? removeAmounts(amounts, [key]) : { ...amounts, [key]: text };
}

/** The percentage in the field, limited to the valid range; 100 while the text is no number. */
export function getMidpointPercent(text: string): number {
  return Math.min(findFieldValue('decimal', text) ?? 100, MAXIMUM_MIDPOINT_PERCENT);
}

/** What `fee`, or its day `dayNumber`, amounts to while its own field is empty. */
export function getDefaultCents(form: CriminalForm, fee: RangeFee, dayNumber?: number): number {
  const feeCents =
    dayNumber === undefined
      ? null
      : findFieldValue('amount', form.amounts[getAmountKey(fee)] ?? '');
  return feeCents ?? scaleMidpointCents(fee, getMidpointPercent(form.midpointPercent));
}

/** A slider runs in euros, because screen readers announce its raw value. */
export function getSliderRange(
  { minimumCents, maximumCents }: RangeFee,
  text: string,
  defaultCents: number,
): Record<'value' | 'minimum' | 'maximum', number> {
  const cents = findFieldValue('amount', text) ?? defaultCents;
  return {
    value: Math.min(Math.max(cents, minimumCents), maximumCents) / 100,
    minimum: minimumCents / 100,
    maximum: maximumCents / 100,
  };
}

/** The days of `fee` whose amount is invalid, in ascending order. */
export function listDayErrors(
  amounts: TypedAmounts,
  errors: FieldErrors,
  fee: RangeFee,
): DayError[] {
  return listTypedDayNumbers(amounts, fee).flatMap(dayNumber => {
    const error = errors[getAmountKey(fee, dayNumber)];
    return error ? [{ dayNumber, error }] : [];
  });
}
