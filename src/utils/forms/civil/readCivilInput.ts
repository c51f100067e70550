import type { Side } from '../../fees/invoice/invoice';
import type { FieldReader } from '../fieldReader';
import { readTravel } from '../travelForm';
import {
  isBusinessFeeAwardable,
  getActiveInstances,
  getApplicableQuestions,
  hasExtensiveEvidence,
  hasLawyer,
  isOutOfCourtActive,
  isPaymentOrderActive,
} from './applicability';
import type { CivilForm, CourtStageForm, InstanceForm } from './civilForm';
import { readCostRule } from './costRuleForm';

function readParty(reader: FieldReader, form: CivilForm, side: Side): object {
  const party = form[side];
  const isRepresented = hasLawyer(form, side);
  return {
    hasLawyer: isRepresented,
    clientCount: isRepresented ? reader.readRequired('count', 'clientCount', party.clientCount) : 1,
    isInputTaxDeductible: isRepresented && party.isInputTaxDeductible,
    hasLegalAid: party.hasLegalAid,
  };
}

function readOutOfCourt(reader: FieldReader, form: CivilForm): object {
  const { outOfCourt } = form;
  return {
    businessFeeRate: reader.readRequired('rate', 'businessFeeRate', outOfCourt.businessFeeRate),
    isCredited: outOfCourt.isCredited,
    isSettled: outOfCourt.isSettled,
    disputeValueCents: reader.read('amount', 'disputeValueCents', outOfCourt.disputeValue),
    lawVersion: outOfCourt.lawVersion ?? undefined,
    awardedValueCents: isBusinessFeeAwardable(form)
      ? reader.read('amount', 'awardedValueCents', outOfCourt.awardedValue)
      : 0,
  };
}

function readCourtStage(reader: FieldReader, stage: CourtStageForm): object {
  const { own, opponent, court } = stage.lawVersions;
  return {
    disputeValueCents: reader.read('amount', 'disputeValueCents', stage.disputeValue),
    lawVersions: {
      own: own ?? undefined,
      opponent: opponent ?? undefined,
      court: court ?? undefined,
    },
    costRule: readCostRule(reader.enter('costRule'), stage.costRule),
  };
}

function readInstance(reader: FieldReader, form: CivilForm, instance: InstanceForm): object {
  const questions = getApplicableQuestions(form, instance);
  return {
    ...readCourtStage(reader, instance),
    level: instance.level,
    isRemitted: instance.isRemitted,
    ending: instance.ending,
    appellant: instance.appellant,
    defaultingParty: instance.defaultingParty,
    hearingCount: questions.hearingCount
      ? reader.readRequired('count', 'hearingCount', instance.hearingCount)
      : 0,
    isHearingContested: !questions.contestedHearing || instance.isHearingContested,
    hasSettlementConference: questions.settlementConference && instance.hasSettlementConference,
    hasExtensiveEvidence: questions.extensiveEvidence && hasExtensiveEvidence(instance),
    hasContestedCostDecision: questions.contestedCostDecision && instance.hasContestedCostDecision,
    isTerminatedBeforeGrounds:
      questions.terminationBeforeGrounds && instance.isTerminatedBeforeGrounds,
    isCreditExpired: questions.creditExpiry && instance.isCreditExpired,
    hasSubstitute: questions.substitute && instance.hasSubstitute,
    travel:
      questions.travel && instance.travel
        ? readTravel(reader.enter('travel'), instance.travel)
        : undefined,
    courtOutlaysCents: reader.read('amount', 'courtOutlaysCents', instance.courtOutlays),
    ...(questions.settlementValues && {
      settledValueCents: reader.read('amount', 'settledValueCents', instance.settledValue),
      extraSettlementValueCents: reader.read(
        'amount',
        'extraSettlementValueCents',
        instance.extraSettlementValue,
      ),
    }),
  };
}

/** The unvalidated civil input that the form describes, without the answers that do not apply. */
export function readCivilInput(reader: FieldReader, form: CivilForm): object {
  const { paymentOrder } = form;
  return {
    disputeValueCents: reader.read('amount', 'disputeValueCents', form.disputeValue),
    clientRole: form.clientRole,
    courtBranch: form.courtBranch,
    own: readParty(reader.enter('own'), form, 'own'),
    opponent: readParty(reader.enter('opponent'), form, 'opponent'),
    outOfCourt: isOutOfCourtActive(form)
      ? readOutOfCourt(reader.enter('outOfCourt'), form)
      : undefined,
    paymentOrder: isPaymentOrderActive(form)
      ? {
          ...readCourtStage(reader.enter('paymentOrder'), paymentOrder),
          hasEnforcementOrder: paymentOrder.hasEnforcementOrder,
        }
      : undefined,
    instances: getActiveInstances(form).map((instance, index) =>
      readInstance(reader.enter(`instances.${index}`), form, instance),
    ),
  };
}
