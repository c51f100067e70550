import type { Side } from '../invoice/invoice';
import type { CivilInput, InstanceInput } from './civilInput';

// What follows from the input for both the lawyers' fees and the court's.

export function getOtherSide(side: Side): Side {
  return side === 'own' ? 'opponent' : 'own';
}

/** The plaintiff, who is also the applicant for a payment order. */
export function getPlaintiffSide(input: CivilInput): Side {
  return input.clientRole === 'plaintiff' ? 'own' : 'opponent';
}

/** The side that brought the instance about: the plaintiff or the appellant. */
export function getInitiatingSide(input: CivilInput, instance: InstanceInput): Side {
  return instance.level === 'first' ? getPlaintiffSide(input) : instance.appellant;
}

/** Teilvergleich: the remaining claims end by judgment. */
export function isPartialSettlement(instance: InstanceInput): boolean {
  return (
    instance.ending === 'settlement' && instance.settledValueCents < instance.disputeValueCents
  );
}

/** A settlement that leaves the court nothing to decide, not even the costs. */
export function isCompleteSettlement(instance: InstanceInput): boolean {
  return (
    instance.ending === 'settlement' &&
    !isPartialSettlement(instance) &&
    !instance.hasContestedCostDecision
  );
}

/** Vergleichsmehrwert: settled claims that are not pending in any court. */
export function getExtraValueCents(instance: InstanceInput): number {
  return instance.ending === 'settlement' ? instance.extraSettlementValueCents : 0;
}

export function isEndedBeforeGrounds(instance: InstanceInput): boolean {
  return (
    instance.isTerminatedBeforeGrounds &&
    (instance.ending === 'withdrawal' || instance.ending === 'disposal')
  );
}

/** A rejection order and an ending before the grounds imply that no hearing took place. */
export function getHeldHearingCount(instance: InstanceInput): number {
  return instance.ending === 'rejectionOrder' || instance.isTerminatedBeforeGrounds
    ? 0
    : instance.hearingCount;
}

/** The instances before `instance` at its level, in procedural order. */
export function listEarlierInstances(input: CivilInput, instance: InstanceInput): InstanceInput[] {
  return input.instances
    .slice(0, input.instances.indexOf(instance))
    .filter(earlier => earlier.level === instance.level);
}

/** § 37 GKG: the instance that a rerun continues. Any other instance is its own original. */
export function getOriginalInstance(input: CivilInput, instance: InstanceInput): InstanceInput {
  if (!instance.isRemitted) {
    return instance;
  }
  const originals = listEarlierInstances(input, instance).filter(earlier => !earlier.isRemitted);
  return originals.pop() ?? instance;
}

/** The instance that takes over from a payment order, if the case has one. */
export function getLawsuitAfterPaymentOrder(input: CivilInput): InstanceInput | undefined {
  const instance = input.instances[0];
  return input.paymentOrder && instance?.level === 'first' ? instance : undefined;
}
