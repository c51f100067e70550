import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import type { TFunction } from 'i18next';
import type { Calculation } from '../fees/calculation';
import { listLawVersions } from '../fees/listLawVersions';
import { LAW_VERSIONS, type LawVersion } from '../law/lawVersions';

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
