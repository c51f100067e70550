import type { TFunction } from 'i18next';
import { type CalculationOf, calculateReport } from '../fees/calculation';
import { formatReport, type Paragraph } from './reportText';

export function formatCivilCalculation(
  calculation: CalculationOf<'civil'>,
  t: TFunction,
): Paragraph[] {
  return formatReport(calculateReport(calculation), t);
}
