import type { LawVersion } from '../../law/lawVersions';
import { getScheduleAmount } from '../../law/schedules';
import { type AmountRange, createAmountRange } from '../amountRange';
import {
  getDetentionCode,
  getStageCodes,
  NON_TRIAL_HEARING_CODE,
  type Procedure,
  PROCEDURE_CODES,
  type StageLevel,
} from './feeCodes';

/** VV 4102 arises once for every three hearings begun. */
const HEARINGS_PER_NON_TRIAL_FEE = 3;

type StageStructure = {
  level: StageLevel;
  lawVersion: LawVersion;
  hearingDayCount: number;
  nonTrialHearingCount: number;
  isDetained: boolean;
};

/** The input fields that decide which range fees arise. Chosen amounts are no part of them. */
type CriminalStructure = Procedure & {
  hasBasicFee: boolean;
  stages: readonly StageStructure[];
};

export const RANGE_FEE_TYPES = [
  'basicFee',
  'defenceProceedingsFee',
  'trialDayFee',
  'nonTrialHearingFee',
] as const;

export type RangeFee = AmountRange & {
  stage: StageLevel;
  code: string;
  lineType: (typeof RANGE_FEE_TYPES)[number];
  /** How often the fee arises in its stage. */
  quantity: number;
  /** Index of the fee's first day in `hearingDayFeesCents`; null unless it is paid per day. */
  firstDayIndex: number | null;
};

type FeeOccurrence = Pick<RangeFee, 'code' | 'lineType' | 'quantity' | 'firstDayIndex'>;

export function getFeeRange(code: string, lawVersion: LawVersion): AmountRange {
  const { minimumCents, maximumCents } = getScheduleAmount('VV', code, lawVersion, 'range');
  return createAmountRange(minimumCents, maximumCents);
}

/**
 * Terminsgebühren. A regulatory matter pays every day under the stage's hearing code
 * (Vorbem. 5.1.2 Abs. 2, 5.1.3 Abs. 1 VV RVG); an investigation has no trial days.
 */
function listHearingOccurrences(procedure: Procedure, stage: StageStructure): FeeOccurrence[] {
  const { level, hearingDayCount, nonTrialHearingCount } = stage;
  const code = getStageCodes(procedure, stage).hearingDay;
  const nonTrialOccurrence: FeeOccurrence = {
    code: NON_TRIAL_HEARING_CODE,
    lineType: 'nonTrialHearingFee',
    quantity: Math.ceil(nonTrialHearingCount / HEARINGS_PER_NON_TRIAL_FEE),
    firstDayIndex: null,
  };
  if (code === null) {
    return [nonTrialOccurrence];
  }
  const dayOccurrence: FeeOccurrence = {
    code,
    lineType: level === 'preliminary' ? 'nonTrialHearingFee' : 'trialDayFee',
    quantity: hearingDayCount,
    firstDayIndex: 0,
  };
  if (procedure.procedureType === 'criminal') {
    return [nonTrialOccurrence, dayOccurrence];
  }
  return [
    dayOccurrence,
    {
      code,
      lineType: 'nonTrialHearingFee',
      quantity: nonTrialHearingCount,
      firstDayIndex: hearingDayCount,
    },
  ];
}

/** The range fees of one stage, in invoice order. The basic fee arises in the first stage only. */
export function listStageRangeFees(
  structure: CriminalStructure,
  stage: StageStructure,
  stageIndex: number,
): RangeFee[] {
  const hasSurcharge = structure.procedureType === 'criminal' && stage.isDetained;
  const occurrences: FeeOccurrence[] = [
    {
      code: PROCEDURE_CODES[structure.procedureType].basic,
      lineType: 'basicFee',
      quantity: structure.hasBasicFee && stageIndex === 0 ? 1 : 0,
      firstDayIndex: null,
    },
    {
      code: getStageCodes(structure, stage).proceedings,
      lineType: 'defenceProceedingsFee',
      quantity: 1,
      firstDayIndex: null,
    },
    ...listHearingOccurrences(structure, stage),
  ];
  return occurrences
    .filter(occurrence => occurrence.quantity > 0)
    .map(occurrence => {
      const code = hasSurcharge ? getDetentionCode(occurrence.code) : occurrence.code;
      return { ...occurrence, code, stage: stage.level, ...getFeeRange(code, stage.lawVersion) };
    });
}

/** Every fee that private counsel can adjust, whatever amounts have been chosen so far. */
export function listRangeFees(structure: CriminalStructure): RangeFee[] {
  return structure.stages.flatMap((stage, index) => listStageRangeFees(structure, stage, index));
}
