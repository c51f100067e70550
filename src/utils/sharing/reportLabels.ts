import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import type { TFunction } from 'i18next';
import type { Calculation, CalculationKind } from '../fees/calculation';
import type { Stage } from '../fees/invoice/costReport';
import type { Invoice } from '../fees/invoice/invoice';
import { listLawVersions } from '../fees/listLawVersions';
import { LAW_VERSIONS, type LawVersion } from '../law/lawVersions';

export const PARTY_ORDER = ['own', 'opponent', 'court'] as const;

/** `01.06.2025`, in both languages. */
export function formatDate(date: Date): string {
  return lightFormat(date, 'dd.MM.yyyy');
}

/** `Ab 06/2025`. */
export function getLawVersionLabel(lawVersion: LawVersion, t: TFunction): string {
  return t('law.label', { month: lightFormat(parseISO(lawVersion), 'MM/yyyy') });
}

/** `Gebührenrecht ab 01.06.2025`. */
export function describeLawVersion(lawVersion: LawVersion, t: TFunction): string {
  return t('law.applied', { date: formatDate(parseISO(lawVersion)) });
}

/** The period of instruction or filing that a law version covers. */
export function describeLawPeriod(lawVersion: LawVersion, t: TFunction): string {
  const from = formatDate(parseISO(lawVersion));
  const nextVersion = LAW_VERSIONS[LAW_VERSIONS.indexOf(lawVersion) + 1];
  return nextVersion
    ? t('law.period', { from, until: formatDate(subDays(parseISO(nextVersion), 1)) })
    : t('law.openPeriod', { from });
}

export function describeAppliedLaws(calculation: Calculation, t: TFunction): string {
  return listLawVersions(calculation)
    .map(lawVersion => describeLawVersion(lawVersion, t))
    .join(', ');
}

export function getStageName(stage: Pick<Stage, 'type' | 'isRemitted'>, t: TFunction): string {
  const name = t(`report.stage.${stage.type}`);
  return stage.isRemitted ? t('report.rerunStage', { stage: name }) : name;
}

/** `1. Instanz · Urteil`. */
export function getStageTitle(stage: Stage, t: TFunction): string {
  const name = getStageName(stage, t);
  return stage.ending ? `${name} · ${t(`report.ending.${stage.ending}`)}` : name;
}

function getIssuerName({ party, role }: Invoice, kind: CalculationKind, t: TFunction): string {
  if (kind === 'criminal') {
    return t('report.defenceCounsel');
  }
  return role === 'substitute' ? t('report.substitute') : t(`report.party.${party}`);
}

export function getInvoiceTitle(invoice: Invoice, kind: CalculationKind, t: TFunction): string {
  const name = getIssuerName(invoice, kind, t);
  return invoice.payer === 'treasury' ? t('report.paidByTreasury', { name }) : name;
}

/** A defence total excludes court costs, so it is labelled as counsel's fees. */
export function getTotalLabel(kind: CalculationKind, t: TFunction): string {
  return t(kind === 'criminal' ? 'criminal.total' : 'report.total');
}
