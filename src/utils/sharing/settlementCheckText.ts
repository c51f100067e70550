import type { TFunction } from 'i18next';
import type { CalculationOf } from '../fees/calculation';
import type { Paragraph } from './reportText';

export function formatSettlementCheck(
  _calculation: CalculationOf<'settlementCheck'>,
  _t: TFunction,
): Paragraph[] {
  return [];
}
