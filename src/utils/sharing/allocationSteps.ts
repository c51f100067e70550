import type { TFunction } from 'i18next';
import type { StageAllocation } from '../fees/allocation/costAllocation';
import type { CivilInput } from '../fees/civil/civilInput';
import { getOtherSide } from '../fees/civil/procedureFacts';
import type { Side } from '../fees/invoice/invoice';
import { formatShare, getRoleName, listSides } from './allocationLabels';

export type AllocationRow = {
  label: string;
  description?: string;
  amountCents: number;
  isTotal?: boolean;
};

export type AllocationStep = { title: string; rows: AllocationRow[]; remarks: string[] };

/** A positive balance is owed to the client. */
function getDebtor(balanceCents: number): Side {
  return balanceCents < 0 ? 'own' : 'opponent';
}

function describeSide(side: Side, detail: string | null, t: TFunction): string {
  const name = t(`allocation.side.${side}`);
  return detail === null ? name : `${name}, ${detail}`;
}

/** Who pays whom a balance that is positive in the client's favour. */
export function describeBalance(
  input: CivilInput,
  balanceCents: number,
  t: TFunction,
): AllocationRow {
  if (balanceCents === 0) {
    return { label: t('allocation.step.noReimbursement'), amountCents: 0 };
  }
  const debtor = getDebtor(balanceCents);
  return {
    label: t('allocation.step.reimburses', { role: getRoleName(input, debtor, t) }),
    description: t(`allocation.payment.${debtor}`),
    amountCents: Math.abs(balanceCents),
  };
}

/** The parts of a balance as its debtor sees them, so that they sum to the amount paid. */
export function describeBalanceParts(
  parts: { label: string; balanceCents: number }[],
  totalBalanceCents: number,
): AllocationRow[] {
  const isClientDebtor = getDebtor(totalBalanceCents) === 'own';
  return parts.map(({ label, balanceCents }) => ({
    label,
    // Subtraction instead of negation, which would give -0.
    amountCents: isClientDebtor ? 0 - balanceCents : balanceCents,
  }));
}

function describeShare(
  input: CivilInput,
  stage: StageAllocation,
  side: Side,
  amountCents: number,
  t: TFunction,
): AllocationRow {
  return {
    label: t('allocation.step.share', { role: getRoleName(input, side, t) }),
    description: describeSide(side, formatShare(input, side, stage.costRule.rule), t),
    amountCents,
  };
}

/** How the shares are paid: the advance, its surplus, and what the court collects or waives. */
function listCourtPayments(
  input: CivilInput,
  { courtCosts }: StageAllocation,
  t: TFunction,
): AllocationRow[] {
  const { payer, feeCents, totalCents } = courtCosts.advance;
  const outlaysText = totalCents > feeCents ? t('allocation.step.withOutlays') : null;
  return [
    {
      label: t('allocation.step.advance', { role: getRoleName(input, payer, t) }),
      description: describeSide(payer, outlaysText, t),
      amountCents: totalCents,
    },
    {
      label: t('allocation.step.surplus'),
      description: t('allocation.step.surplusDescription'),
      amountCents: courtCosts.surplusCents,
    },
    {
      label: t('allocation.step.reimburses', { role: getRoleName(input, getOtherSide(payer), t) }),
      description: t('allocation.step.appliedDescription'),
      amountCents: courtCosts.appliedCents,
    },
    {
      label: t('allocation.step.refund'),
      description: t(`allocation.step.refundRecipient.${payer}`),
      amountCents: courtCosts.refundCents,
    },
    ...listSides(input).flatMap(side => [
      {
        label: t('allocation.step.outstanding', { role: getRoleName(input, side, t) }),
        description: describeSide(side, t('allocation.step.toCourt'), t),
        amountCents: courtCosts.outstandingCents[side],
      },
      {
        label: t('allocation.step.waived'),
        description: describeSide(side, t('allocation.step.waivedDescription'), t),
        amountCents: courtCosts.waivedCents[side],
      },
    ]),
  ];
}

/** § 31 Abs. 3 and 4 GKG, where a surplus meets the share of an aided side. */
function listCourtRemarks(
  input: CivilInput,
  { courtCosts }: StageAllocation,
  t: TFunction,
): string[] {
  const otherSide = getOtherSide(courtCosts.advance.payer);
  const isAidedShareAffected =
    input[otherSide].hasLegalAid &&
    courtCosts.surplusCents > 0 &&
    courtCosts.shareCents[otherSide] > 0;
  if (!isAidedShareAffected) {
    return [];
  }
  const remark = courtCosts.appliedCents > 0 ? 'advanceApplied' : 'advanceNotApplied';
  return [t(`allocation.remark.${remark}`)];
}

function describeCourtStep(
  input: CivilInput,
  stage: StageAllocation,
  t: TFunction,
): AllocationStep {
  const { totalCents, shareCents } = stage.courtCosts;
  const rows = [
    ...listSides(input).map(side => describeShare(input, stage, side, shareCents[side], t)),
    ...listCourtPayments(input, stage, t),
  ];
  return {
    title: t('allocation.step.courtCosts'),
    rows: [
      { label: t('allocation.step.total'), amountCents: totalCents },
      ...rows.filter(row => row.amountCents !== 0),
    ],
    remarks: listCourtRemarks(input, stage, t),
  };
}

function findLawyerCostDetail(input: CivilInput, side: Side, t: TFunction): string | null {
  if (!input[side].hasLawyer) {
    return t('allocation.step.noLawyer');
  }
  return input[side].isInputTaxDeductible ? t('allocation.step.net') : null;
}

function describeLawyerStep(
  input: CivilInput,
  stage: StageAllocation,
  isFirstStage: boolean,
  t: TFunction,
): AllocationStep {
  const { exclusion, recoverableCents, totalCents, shareCents, balanceCents } = stage.lawyerCosts;
  const title = t('allocation.step.lawyerCosts');
  if (exclusion) {
    return { title, rows: [], remarks: [t(`allocation.remark.${exclusion}`)] };
  }
  const debtor = getDebtor(balanceCents);
  return {
    title,
    rows: [
      ...listSides(input).map(side => ({
        label: t('allocation.step.costs', { role: getRoleName(input, side, t) }),
        description: describeSide(side, findLawyerCostDetail(input, side, t), t),
        amountCents: recoverableCents[side],
      })),
      { label: t('allocation.step.total'), amountCents: totalCents },
      describeShare(input, stage, debtor, shareCents[debtor], t),
      { label: t('allocation.step.ownCosts'), amountCents: 0 - recoverableCents[debtor] },
      // Without a court balance, this row would only repeat the balance of the stage.
      ...(stage.courtCosts.balanceCents === 0 ? [] : [describeBalance(input, balanceCents, t)]),
    ],
    remarks: isFirstStage && input.outOfCourt ? [t('allocation.remark.businessFee')] : [],
  };
}

/** Sets the two balances against each other; null unless both exist. */
function describeResultStep(stage: StageAllocation, t: TFunction): AllocationStep | null {
  const parts = [
    { label: t('allocation.step.courtCosts'), balanceCents: stage.courtCosts.balanceCents },
    { label: t('allocation.step.lawyerCosts'), balanceCents: stage.lawyerCosts.balanceCents },
  ];
  if (parts.some(part => part.balanceCents === 0)) {
    return null;
  }
  const rows = describeBalanceParts(parts, stage.balanceCents);
  return { title: t('allocation.step.result'), rows, remarks: [] };
}

/** Kostenausgleichung (§ 106 ZPO) in the order of a cost order. The first stage takes the credit. */
export function describeSteps(
  input: CivilInput,
  stage: StageAllocation,
  isFirstStage: boolean,
  t: TFunction,
): AllocationStep[] {
  return [
    describeCourtStep(input, stage, t),
    describeLawyerStep(input, stage, isFirstStage, t),
    describeResultStep(stage, t),
  ].filter(step => step !== null);
}
