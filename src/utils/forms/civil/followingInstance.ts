import type { InstanceOption } from '../../fees/civil/instanceSequence';
import { createAmountText } from '../fieldText';
import { findRemainingValueCents } from './applicability';
import { type CivilForm, createInitialInstanceForm, type InstanceForm } from './civilForm';

/**
 * The instance to append to `instances`. It is about what the last one left in dispute, and a rerun
 * continues the appeal of the same appellant.
 */
export function createFollowingInstance(
  form: CivilForm,
  instances: InstanceForm[],
  option: InstanceOption,
): InstanceForm {
  const instance = createInitialInstanceForm(option);
  const previous = instances[instances.length - 1];
  const remainingCents = previous ? findRemainingValueCents(form, previous) : null;
  const continued = option.isRemitted
    ? instances.filter(({ level }) => level === option.level).pop()
    : undefined;
  return {
    ...instance,
    disputeValue:
      remainingCents === null ? previous?.disputeValue ?? '' : createAmountText(remainingCents),
    appellant: continued?.appellant ?? instance.appellant,
  };
}
