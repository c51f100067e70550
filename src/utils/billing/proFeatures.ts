import type { Calculation } from '../fees/calculation';
import type { CivilInput } from '../fees/civil/civilInput';
import type { LawVersion } from '../law/lawVersions';
import { listLawVersions } from '../fees/listLawVersions';

export const PRO_FEATURES = [
  'criminal',
  'settlementCheck',
  'customInvoice',
  'extraSettlementValue',
  'legalAid',
  'inputTaxDeduction',
  'substitute',
  'extensiveEvidence',
  'remittal',
  'travel',
  'paymentOrder',
  'labourCourt',
  'onlineProcedure',
  'olderLaw',
  'schedules',
] as const;

export type ProFeature = (typeof PRO_FEATURES)[number];

/** Each value is also the id of a help article. */
export const PRO_FEATURE_BY_BRANCH = {
  civil: undefined,
  labour: 'labourCourt',
  online: 'onlineProcedure',
} as const;

export const MAXIMUM_FREE_HEARING_COUNT = 3;
const OLDEST_FREE_LAW_VERSION: LawVersion = '2021-01-01';

export function isProLawVersion(lawVersion: LawVersion): boolean {
  return lawVersion < OLDEST_FREE_LAW_VERSION;
}

function getCivilUsage(input: CivilInput): Partial<Record<ProFeature, boolean>> {
  const { own, opponent, instances } = input;
  return {
    extraSettlementValue: instances.some(instance => instance.extraSettlementValueCents > 0),
    legalAid: own.hasLegalAid || opponent.hasLegalAid,
    inputTaxDeduction: own.isInputTaxDeductible || opponent.isInputTaxDeductible,
    substitute: instances.some(instance => instance.hasSubstitute),
    extensiveEvidence: instances.some(
      instance =>
        instance.hasExtensiveEvidence || instance.hearingCount > MAXIMUM_FREE_HEARING_COUNT,
    ),
    remittal: instances.some(instance => instance.isRemitted),
    travel: instances.some(instance => instance.travel !== undefined),
    paymentOrder: input.paymentOrder !== undefined,
    labourCourt: input.courtBranch === 'labour',
    onlineProcedure: input.courtBranch === 'online',
  };
}

/** The PRO features that a calculation uses. Without PRO, any of them locks it. */
export function findProFeatures(calculation: Calculation): ProFeature[] {
  const usage: Partial<Record<ProFeature, boolean>> = {
    criminal: calculation.kind === 'criminal',
    settlementCheck: calculation.kind === 'settlementCheck',
    customInvoice: calculation.kind === 'customInvoice',
    olderLaw: listLawVersions(calculation).some(isProLawVersion),
    ...(calculation.kind === 'civil' && getCivilUsage(calculation.input)),
  };
  return PRO_FEATURES.filter(feature => usage[feature]);
}
