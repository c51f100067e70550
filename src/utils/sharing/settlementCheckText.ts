import type { TFunction } from 'i18next';
import type { CalculationOf } from '../fees/calculation';
import { compareSettlement } from '../fees/settlementCheck/compareSettlement';
import { formatAmountLine, formatHeading, type Paragraph } from './reportText';
import { type AmountSection, listAmountSections } from './settlementCheckAmounts';
import { type Entry, listCaseEntries, listCheckEntries } from './settlementCheckEntries';
import {
  describeBreakEvenOffer,
  describeBreakEvenProbability,
  describeContraryCosts,
  describeVerdict,
} from './settlementCheckVerdict';

function formatEntries(title: string, entries: Entry[]): Paragraph {
  return [formatHeading(title), ...entries.map(({ label, value }) => `${label}: ${value}`)];
}

function formatAmountSection({ title, amounts }: AmountSection): Paragraph {
  return [
    formatHeading(title),
    ...amounts.map(({ label, amountCents, isTotal }) =>
      formatAmountLine(isTotal ? label : `- ${label}`, amountCents),
    ),
  ];
}

export function formatSettlementCheck(
  calculation: CalculationOf<'settlementCheck'>,
  t: TFunction,
): Paragraph[] {
  const { input } = calculation;
  const { clientRole } = input.civil;
  const comparison = compareSettlement(input, calculation);
  const caption = t(`settlementCheck.caption.${comparison.chart.basis}.${clientRole}`);
  const contraryCosts = describeContraryCosts(comparison, t);
  return [
    [
      `${caption}: ${describeVerdict(comparison, t)}`,
      describeBreakEvenOffer(comparison, clientRole, t),
      describeBreakEvenProbability(comparison, t),
      ...(contraryCosts === null ? [] : [contraryCosts]),
    ],
    formatEntries(t('settlementCheck.entries'), listCheckEntries(input, t)),
    ...listAmountSections(comparison, t).map(formatAmountSection),
    formatEntries(t('settlementCheck.case.title'), listCaseEntries(input.civil, t)),
    [t('settlementCheck.exclusions')],
  ];
}
