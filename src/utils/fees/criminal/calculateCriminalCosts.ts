import { type AmountRange, createRangeLine } from '../amountRange';
import type { CalculationOptions } from '../inputSchemas';
import type { CostLine } from '../invoice/costLine';
import {
  buildReport,
  buildStage,
  type CostReport,
  type ReportNote,
  type StageType,
} from '../invoice/costReport';
import { createTravelLines } from '../invoice/expenseLines';
import { buildLawyerInvoice } from '../invoice/invoice';
import type { CriminalInput, StageInput } from './criminalInput';
import {
  createAppointedLine,
  createChosenLines,
  createConfiscationLines,
  createDisposalLine,
  createLongDayLines,
  isConfiscationBelowThreshold,
} from './defenceFeeLines';
import type { ProcedureType, StageLevel } from './feeCodes';
import { createFileInspectionLines } from './fileInspection';
import { listStageRangeFees, type RangeFee } from './rangeFees';

type PriceRangeFee = (fee: RangeFee, stage: StageInput) => CostLine[];

/** Gross totals of the same case with every range fee at one point, and as appointed counsel. */
type CriminalTotals = AmountRange & { appointedCents: number };

export function getStageType(procedureType: ProcedureType, level: StageLevel): StageType {
  if (level === 'preliminary') {
    return procedureType === 'criminal' ? 'investigation' : 'administrative';
  }
  return procedureType === 'regulatory' && level === 'revision' ? 'legalComplaint' : level;
}

function listNotes({ stages, confiscationValueCents }: CriminalInput): ReportNote[] {
  const isBelowThreshold = stages.some(
    ({ hasConfiscationFee, lawVersion }) =>
      hasConfiscationFee && isConfiscationBelowThreshold(confiscationValueCents, lawVersion),
  );
  return isBelowThreshold
    ? ['confiscationBelowThreshold', 'excludesCourtCosts']
    : ['excludesCourtCosts'];
}

/** Each stage is a matter of its own (§ 17 Nr. 1, 10 and 11 RVG) with one invoice. */
function buildDefenceReport(
  input: CriminalInput,
  vatRate: number,
  priceRangeFee: PriceRangeFee,
): CostReport {
  const stages = input.stages.map((stage, index) => {
    const { level, lawVersion, travel } = stage;
    const fileInspection = index === 0 ? input.fileInspection : undefined;
    const invoice = buildLawyerInvoice({
      party: 'own',
      role: 'main',
      payer: input.isAppointed ? 'treasury' : 'client',
      lawVersion,
      vatRate,
      feeLines: [
        ...listStageRangeFees(input, stage, index).flatMap(fee => priceRangeFee(fee, stage)),
        ...createLongDayLines(input, stage),
        ...(stage.hasDisposalFee ? [createDisposalLine(input, stage)] : []),
        ...(stage.hasConfiscationFee ? createConfiscationLines(input, stage) : []),
      ],
      expenseLines: [
        ...(fileInspection ? createFileInspectionLines(fileInspection, lawVersion) : []),
        ...(travel ? createTravelLines(travel, lawVersion) : []),
      ],
    });
    return buildStage(level, getStageType(input.procedureType, level), [invoice]);
  });
  return buildReport(stages, listNotes(input));
}

/**
 * Defence counsel's fees under VV Teil 4 and 5. Omits court costs, a Pauschgebühr (§§ 42, 51 RVG),
 * the adhesion procedure and a rerun after a remittal.
 */
export function calculateCriminalCosts(
  input: CriminalInput,
  { vatRate }: CalculationOptions,
): CostReport {
  return buildDefenceReport(input, vatRate, (fee, stage) =>
    input.isAppointed
      ? [createAppointedLine(fee.lineType, fee.code, fee.quantity, stage.lawVersion)]
      : createChosenLines(fee, input, stage),
  );
}

/** The disposal fee stays at its midpoint in all three totals of private counsel. */
export function compareCriminalTotals(
  input: CriminalInput,
  options: CalculationOptions,
): CriminalTotals {
  const calculateTotalCentsAt = (point: keyof AmountRange): number =>
    buildDefenceReport({ ...input, isAppointed: false }, options.vatRate, fee => [
      createRangeLine(fee.lineType, fee.code, fee, fee.quantity, fee[point]),
    ]).totalCents;
  return {
    minimumCents: calculateTotalCentsAt('minimumCents'),
    midpointCents: calculateTotalCentsAt('midpointCents'),
    maximumCents: calculateTotalCentsAt('maximumCents'),
    appointedCents: calculateCriminalCosts({ ...input, isAppointed: true }, options).totalCents,
  };
}
