import { EXTENSIVE_EVIDENCE_HEARING_COUNT } from '../../fees/civil/instanceFeeLines';
import { getNextInstanceOptions, type InstanceOption } from '../../fees/civil/instanceSequence';
import { ENDINGS, type Ending } from '../../fees/invoice/costReport';
import type { Side } from '../../fees/invoice/invoice';
import { findFieldValue } from '../fieldText';
import type { CivilForm, InstanceForm } from './civilForm';

// Which answers of the form apply. The wizard hides the others and parsing drops them; the form
// keeps them, so that they return with the answer that they depend on.

export function isOutOfCourtActive(form: CivilForm): boolean {
  return form.outOfCourt.isActive && form.own.hasLawyer !== false;
}

export function isSettledOutOfCourt(form: CivilForm): boolean {
  return isOutOfCourtActive(form) && form.outOfCourt.isSettled;
}

export function isPaymentOrderActive(form: CivilForm): boolean {
  return form.paymentOrder.isActive && !isSettledOutOfCourt(form);
}

/** The lawsuit is optional only if a stage precedes it. */
export function hasEarlierStage(form: CivilForm): boolean {
  return isOutOfCourtActive(form) || isPaymentOrderActive(form);
}

/** What a partial settlement leaves in dispute; null if the instance does not end by one. */
export function findRemainingValueCents(form: CivilForm, instance: InstanceForm): number | null {
  const settledValueCents =
    instance.ending === 'settlement' ? findFieldValue('amount', instance.settledValue) : null;
  if (settledValueCents === null) {
    return null;
  }
  const valueCents =
    findFieldValue('amount', instance.disputeValue) ?? findFieldValue('amount', form.disputeValue);
  return valueCents !== null && settledValueCents < valueCents
    ? valueCents - settledValueCents
    : null;
}

function summarizeInstances(
  form: CivilForm,
  instances: InstanceForm[],
): Parameters<typeof getNextInstanceOptions>[0] {
  return instances.map(instance => ({
    level: instance.level,
    isRemitted: instance.isRemitted,
    ending: instance.ending,
    isPartialSettlement: findRemainingValueCents(form, instance) !== null,
  }));
}

/** The instances that can follow `instances`. */
export function getFollowingOptions(form: CivilForm, instances: InstanceForm[]): InstanceOption[] {
  return getNextInstanceOptions(summarizeInstances(form, instances));
}

/** The leading instances that can occur; none follows a settlement, for example. */
export function getActiveInstances(form: CivilForm): InstanceForm[] {
  if (isSettledOutOfCourt(form) || (hasEarlierStage(form) && !form.hasLawsuit)) {
    return [];
  }
  const summaries = summarizeInstances(form, form.instances);
  const impossibleIndex = summaries.findIndex(
    ({ level, isRemitted }, index) =>
      index > 0 &&
      !getNextInstanceOptions(summaries.slice(0, index)).some(
        option => option.level === level && option.isRemitted === isRemitted,
      ),
  );
  return impossibleIndex < 0 ? form.instances : form.instances.slice(0, impossibleIndex);
}

export function hasCourtStage(form: CivilForm): boolean {
  return isPaymentOrderActive(form) || getActiveInstances(form).length > 0;
}

/** A labour court awards no out-of-court costs (§ 12a ArbGG). */
export function isBusinessFeeAwardable(form: CivilForm): boolean {
  return hasCourtStage(form) && form.courtBranch !== 'labour';
}

/** An opponent who defaults in the only instance usually has no lawyer; an appeal needs one (§ 78 ZPO). */
export function isOpponentDefaulting(form: CivilForm): boolean {
  if (form.instances[0]?.ending !== 'default') {
    return false;
  }
  const [instance, ...laterInstances] = getActiveInstances(form);
  return instance?.defaultingParty === 'opponent' && laterInstances.length === 0;
}

export function hasLawyer(form: CivilForm, side: Side): boolean {
  return form[side].hasLawyer ?? (side === 'own' || !isOpponentDefaulting(form));
}

/** Only a civil appeal can end by a rejection order (§ 522 Abs. 2 ZPO, § 66 Abs. 2 S. 3 ArbGG). */
export function getEndingOptions(form: CivilForm, instance: InstanceForm): Ending[] {
  const isRejectable = instance.level === 'appeal' && form.courtBranch !== 'labour';
  return ENDINGS.filter(
    ending => ending !== 'rejectionOrder' || isRejectable || ending === instance.ending,
  );
}

export type InstanceQuestion =
  | 'appellant'
  | 'defaultingParty'
  | 'terminationBeforeGrounds'
  | 'hearingCount'
  | 'contestedHearing'
  | 'settlementConference'
  | 'extensiveEvidence'
  | 'contestedCostDecision'
  | 'creditExpiry'
  | 'substitute'
  | 'travel'
  | 'settlementValues';

export function getApplicableQuestions(
  form: CivilForm,
  instance: InstanceForm,
): Record<InstanceQuestion, boolean> {
  const { level, ending, isRemitted } = instance;
  const isFirst = level === 'first';
  const isAbandoned = ending === 'withdrawal' || ending === 'disposal';
  const isEarlyEndingPossible = isAbandoned && !isFirst && !isRemitted;
  const isHearingPossible =
    ending !== 'rejectionOrder' && !(isEarlyEndingPossible && instance.isTerminatedBeforeGrounds);
  const hearingCount = isHearingPossible ? findFieldValue('count', instance.hearingCount) ?? 1 : 0;
  const isWithoutHearingFee = hearingCount === 0 && (isAbandoned || ending === 'rejectionOrder');
  const isOwnLawyerAttending = hearingCount > 0 && form.own.hasLawyer !== false;
  return {
    appellant: !isFirst,
    defaultingParty: ending === 'default',
    terminationBeforeGrounds: isEarlyEndingPossible,
    hearingCount: isHearingPossible,
    contestedHearing:
      form.courtBranch === 'labour' &&
      isFirst &&
      !isRemitted &&
      hearingCount > 0 &&
      (isAbandoned || ending === 'acknowledgment'),
    settlementConference: isWithoutHearingFee || (ending === 'default' && hearingCount < 2),
    extensiveEvidence: hearingCount >= EXTENSIVE_EVIDENCE_HEARING_COUNT,
    contestedCostDecision:
      !isRemitted &&
      (ending === 'disposal' || ending === 'settlement' || (ending === 'withdrawal' && isFirst)),
    creditExpiry: isRemitted,
    substitute: isOwnLawyerAttending && level !== 'revision',
    travel: isOwnLawyerAttending,
    settlementValues: ending === 'settlement',
  };
}

/** The switch for VV 1010 is preset on above three hearings, and off at exactly three. */
export function isExtensiveEvidencePreset(hearingCount: number): boolean {
  return hearingCount > EXTENSIVE_EVIDENCE_HEARING_COUNT;
}

export function hasExtensiveEvidence(instance: InstanceForm): boolean {
  const hearingCount = findFieldValue('count', instance.hearingCount) ?? 0;
  return instance.hasExtensiveEvidence ?? isExtensiveEvidencePreset(hearingCount);
}
