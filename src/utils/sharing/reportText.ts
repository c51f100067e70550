import type { TFunction } from 'i18next';
import type { CalculationKind } from '../fees/calculation';
import type { CostLine } from '../fees/invoice/costLine';
import type { CostReport, Stage } from '../fees/invoice/costReport';
import type { Invoice } from '../fees/invoice/invoice';
import { formatCents } from '../money/formatting';
import { describeLawVersion } from './lawLabels';
import { describeLine } from './lineDescription';
import { getInvoiceTitle, getStageTitle, getTotalLabel, PARTY_ORDER } from './reportLabels';

// Mail programs use proportional fonts, so the text aligns nothing in columns.

/** Lines that belong together. Paragraphs are separated by an empty line. */
export type Paragraph = string[];

export function formatAmountLine(label: string, cents: number): string {
  return `${label}: ${formatCents(cents)}`;
}

export function formatHeading(title: string): string {
  return title.toUpperCase();
}

export function formatCostLine(line: CostLine, t: TFunction): string {
  const { reference, label, detail } = describeLine(line, t);
  const text = [reference, label, detail && `(${detail})`].filter(Boolean).join(' ');
  return formatAmountLine(`- ${text}`, line.amountCents);
}

function formatInvoice(
  invoice: Invoice,
  kind: CalculationKind,
  shouldNameLaw: boolean,
  t: TFunction,
): Paragraph[] {
  const title = getInvoiceTitle(invoice, kind, t);
  const paragraph = [
    shouldNameLaw ? `${title} (${describeLawVersion(invoice.lawVersion, t)})` : title,
    ...invoice.lines.map(line => formatCostLine(line, t)),
    formatAmountLine(t('report.subtotal'), invoice.totalCents),
  ];
  if (!invoice.legalAid) {
    return [paragraph];
  }
  const { treasuryInvoice, differenceCents } = invoice.legalAid;
  return [
    paragraph,
    [
      ...formatInvoice(treasuryInvoice, kind, false, t).flat(),
      formatAmountLine(t('report.legalAidDifference'), differenceCents),
    ],
  ];
}

function formatStage(
  stage: Stage,
  kind: CalculationKind,
  shouldNameLaw: boolean,
  t: TFunction,
): Paragraph[] {
  return [
    [formatAmountLine(formatHeading(getStageTitle(stage, t)), stage.totalCents)],
    ...stage.invoices.flatMap(invoice => formatInvoice(invoice, kind, shouldNameLaw, t)),
  ];
}

/** True if the invoices of a report apply different law versions, so that each must name its own. */
export function hasMixedLawVersions(report: CostReport): boolean {
  return (
    new Set(report.stages.flatMap(stage => stage.invoices.map(invoice => invoice.lawVersion)))
      .size > 1
  );
}

/** Every stage with its invoices, then the totals and the notes. */
export function formatReport(report: CostReport, kind: CalculationKind, t: TFunction): Paragraph[] {
  const shouldNameLaw = hasMixedLawVersions(report);
  const parties = PARTY_ORDER.filter(party => report.partyCents[party] !== 0);
  return [
    ...report.stages.flatMap(stage => formatStage(stage, kind, shouldNameLaw, t)),
    [
      formatAmountLine(formatHeading(getTotalLabel(kind, t)), report.totalCents),
      ...(parties.length > 1
        ? parties.map(party =>
            formatAmountLine(t(`report.party.${party}`), report.partyCents[party]),
          )
        : []),
      formatAmountLine(t('report.includedVat'), report.vatCents),
    ],
    report.notes.map(note => t(`report.note.${note}`)),
  ];
}
