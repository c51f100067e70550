import type { TFunction } from 'i18next';
import { type Calculation, type CalculationOf, calculateReport } from '../fees/calculation';
import { formatCivilCalculation } from './civilText';
import { formatCriminalCalculation } from './criminalText';
import { formatCustomInvoice } from './customInvoiceText';
import { describeAppliedLaws } from './lawLabels';
import { formatAmountLine, formatReport, type Paragraph } from './reportText';
import { formatSettlementCheck } from './settlementCheckText';

function formatSimpleCalculation(calculation: CalculationOf<'simple'>, t: TFunction): Paragraph[] {
  return [
    [formatAmountLine(t('common.subjectValue'), calculation.input.disputeValueCents)],
    ...formatReport(calculateReport(calculation), calculation.kind, t),
  ];
}

function formatBody(calculation: Calculation, t: TFunction): Paragraph[] {
  switch (calculation.kind) {
    case 'simple':
      return formatSimpleCalculation(calculation, t);
    case 'civil':
      return formatCivilCalculation(calculation, t);
    case 'criminal':
      return formatCriminalCalculation(calculation, t);
    case 'settlementCheck':
      return formatSettlementCheck(calculation, t);
    case 'customInvoice':
      return formatCustomInvoice(calculation, t);
  }
}

/** A calculation as plain text for an e-mail. `title` is the user's text and is passed on as typed. */
export function formatCalculationText(
  calculation: Calculation,
  t: TFunction,
  title?: string,
): { subject: string; text: string } {
  const documentName = t(`report.document.${calculation.kind}`);
  const paragraphs = [
    [...(title === undefined ? [] : [title]), documentName, describeAppliedLaws(calculation, t)],
    ...formatBody(calculation, t),
  ];
  const text = paragraphs
    .filter(paragraph => paragraph.length > 0)
    .map(paragraph => paragraph.join('\n'))
    .join('\n\n');
  // A subject is a single line.
  return { subject: (title ?? documentName).replace(/[\r\n]+/g, ' '), text };
}
