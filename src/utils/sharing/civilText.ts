import type { TFunction } from 'i18next';
import { PRO_FEATURE_BY_BRANCH } from '../billing/proFeatures';
import { calculateCivilCosts } from '../fees/civil/calculateCivilCosts';
import type {
  CivilCalculation,
  CivilInput,
  InstanceInput,
  OutOfCourtInput,
  PaymentOrderInput,
} from '../fees/civil/civilInput';
import {
  getExtraValueCents,
  getHeldHearingCount,
  isEndedBeforeGrounds,
  isPartialSettlement,
} from '../fees/civil/procedureFacts';
import type { Side } from '../fees/invoice/invoice';
import { formatCents } from '../money/formatting';
import { getRoleName } from './allocationLabels';
import { formatAllocation } from './allocationText';
import { getInstanceName } from './reportLabels';
import { formatAmountLine, formatReport, type Paragraph } from './reportText';

/** False for a fact that does not apply. */
type Fact = string | false;

/** One line, or none if no fact applies. */
function formatFacts(subject: string, facts: Fact[]): string[] {
  const text = facts.filter(Boolean).join(', ');
  return text === '' ? [] : [`${subject}: ${text}`];
}

function formatAmountFact(label: string, cents: number): string {
  return `${label} ${formatCents(cents)}`;
}

function formatParty(input: CivilInput, side: Side, t: TFunction): string[] {
  const party = input[side];
  const hasCourtStage = input.paymentOrder !== undefined || input.instances.length > 0;
  return formatFacts(t(`allocation.side.${side}`), [
    hasCourtStage && getRoleName(input, side, t),
    party.clientCount > 1 && t('allocation.fact.personCount', { personCount: party.clientCount }),
    !party.hasLawyer && t('allocation.step.noLawyer'),
    party.hasLegalAid && t('pro.feature.legalAid'),
    party.isInputTaxDeductible && t('pro.feature.inputTaxDeduction'),
  ]);
}

function describeStageValue(input: CivilInput, valueCents: number, label: string): Fact {
  return valueCents !== input.disputeValueCents && formatAmountFact(label, valueCents);
}

function formatOutOfCourt(input: CivilInput, outOfCourt: OutOfCourtInput, t: TFunction): string[] {
  return formatFacts(t('report.stage.outOfCourt'), [
    describeStageValue(input, outOfCourt.disputeValueCents, t('common.subjectValue')),
    outOfCourt.isSettled && t('allocation.fact.settledOutOfCourt'),
    !outOfCourt.isCredited && t('allocation.fact.notCredited'),
    outOfCourt.awardedValueCents > 0 &&
      formatAmountFact(t('allocation.fact.awardedValue'), outOfCourt.awardedValueCents),
  ]);
}

function formatPaymentOrder(
  input: CivilInput,
  paymentOrder: PaymentOrderInput,
  t: TFunction,
): string[] {
  return formatFacts(t('report.stage.paymentOrder'), [
    describeStageValue(input, paymentOrder.disputeValueCents, t('common.disputeValue')),
    paymentOrder.hasEnforcementOrder && t('allocation.fact.enforcementOrder'),
  ]);
}

function formatInstance(input: CivilInput, instance: InstanceInput, t: TFunction): string[] {
  const { level, ending } = instance;
  const hearingCount = getHeldHearingCount(instance);
  const extraValueCents = getExtraValueCents(instance);
  return formatFacts(getInstanceName(instance, t), [
    t(`report.ending.${ending}`),
    isEndedBeforeGrounds(instance) && t('allocation.fact.beforeGrounds'),
    ending === 'default' &&
      t('allocation.fact.defaulting', { side: t(`allocation.side.${instance.defaultingParty}`) }),
    level !== 'first' && t(`allocation.fact.appellant.${instance.appellant}`),
    describeStageValue(input, instance.disputeValueCents, t('common.disputeValue')),
    isPartialSettlement(instance) &&
      formatAmountFact(t('allocation.fact.settledValue'), instance.settledValueCents),
    extraValueCents > 0 && formatAmountFact(t('allocation.fact.extraValue'), extraValueCents),
    hearingCount > 0
      ? t('allocation.fact.hearings', { count: hearingCount })
      : t('allocation.fact.noHearing'),
    !instance.isHearingContested && t('allocation.fact.uncontestedHearing'),
    instance.hasSettlementConference && t('allocation.fact.settlementConference'),
    instance.hasContestedCostDecision && t('allocation.fact.contestedCostDecision'),
    instance.isCreditExpired && t('allocation.fact.creditExpired'),
    instance.hasSubstitute && t('report.substitute'),
    instance.travel !== undefined && t('pro.feature.travel'),
  ]);
}

/** What the amounts rest on: value, court, parties and the course of each stage. */
function formatCaseFacts(input: CivilInput, t: TFunction): Paragraph {
  const { courtBranch, outOfCourt, paymentOrder } = input;
  return [
    formatAmountLine(t('common.disputeValue'), input.disputeValueCents),
    ...formatFacts(t('allocation.fact.procedure'), [
      courtBranch !== 'civil' && t(`pro.feature.${PRO_FEATURE_BY_BRANCH[courtBranch]}`),
    ]),
    ...formatParty(input, 'own', t),
    ...formatParty(input, 'opponent', t),
    ...(outOfCourt ? formatOutOfCourt(input, outOfCourt, t) : []),
    ...(paymentOrder ? formatPaymentOrder(input, paymentOrder, t) : []),
    ...input.instances.flatMap(instance => formatInstance(input, instance, t)),
  ];
}

export function formatCivilCalculation(calculation: CivilCalculation, t: TFunction): Paragraph[] {
  return [
    formatCaseFacts(calculation.input, t),
    ...formatReport(calculateCivilCosts(calculation.input, calculation), calculation.kind, t),
    ...formatAllocation(calculation, t),
  ];
}
