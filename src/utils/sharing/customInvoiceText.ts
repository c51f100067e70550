import type { TFunction } from 'i18next';
import { type CalculationOf, calculateReport } from '../fees/calculation';
import { formatReport, type Paragraph } from './reportText';

export function formatCustomInvoice(
  calculation: CalculationOf<'customInvoice'>,
  t: TFunction,
): Paragraph[] {
  return formatReport(calculateReport(calculation), t);
}
