import { getVisibleError, type FieldErrors } from '../formResult';
import { getActiveInstances } from './applicability';
import type { CivilForm } from './civilForm';

export type CivilStep = 'parties' | 'outOfCourt' | 'instances' | 'settlement';

/** The settlement step exists only while an instance ends by settlement. */
export function listSteps(form: CivilForm): CivilStep[] {
  const steps: CivilStep[] = ['parties', 'outOfCourt', 'instances'];
  const hasSettlement = getActiveInstances(form).some(instance => instance.ending === 'settlement');
  return hasSettlement ? [...steps, 'settlement'] : steps;
}

/** The step that shows the field at an error's path. */
export function getStepOfPath(path: string): CivilStep {
  if (/\.(settled|extraSettlement)ValueCents$/.test(path)) {
    return 'settlement';
  }
  if (path.startsWith('instances')) {
    return 'instances';
  }
  return /^(outOfCourt|paymentOrder)/.test(path) ? 'outOfCourt' : 'parties';
}

/** The index of the instance that an error's path lies in; null for any other path. */
export function findInstanceIndex(path: string): number | null {
  const match = /^instances\.(\d+)/.exec(path);
  return match ? Number(match[1]) : null;
}

export function listInvalidSteps(errors: FieldErrors): CivilStep[] {
  return Object.keys(errors)
    .filter(path => getVisibleError(errors[path], true))
    .map(getStepOfPath);
}
