import type { TFunction } from 'i18next';
import type { CalculationKind } from '../fees/calculation';
import type { InstanceInput } from '../fees/civil/civilInput';
import type { Stage } from '../fees/invoice/costReport';
import type { Invoice } from '../fees/invoice/invoice';

export const PARTY_ORDER = ['own', 'opponent', 'court'] as const;

export function getStageName(stage: Pick<Stage, 'type' | 'isRemitted'>, t: TFunction): string {
  const name = t(`report.stage.${stage.type}`);
  return stage.isRemitted ? t('report.rerunStage', { stage: name }) : name;
}

export function getInstanceName(
  { level, isRemitted }: Pick<InstanceInput, 'level' | 'isRemitted'>,
  t: TFunction,
): string {
  return getStageName({ type: level, isRemitted }, t);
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
