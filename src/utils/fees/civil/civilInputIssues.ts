import { getLimit } from '../../law/lawData';
import { findScheduleAmount } from '../../law/schedules';
import type { FieldIssue } from '../fieldIssues';
import type { CivilInput, InstanceInput } from './civilInput';
import { INSTANCE_LEVELS } from './instanceSequence';

function findCaseIssues(input: CivilInput): FieldIssue[] {
  const { outOfCourt, instances } = input;
  const issues: FieldIssue[] = [];
  if (!outOfCourt && !input.paymentOrder && instances.length === 0) {
    issues.push({ message: 'noStage', path: ['instances'] });
  }
  if (outOfCourt && !input.own.hasLawyer) {
    issues.push({ message: 'outOfCourtWithoutLawyer', path: ['own', 'hasLawyer'] });
  }
  if (outOfCourt && outOfCourt.awardedValueCents > outOfCourt.disputeValueCents) {
    issues.push({ message: 'awardedValueAboveValue', path: ['outOfCourt', 'awardedValueCents'] });
  }
  if (input.courtBranch === 'online' && instances.some(isBeforeOnlineProcedure)) {
    issues.push({ message: 'onlineProcedureUnavailable', path: ['courtBranch'] });
  }
  if (input.courtBranch === 'online' && instances.some(isAboveOnlineLimit)) {
    issues.push({ message: 'onlineValueAboveMaximum', path: ['courtBranch'] });
  }
  return issues;
}

/** § 1122 Abs. 2 ZPO limits the online procedure to the local court's jurisdiction by value. */
function isAboveOnlineLimit(instance: InstanceInput): boolean {
  const { level, disputeValueCents, lawVersions } = instance;
  return (
    level === 'first' &&
    !isBeforeOnlineProcedure(instance) &&
    disputeValueCents > getLimit('maximumOnlineValueCents', lawVersions.court)
  );
}

function isBeforeOnlineProcedure({ level, lawVersions }: InstanceInput): boolean {
  return level === 'first' && !findScheduleAmount('KV', '1216', lawVersions.court);
}

function findInstanceIssues(
  instance: InstanceInput,
  index: number,
  instances: InstanceInput[],
): FieldIssue[] {
  const { level, isRemitted } = instance;
  const previous = instances[index - 1];
  const issues: FieldIssue[] = [];

  function addIssue(message: string, field: keyof InstanceInput): void {
    issues.push({ message, path: ['instances', index, field] });
  }

  if (isRemitted && !instances.slice(0, index).some(earlier => earlier.level === level)) {
    addIssue('remittalWithoutEarlierInstance', 'isRemitted');
  }
  if (
    !isRemitted &&
    previous &&
    INSTANCE_LEVELS.indexOf(level) <= INSTANCE_LEVELS.indexOf(previous.level)
  ) {
    addIssue('instanceOutOfOrder', 'level');
  }
  if (instance.settledValueCents > instance.disputeValueCents) {
    addIssue('settledValueAboveValue', 'settledValueCents');
  }
  if (instance.isTerminatedBeforeGrounds && (level === 'first' || isRemitted)) {
    addIssue('terminationBeforeGroundsUnavailable', 'isTerminatedBeforeGrounds');
  }
  if (instance.ending === 'rejectionOrder' && level !== 'appeal') {
    addIssue('rejectionOrderOutsideAppeal', 'ending');
  }
  if (instance.hasSubstitute && level === 'revision') {
    addIssue('substituteInRevision', 'hasSubstitute');
  }
  return issues;
}

/** § 60 RVG and § 71 GKG: a later stage cannot fall under an older law than the stage before it. */
function findLawVersionIssues({ outOfCourt, paymentOrder, instances }: CivilInput): FieldIssue[] {
  const stages = [
    ...(paymentOrder ? [{ stage: paymentOrder, path: ['paymentOrder'] }] : []),
    ...instances.map((stage, index) => ({ stage, path: ['instances', index] })),
  ];
  const issues: FieldIssue[] = [];
  for (const party of ['own', 'opponent', 'court'] as const) {
    let previousVersion = party === 'own' ? outOfCourt?.lawVersion : undefined;
    for (const { stage, path } of stages) {
      if (previousVersion && stage.lawVersions[party] < previousVersion) {
        issues.push({ message: 'lawVersionGoesBackwards', path: [...path, 'lawVersions', party] });
      }
      previousVersion = stage.lawVersions[party];
    }
  }
  return issues;
}

/** The checks that involve more than one field. `inputPath` leads from the calculation to `input`. */
export function findCivilInputIssues(input: CivilInput, inputPath: string[]): FieldIssue[] {
  return [
    ...findCaseIssues(input),
    ...input.instances.flatMap(findInstanceIssues),
    ...findLawVersionIssues(input),
  ].map(({ message, path }) => ({ message, path: [...inputPath, ...path] }));
}
