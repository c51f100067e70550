import * as v from 'valibot';
import { LATEST_LAW_VERSION, type LawVersion } from '../../law/lawVersions';
import { getScheduleAmount } from '../../law/schedules';
import { calculationEntries } from '../calculationEntries';
import { checkFields } from '../fieldIssues';
import {
  amountCentsSchema,
  clientCountSchema,
  countSchema,
  flagSchema,
  hasAtMostDecimals,
  hearingCountSchema,
  lawVersionSchema,
  valueCentsSchema,
} from '../inputSchemas';
import { ENDINGS } from '../invoice/costReport';
import type { Party } from '../invoice/invoice';
import { travelInputSchema } from '../invoice/travelInput';
import { findCivilInputIssues } from './civilInputIssues';
import { INSTANCE_LEVELS, MAXIMUM_INSTANCE_COUNT } from './instanceSequence';

const DEFAULT_BUSINESS_FEE_RATE = 1.3;
const MAXIMUM_QUOTA_DENOMINATOR = 30_000_000;
const BUSINESS_FEE_RANGE = getScheduleAmount('VV', '2300', LATEST_LAW_VERSION, 'rateRange');

const sideSchema = v.optional(v.picklist(['own', 'opponent']), 'opponent');

const quotaSchema = v.pipe(
  v.strictObject({
    numerator: countSchema,
    denominator: v.pipe(
      countSchema,
      v.minValue(1, 'quotaDenominatorOutOfRange'),
      v.maxValue(MAXIMUM_QUOTA_DENOMINATOR, 'quotaDenominatorOutOfRange'),
    ),
  }),
  v.forward(
    v.check(quota => quota.numerator <= quota.denominator, 'quotaAboveOne'),
    ['numerator'],
  ),
);

/** Kostengrundentscheidung. `eachBearsOwnCosts` is "gegeneinander aufgehoben" (§ 92 Abs. 1 ZPO). */
export const costRuleSchema = v.variant('kind', [
  v.strictObject({ kind: v.literal('quota'), plaintiffQuota: quotaSchema }),
  v.strictObject({ kind: v.literal('eachBearsOwnCosts') }),
]);

const partySchema = v.strictObject({
  clientCount: v.optional(clientCountSchema, 1),
  hasLawyer: v.optional(v.boolean(), true),
  isInputTaxDeductible: flagSchema,
  hasLegalAid: flagSchema,
});

const lawVersionsSchema = v.strictObject({
  own: v.optional(lawVersionSchema),
  opponent: v.optional(lawVersionSchema),
  court: v.optional(lawVersionSchema),
});

const outOfCourtSchema = v.strictObject({
  /** The rate before the VV 1008 increase. */
  businessFeeRate: v.optional(
    v.pipe(
      v.number(),
      v.minValue(BUSINESS_FEE_RANGE.minimumRateThousandths / 1000, 'businessFeeRateOutOfRange'),
      v.maxValue(BUSINESS_FEE_RANGE.maximumRateThousandths / 1000, 'businessFeeRateOutOfRange'),
      v.check(rate => hasAtMostDecimals(rate, 3), 'tooManyRateDecimals'),
    ),
    DEFAULT_BUSINESS_FEE_RATE,
  ),
  isCredited: v.optional(v.boolean(), true),
  isSettled: flagSchema,
  disputeValueCents: v.optional(valueCentsSchema),
  lawVersion: v.optional(lawVersionSchema),
  /** The value on which the judgment awards the business fee as damages. */
  awardedValueCents: v.optional(amountCentsSchema, 0),
});

const paymentOrderSchema = v.strictObject({
  hasEnforcementOrder: flagSchema,
  disputeValueCents: v.optional(valueCentsSchema),
  lawVersions: v.optional(lawVersionsSchema),
  costRule: v.optional(costRuleSchema),
});

const instanceSchema = v.strictObject({
  level: v.picklist(INSTANCE_LEVELS),
  ending: v.picklist(ENDINGS),
  hearingCount: v.optional(hearingCountSchema, 1),
  /** Labour court, first instance: false if only a conciliation hearing (Güteverhandlung) took place. */
  isHearingContested: v.optional(v.boolean(), true),
  hasSettlementConference: flagSchema,
  hasExtensiveEvidence: flagSchema,
  disputeValueCents: v.optional(valueCentsSchema),
  lawVersions: v.optional(lawVersionsSchema),
  appellant: sideSchema,
  defaultingParty: sideSchema,
  hasContestedCostDecision: flagSchema,
  isTerminatedBeforeGrounds: flagSchema,
  /** This instance is the rerun after a remittal. */
  isRemitted: flagSchema,
  isCreditExpired: flagSchema,
  hasSubstitute: flagSchema,
  travel: v.optional(travelInputSchema),
  /** The value of the claims that the settlement disposes of, not the payment agreed. */
  settledValueCents: v.optional(valueCentsSchema),
  extraSettlementValueCents: v.optional(amountCentsSchema, 0),
  courtOutlaysCents: v.optional(amountCentsSchema, 0),
  /** Stays undefined where the default rule of the ending applies. */
  costRule: v.optional(costRuleSchema),
});

/** Validates each field on its own. `resolveCivilInput` fills the defaults that depend on others. */
export const civilFieldsSchema = v.strictObject({
  disputeValueCents: valueCentsSchema,
  clientRole: v.optional(v.picklist(['plaintiff', 'defendant']), 'plaintiff'),
  courtBranch: v.optional(v.picklist(['civil', 'labour', 'online']), 'civil'),
  own: v.optional(partySchema, {}),
  opponent: v.optional(partySchema, {}),
  outOfCourt: v.optional(outOfCourtSchema),
  paymentOrder: v.optional(paymentOrderSchema),
  instances: v.pipe(
    v.array(instanceSchema),
    v.maxLength(MAXIMUM_INSTANCE_COUNT, 'tooManyInstances'),
  ),
});

type CivilFields = v.InferOutput<typeof civilFieldsSchema>;
type LawVersions = Record<Party, LawVersion>;
type CourtStageDefaults = { disputeValueCents: number; lawVersions: LawVersions };

export type Quota = v.InferOutput<typeof quotaSchema>;
export type CostRule = v.InferOutput<typeof costRuleSchema>;
export type CourtBranch = CivilFields['courtBranch'];
export type OutOfCourtInput = Required<v.InferOutput<typeof outOfCourtSchema>>;
export type PaymentOrderInput = v.InferOutput<typeof paymentOrderSchema> & CourtStageDefaults;
export type InstanceInput = v.InferOutput<typeof instanceSchema> &
  CourtStageDefaults & { settledValueCents: number };
export type CivilInput = Omit<CivilFields, 'outOfCourt' | 'paymentOrder' | 'instances'> & {
  outOfCourt?: OutOfCourtInput;
  paymentOrder?: PaymentOrderInput;
  instances: InstanceInput[];
};

/** Gives each stage the case's value and law version unless it has its own. */
export function resolveCivilInput(fields: CivilFields, lawVersion: LawVersion): CivilInput {
  const { outOfCourt, paymentOrder, disputeValueCents } = fields;

  function resolveCourtStage(stage: {
    disputeValueCents?: number;
    lawVersions?: Partial<LawVersions>;
  }): CourtStageDefaults {
    return {
      disputeValueCents: stage.disputeValueCents ?? disputeValueCents,
      lawVersions: {
        own: stage.lawVersions?.own ?? lawVersion,
        opponent: stage.lawVersions?.opponent ?? lawVersion,
        court: stage.lawVersions?.court ?? lawVersion,
      },
    };
  }

  return {
    ...fields,
    outOfCourt: outOfCourt && {
      ...outOfCourt,
      disputeValueCents: outOfCourt.disputeValueCents ?? disputeValueCents,
      lawVersion: outOfCourt.lawVersion ?? lawVersion,
    },
    paymentOrder: paymentOrder && { ...paymentOrder, ...resolveCourtStage(paymentOrder) },
    instances: fields.instances.map(instance => {
      const defaults = resolveCourtStage(instance);
      const settledValueCents = instance.settledValueCents ?? defaults.disputeValueCents;
      return { ...instance, ...defaults, settledValueCents };
    }),
  };
}

export const civilCalculationSchema = v.pipe(
  v.strictObject({
    kind: v.literal('civil'),
    ...calculationEntries,
    input: civilFieldsSchema,
  }),
  v.transform(calculation => ({
    ...calculation,
    input: resolveCivilInput(calculation.input, calculation.lawVersion),
  })),
  checkFields(calculation => findCivilInputIssues(calculation.input, ['input'])),
);

export type CivilCalculation = v.InferOutput<typeof civilCalculationSchema>;
