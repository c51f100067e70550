import type { TFunction } from 'i18next';
import type { CalculationOf } from '../fees/calculation';
import { itemizeCustomInvoice } from '../fees/customInvoice/calculateCustomInvoice';
import type { CustomInvoiceInput } from '../fees/customInvoice/customInvoiceInput';
import { calculateInvoiceBalance } from '../fees/customInvoice/invoiceBalance';
import { formatCents, formatNumber } from '../money/formatting';
import { formatAmountLine, formatCostLine, formatHeading, type Paragraph } from './reportText';

function formatFacts({ items, clientCount, payer }: CustomInvoiceInput, t: TFunction): Paragraph {
  const valuesCents = Array.from(new Set(items.flatMap(item => item.valueCents ?? [])));
  const valuesText = valuesCents.map(formatCents).join('; ');
  return [
    ...(valuesCents.length > 0 ? [`${t('common.subjectValue')}: ${valuesText}`] : []),
    ...(clientCount > 1 ? [`${t('customInvoice.clientCount')}: ${formatNumber(clientCount)}`] : []),
    ...(payer === 'treasury' ? [t('customInvoice.paidByTreasury')] : []),
  ];
}

/** The statement of § 10 Abs. 2 RVG: values, fees and expenses with their numbers, and advances. */
export function formatCustomInvoice(
  calculation: CalculationOf<'customInvoice'>,
  t: TFunction,
): Paragraph[] {
  const { invoice, notes } = itemizeCustomInvoice(calculation.input, calculation);
  const balance = calculateInvoiceBalance(invoice);
  const balanceLabel = formatHeading(t(`customInvoice.balance.${balance.status}`));
  const advanceTexts = balance.advanceLines.map(line => formatCostLine(line, t));
  return [
    formatFacts(calculation.input, t),
    [
      ...balance.taxableLines.map(line => formatCostLine(line, t)),
      formatAmountLine(t('customInvoice.netTotal'), balance.taxableCents),
      ...balance.vatAndVatFreeLines.map(line => formatCostLine(line, t)),
    ],
    advanceTexts.length > 0
      ? [formatAmountLine(t('customInvoice.balance.invoiced'), balance.grossCents), ...advanceTexts]
      : [],
    [formatAmountLine(balanceLabel, balance.balanceCents)],
    notes.map(note => t(`report.note.${note}`)),
  ];
}
