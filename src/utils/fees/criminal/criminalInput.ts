import * as v from 'valibot';
import type { LawVersion } from '../../law/lawVersions';
import { calculationEntries } from '../calculationEntries';
import { checkFields } from '../fieldIssues';
import {
  amountCentsSchema,
  flagSchema,
  hasAtMostDecimals,
  hearingCountSchema,
  lawVersionSchema,
  MAXIMUM_REPETITION_COUNT,
} from '../inputSchemas';
import { travelInputSchema } from '../invoice/travelInput';
import { findCriminalIssues } from './criminalIssues';
import { CRIMINAL_COURTS, PROCEDURE_TYPES, STAGE_LEVELS } from './feeCodes';
import { fileInspectionSchema } from './fileInspection';
import { RANGE_FEE_TYPES } from './rangeFees';

/** Every range ends below twice its midpoint. */
export const MAXIMUM_MIDPOINT_PERCENT = 200;

const midpointPercentSchema = v.pipe(
  v.number(),
  v.minValue(0, 'negative'),
  v.maxValue(MAXIMUM_MIDPOINT_PERCENT, 'midpointPercentAboveMaximum'),
  v.check(percent => hasAtMostDecimals(percent, 2), 'tooManyDecimals'),
);

const hearingCountOrZeroSchema = v.optional(hearingCountSchema, 0);

const stageSchema = v.strictObject({
  level: v.picklist(STAGE_LEVELS),
  lawVersion: v.optional(lawVersionSchema),
  hearingDayCount: hearingCountOrZeroSchema,
  /** Amounts for this stage alone, by kind of fee. They take precedence over `feeOverridesCents`. */
  chosenFeesCents: v.optional(v.record(v.picklist(RANGE_FEE_TYPES), amountCentsSchema)),
  /** A day with null, or past the end of the list, has the amount of its fee. */
  hearingDayFeesCents: v.optional(
    v.pipe(
      v.array(v.nullable(amountCentsSchema)),
      // A regulatory stage pays both of its counts per day.
      v.maxLength(2 * MAXIMUM_REPETITION_COUNT, 'moreDayFeesThanDays'),
    ),
  ),
  over5HoursDayCount: hearingCountOrZeroSchema,
  over8HoursDayCount: hearingCountOrZeroSchema,
  nonTrialHearingCount: hearingCountOrZeroSchema,
  isDetained: flagSchema,
  hasDisposalFee: flagSchema,
  hasConfiscationFee: flagSchema,
  travel: v.optional(travelInputSchema),
});

const unresolvedCalculationSchema = v.strictObject({
  kind: v.literal('criminal'),
  ...calculationEntries,
  input: v.strictObject({
    procedureType: v.picklist(PROCEDURE_TYPES),
    court: v.optional(v.picklist(CRIMINAL_COURTS)),
    fineCents: v.optional(amountCentsSchema),
    isAppointed: flagSchema,
    hasBasicFee: v.optional(v.boolean(), true),
    stages: v.pipe(v.array(stageSchema), v.minLength(1, 'defenceStageRequired')),
    confiscationValueCents: v.optional(amountCentsSchema, 0),
    fileInspection: v.optional(fileInspectionSchema),
    /** Applies to every range fee that has no chosen amount. */
    midpointPercent: v.optional(midpointPercentSchema),
    feeOverridesCents: v.optional(
      v.record(v.pipe(v.string(), v.regex(/^[45]\d{3}$/, 'notDefenceFeeCode')), amountCentsSchema),
    ),
  }),
});

type UnresolvedCalculation = v.InferOutput<typeof unresolvedCalculationSchema>;

export type StageInput = v.InferOutput<typeof stageSchema> & { lawVersion: LawVersion };
export type CriminalInput = Omit<UnresolvedCalculation['input'], 'stages'> & {
  stages: StageInput[];
};
type CriminalCalculation = Omit<UnresolvedCalculation, 'input'> & { input: CriminalInput };

function resolveLawVersions(calculation: UnresolvedCalculation): CriminalCalculation {
  const stages = calculation.input.stages.map(stage => ({
    ...stage,
    lawVersion: stage.lawVersion ?? calculation.lawVersion,
  }));
  return { ...calculation, input: { ...calculation.input, stages } };
}

export const criminalCalculationSchema = v.pipe(
  unresolvedCalculationSchema,
  v.transform(resolveLawVersions),
  checkFields<CriminalCalculation>(calculation => findCriminalIssues(calculation.input)),
);
