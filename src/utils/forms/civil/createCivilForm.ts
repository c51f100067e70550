import type {
  CivilInput,
  InstanceInput,
  OutOfCourtInput,
  PaymentOrderInput,
} from '../../fees/civil/civilInput';
import type { LawVersion } from '../../law/lawVersions';
import { createAmountText, createFieldText, createOptionalAmountText } from '../fieldText';
import { createTravelForm } from '../travelForm';
import { isExtensiveEvidencePreset, isOpponentDefaulting } from './applicability';
import {
  type CivilForm,
  type CourtStageForm,
  INITIAL_CIVIL_FORM,
  type InstanceForm,
  type OutOfCourtForm,
  type PartyForm,
} from './civilForm';
import { createCostRuleForm } from './costRuleForm';

/** A stage's value or law version that equals the case's stays unset, so that it follows a change. */
type CaseDefaults = { disputeValueCents: number; lawVersion: LawVersion };

function createLawOverride(lawVersion: LawVersion, defaults: CaseDefaults): LawVersion | null {
  return lawVersion === defaults.lawVersion ? null : lawVersion;
}

function createPartyForm(party: CivilInput['own']): PartyForm {
  return {
    ...party,
    clientCount: createFieldText('count', party.clientCount),
    hasLawyer: party.hasLawyer ? null : false,
  };
}

function createOutOfCourtForm(outOfCourt: OutOfCourtInput, defaults: CaseDefaults): OutOfCourtForm {
  return {
    isActive: true,
    businessFeeRate: createFieldText('rate', outOfCourt.businessFeeRate),
    isCredited: outOfCourt.isCredited,
    isSettled: outOfCourt.isSettled,
    disputeValue: createOptionalAmountText(
      outOfCourt.disputeValueCents,
      defaults.disputeValueCents,
    ),
    lawVersion: createLawOverride(outOfCourt.lawVersion, defaults),
    awardedValue: createOptionalAmountText(outOfCourt.awardedValueCents),
  };
}

function createCourtStageForm(
  stage: PaymentOrderInput | InstanceInput,
  defaults: CaseDefaults,
): CourtStageForm {
  return {
    disputeValue: createOptionalAmountText(stage.disputeValueCents, defaults.disputeValueCents),
    lawVersions: {
      own: createLawOverride(stage.lawVersions.own, defaults),
      opponent: createLawOverride(stage.lawVersions.opponent, defaults),
      court: createLawOverride(stage.lawVersions.court, defaults),
    },
    costRule: createCostRuleForm(stage.costRule),
  };
}

function createInstanceForm(instance: InstanceInput, defaults: CaseDefaults): InstanceForm {
  const isPresetAnswer =
    instance.hasExtensiveEvidence === isExtensiveEvidencePreset(instance.hearingCount);
  return {
    ...createCourtStageForm(instance, defaults),
    level: instance.level,
    isRemitted: instance.isRemitted,
    ending: instance.ending,
    hearingCount: createFieldText('count', instance.hearingCount),
    isHearingContested: instance.isHearingContested,
    hasSettlementConference: instance.hasSettlementConference,
    hasExtensiveEvidence: isPresetAnswer ? null : instance.hasExtensiveEvidence,
    appellant: instance.appellant,
    defaultingParty: instance.defaultingParty,
    hasContestedCostDecision: instance.hasContestedCostDecision,
    isTerminatedBeforeGrounds: instance.isTerminatedBeforeGrounds,
    isCreditExpired: instance.isCreditExpired,
    hasSubstitute: instance.hasSubstitute,
    travel: instance.travel ? createTravelForm(instance.travel) : null,
    settledValue: createOptionalAmountText(instance.settledValueCents, instance.disputeValueCents),
    extraSettlementValue: createOptionalAmountText(instance.extraSettlementValueCents),
    courtOutlays: createOptionalAmountText(instance.courtOutlaysCents),
  };
}

export function createCivilForm(input: CivilInput, lawVersion: LawVersion): CivilForm {
  const { outOfCourt, paymentOrder, disputeValueCents } = input;
  const defaults = { disputeValueCents, lawVersion };
  const hasLawsuit = input.instances.length > 0;
  const form: CivilForm = {
    disputeValue: createAmountText(disputeValueCents),
    clientRole: input.clientRole,
    courtBranch: input.courtBranch,
    own: createPartyForm(input.own),
    opponent: createPartyForm(input.opponent),
    outOfCourt: outOfCourt
      ? createOutOfCourtForm(outOfCourt, defaults)
      : INITIAL_CIVIL_FORM.outOfCourt,
    paymentOrder: paymentOrder
      ? {
          ...createCourtStageForm(paymentOrder, defaults),
          isActive: true,
          hasEnforcementOrder: paymentOrder.hasEnforcementOrder,
        }
      : INITIAL_CIVIL_FORM.paymentOrder,
    hasLawsuit,
    instances: hasLawsuit
      ? input.instances.map(instance => createInstanceForm(instance, defaults))
      : INITIAL_CIVIL_FORM.instances,
  };
  // A defaulting opponent is preset to no lawyer, so only having one is an explicit answer.
  if (isOpponentDefaulting(form)) {
    form.opponent.hasLawyer = input.opponent.hasLawyer ? true : null;
  }
  return form;
}
