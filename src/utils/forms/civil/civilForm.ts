import * as v from 'valibot';
import { INSTANCE_LEVELS, type InstanceOption } from '../../fees/civil/instanceSequence';
import { lawVersionSchema } from '../../fees/inputSchemas';
import { ENDINGS } from '../../fees/invoice/costReport';
import { replaceEntry } from '../listEdits';
import { travelFormSchema } from '../travelForm';
import { costRuleFormSchema, DEFAULT_COST_RULE_FORM } from './costRuleForm';

// In a stage, an empty `disputeValue` and a null law version stand for those of the case.

export const CLIENT_ROLES = ['plaintiff', 'defendant'] as const;
export const SIDES = ['own', 'opponent'] as const;

const sideSchema = v.picklist(SIDES);
const stageLawVersionSchema = v.nullable(lawVersionSchema);

const partyFormSchema = v.object({
  clientCount: v.string(),
  /** Null until the user answers: represented, except for an opponent who defaults. */
  hasLawyer: v.nullable(v.boolean()),
  isInputTaxDeductible: v.boolean(),
  hasLegalAid: v.boolean(),
});

const outOfCourtFormSchema = v.object({
  isActive: v.boolean(),
  businessFeeRate: v.string(),
  isCredited: v.boolean(),
  isSettled: v.boolean(),
  disputeValue: v.string(),
  lawVersion: stageLawVersionSchema,
  awardedValue: v.string(),
});

const courtStageFormSchema = v.object({
  disputeValue: v.string(),
  lawVersions: v.object({
    own: stageLawVersionSchema,
    opponent: stageLawVersionSchema,
    court: stageLawVersionSchema,
  }),
  costRule: costRuleFormSchema,
});

const paymentOrderFormSchema = v.object({
  ...courtStageFormSchema.entries,
  isActive: v.boolean(),
  hasEnforcementOrder: v.boolean(),
});

const instanceFormSchema = v.object({
  ...courtStageFormSchema.entries,
  level: v.picklist(INSTANCE_LEVELS),
  isRemitted: v.boolean(),
  ending: v.picklist(ENDINGS),
  hearingCount: v.string(),
  isHearingContested: v.boolean(),
  hasSettlementConference: v.boolean(),
  /** Null until the user answers: on above three hearings. */
  hasExtensiveEvidence: v.nullable(v.boolean()),
  appellant: sideSchema,
  defaultingParty: sideSchema,
  hasContestedCostDecision: v.boolean(),
  isTerminatedBeforeGrounds: v.boolean(),
  isCreditExpired: v.boolean(),
  hasSubstitute: v.boolean(),
  travel: v.nullable(travelFormSchema),
  settledValue: v.string(),
  extraSettlementValue: v.string(),
  courtOutlays: v.string(),
});

export const civilFormSchema = v.object({
  disputeValue: v.string(),
  clientRole: v.picklist(CLIENT_ROLES),
  courtBranch: v.picklist(['civil', 'labour', 'online']),
  own: partyFormSchema,
  opponent: partyFormSchema,
  outOfCourt: outOfCourtFormSchema,
  paymentOrder: paymentOrderFormSchema,
  /** False if the case ends with its out-of-court stage or its payment order. */
  hasLawsuit: v.boolean(),
  instances: v.array(instanceFormSchema),
});

export type PartyForm = v.InferOutput<typeof partyFormSchema>;
export type OutOfCourtForm = v.InferOutput<typeof outOfCourtFormSchema>;
export type CourtStageForm = v.InferOutput<typeof courtStageFormSchema>;
export type PaymentOrderForm = v.InferOutput<typeof paymentOrderFormSchema>;
export type InstanceForm = v.InferOutput<typeof instanceFormSchema>;
export type CivilForm = v.InferOutput<typeof civilFormSchema>;

const INITIAL_PARTY_FORM: PartyForm = {
  clientCount: '1',
  hasLawyer: null,
  isInputTaxDeductible: false,
  hasLegalAid: false,
};

const INITIAL_COURT_STAGE_FORM: CourtStageForm = {
  disputeValue: '',
  lawVersions: { own: null, opponent: null, court: null },
  costRule: DEFAULT_COST_RULE_FORM,
};

export function createInitialInstanceForm(option: InstanceOption): InstanceForm {
  return {
    ...INITIAL_COURT_STAGE_FORM,
    ...option,
    ending: 'judgment',
    hearingCount: '1',
    isHearingContested: true,
    hasSettlementConference: false,
    hasExtensiveEvidence: null,
    appellant: 'opponent',
    defaultingParty: 'opponent',
    hasContestedCostDecision: false,
    isTerminatedBeforeGrounds: false,
    isCreditExpired: false,
    hasSubstitute: false,
    travel: null,
    settledValue: '',
    extraSettlementValue: '',
    courtOutlays: '',
  };
}

export const INITIAL_CIVIL_FORM: CivilForm = {
  disputeValue: '',
  clientRole: 'plaintiff',
  courtBranch: 'civil',
  own: INITIAL_PARTY_FORM,
  opponent: INITIAL_PARTY_FORM,
  outOfCourt: {
    isActive: false,
    businessFeeRate: '1,3',
    isCredited: true,
    isSettled: false,
    disputeValue: '',
    lawVersion: null,
    awardedValue: '',
  },
  paymentOrder: { ...INITIAL_COURT_STAGE_FORM, isActive: false, hasEnforcementOrder: false },
  hasLawsuit: true,
  instances: [createInitialInstanceForm({ level: 'first', isRemitted: false })],
};

/** The instances with `changes` applied to the one at `index`. */
export function changeInstance(
  form: CivilForm,
  index: number,
  changes: Partial<InstanceForm>,
): InstanceForm[] {
  return replaceEntry(form.instances, index, changes);
}
