import type { Ending } from '../invoice/costReport';

/** Lowest first. */
export const INSTANCE_LEVELS = ['first', 'appeal', 'revision'] as const;
export const MAXIMUM_INSTANCE_COUNT = 12;

export type InstanceLevel = (typeof INSTANCE_LEVELS)[number];
export type InstanceOption = { level: InstanceLevel; isRemitted: boolean };

/** `isPartialSettlement`: the settlement leaves claims that end by judgment. */
type InstanceSummary = InstanceOption & { ending: Ending; isPartialSettlement?: boolean };

const APPEALABLE_ENDINGS: Ending[] = ['judgment', 'default', 'acknowledgment', 'rejectionOrder'];
const REMITTING_ENDINGS: Ending[] = ['judgment', 'default'];

/**
 * The instances that can follow `instances`: each higher level (directly after the first instance,
 * the revision is the Sprungrevision of § 566 ZPO), then a rerun at each lower level that has heard
 * the case (§§ 538, 563 ZPO).
 */
export function getNextInstanceOptions(instances: readonly InstanceSummary[]): InstanceOption[] {
  const lastInstance = instances[instances.length - 1];
  if (!lastInstance) {
    return [{ level: 'first', isRemitted: false }];
  }
  if (instances.length >= MAXIMUM_INSTANCE_COUNT) {
    return [];
  }
  const ending = lastInstance.isPartialSettlement ? 'judgment' : lastInstance.ending;
  const levelIndex = INSTANCE_LEVELS.indexOf(lastInstance.level);
  const appealLevels = APPEALABLE_ENDINGS.includes(ending)
    ? INSTANCE_LEVELS.slice(levelIndex + 1)
    : [];
  const rerunLevels = REMITTING_ENDINGS.includes(ending)
    ? INSTANCE_LEVELS.slice(0, levelIndex).reverse()
    : [];
  return [
    ...appealLevels.map(level => ({ level, isRemitted: false })),
    ...rerunLevels
      .filter(level => instances.some(instance => instance.level === level))
      .map(level => ({ level, isRemitted: true })),
  ];
}
