import { getLimit } from '../../law/lawData';
import type { LawVersion } from '../../law/lawVersions';
import { findScheduleAmount } from '../../law/schedules';
import { createRangeLine, scaleMidpointCents } from '../amountRange';
import { type CostLine, createLine, type LineType } from '../invoice/costLine';
import { createQuantityLine } from '../invoice/expenseLines';
import { createScheduleLine } from '../invoice/feeLines';
import type { CriminalInput, StageInput } from './criminalInput';
import { getStageCodes, PROCEDURE_CODES } from './feeCodes';
import { getFeeRange, type RangeFee } from './rangeFees';

/** The schedule's column for court-appointed counsel (Pflichtverteidiger). */
function getAppointedCents(code: string, lawVersion: LawVersion): number {
  const amount = findScheduleAmount('VV', code, lawVersion);
  const appointedCents = amount && 'appointedCents' in amount ? amount.appointedCents : undefined;
  if (appointedCents === undefined) {
    throw new Error(`VV ${code} in law version ${lawVersion} has no appointedCents`);
  }
  return appointedCents;
}

export function createAppointedLine(
  type: LineType,
  code: string,
  quantity: number,
  lawVersion: LawVersion,
): CostLine {
  return createQuantityLine(type, code, 'fee', quantity, getAppointedCents(code, lawVersion));
}

/** The amount chosen for `fee` as a whole, or undefined if it follows `midpointPercent`. */
export function findChosenCents(
  fee: RangeFee,
  input: CriminalInput,
  stage: StageInput,
): number | undefined {
  return stage.chosenFeesCents?.[fee.lineType] ?? input.feeOverridesCents?.[fee.code];
}

/** Private counsel's amounts for one fee. Consecutive days of equal amount share a line. */
export function createChosenLines(
  fee: RangeFee,
  input: CriminalInput,
  stage: StageInput,
): CostLine[] {
  const { lineType, code, quantity, firstDayIndex } = fee;
  const feeCents =
    findChosenCents(fee, input, stage) ?? scaleMidpointCents(fee, input.midpointPercent ?? 100);
  if (firstDayIndex === null) {
    return [createRangeLine(lineType, code, fee, quantity, feeCents)];
  }
  const groups: { dayCount: number; unitCents: number }[] = [];
  for (let dayIndex = firstDayIndex; dayIndex < firstDayIndex + quantity; dayIndex++) {
    const unitCents = stage.hearingDayFeesCents?.[dayIndex] ?? feeCents;
    const lastGroup = groups[groups.length - 1];
    if (lastGroup?.unitCents === unitCents) {
      lastGroup.dayCount++;
    } else {
      groups.push({ dayCount: 1, unitCents });
    }
  }
  return groups.map(group => createRangeLine(lineType, code, fee, group.dayCount, group.unitCents));
}

/** Längenzuschlag (VV 4110, 4111 and parallels): appointed counsel in criminal trials, per day. */
export function createLongDayLines(input: CriminalInput, stage: StageInput): CostLine[] {
  const codes = getStageCodes(input, stage).longDay;
  if (!input.isAppointed || codes === null) {
    return [];
  }
  const { lawVersion, over5HoursDayCount, over8HoursDayCount } = stage;
  return [
    createAppointedLine('longHearingDayFee', codes.over5Hours, over5HoursDayCount, lawVersion),
    createAppointedLine('longHearingDayFee', codes.over8Hours, over8HoursDayCount, lawVersion),
  ].filter(line => line.amountCents > 0);
}

/**
 * Zusätzliche Gebühr (VV 4141, 5115, Anm. 3): the proceedings fee of the instance whose trial was
 * avoided, at its midpoint and without the detention surcharge.
 */
export function createDisposalLine(input: CriminalInput, stage: StageInput): CostLine {
  const { lawVersion } = stage;
  const level = stage.level === 'preliminary' ? 'first' : stage.level;
  const sourceCode = getStageCodes(input, { level, lawVersion }).proceedings;
  const amountCents = input.isAppointed
    ? getAppointedCents(sourceCode, lawVersion)
    : getFeeRange(sourceCode, lawVersion).midpointCents;
  const code = PROCEDURE_CODES[input.procedureType].disposal;
  return createLine('disposalFee', 'VV', code, amountCents, {
    kind: 'sameAs',
    sourceCode,
    isMidpoint: !input.isAppointed,
  });
}

/** Anm. 2 to VV 4142 and 5116. */
export function isConfiscationBelowThreshold(valueCents: number, lawVersion: LawVersion): boolean {
  return valueCents < getLimit('minimumConfiscationValueCents', lawVersion);
}

/** Einziehungsgebühr (VV 4142, 5116): once for the preliminary stage and the first instance. */
export function createConfiscationLines(input: CriminalInput, stage: StageInput): CostLine[] {
  const { confiscationValueCents } = input;
  const { lawVersion } = stage;
  const isAlreadyBilled =
    stage.level === 'first' &&
    input.stages.some(other => other.level === 'preliminary' && other.hasConfiscationFee);
  if (isAlreadyBilled || isConfiscationBelowThreshold(confiscationValueCents, lawVersion)) {
    return [];
  }
  const code = PROCEDURE_CODES[input.procedureType].confiscation;
  const table = input.isAppointed ? 'legalAid' : 'rvg';
  return [
    createScheduleLine('confiscationFee', code, { table, lawVersion }, confiscationValueCents),
  ];
}
