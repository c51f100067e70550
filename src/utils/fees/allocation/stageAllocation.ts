import { sumBy } from '../../money/arithmetic';
import type { CivilInput, CostRule, InstanceInput, PaymentOrderInput } from '../civil/civilInput';
import { calculateFilingFeeCents } from '../civil/courtInvoices';
import {
  getInitiatingSide,
  getOriginalInstance,
  getOtherSide,
  getPlaintiffSide,
} from '../civil/procedureFacts';
import type { Stage } from '../invoice/costReport';
import type { Invoice, Side } from '../invoice/invoice';
import type {
  AppliedCostRule,
  CourtAdvance,
  CourtCostAllocation,
  LawyerCostAllocation,
  StageAllocation,
} from './costAllocation';
import { resolveCostRule, splitCents } from './costRules';

/** What `invoices` cost `side`: net if it deducts input tax (§ 104 Abs. 2 S. 3 ZPO). */
export function sumLawyerCostCents(input: CivilInput, invoices: Invoice[], side: Side): number {
  return sumBy(
    invoices.filter(invoice => invoice.party === side),
    invoice => (input[side].isInputTaxDeductible ? invoice.netCents : invoice.totalCents),
  );
}

function findExclusion(
  input: CivilInput,
  stage: Stage,
  rule: CostRule,
): LawyerCostAllocation['exclusion'] {
  // § 12a Abs. 1 ArbGG; a payment order belongs to the first instance.
  if (input.courtBranch === 'labour' && (stage.type === 'first' || stage.type === 'paymentOrder')) {
    return 'labourFirstInstance';
  }
  return rule.kind === 'eachBearsOwnCosts' ? 'eachBearsOwnCosts' : null;
}

function allocateLawyerCosts(
  input: CivilInput,
  stage: Stage,
  rule: CostRule,
): LawyerCostAllocation {
  const exclusion = findExclusion(input, stage, rule);
  const recoverableCents = {
    own: sumLawyerCostCents(input, stage.invoices, 'own'),
    opponent: sumLawyerCostCents(input, stage.invoices, 'opponent'),
  };
  const totalCents = recoverableCents.own + recoverableCents.opponent;
  const shareCents = exclusion ? recoverableCents : splitCents(input, totalCents, rule);
  const balanceCents = recoverableCents.own - shareCents.own;
  return { exclusion, recoverableCents, totalCents, shareCents, balanceCents };
}

/** Vorschuss (§§ 6, 12, 17 GKG): the unreduced fee and the outlays, paid by the initiating side. */
function calculateAdvance(
  input: CivilInput,
  stageInput: InstanceInput | PaymentOrderInput,
  courtCostCents: number,
): CourtAdvance {
  const isInstance = 'ending' in stageInput;
  const payer = isInstance
    ? getInitiatingSide(input, getOriginalInstance(input, stageInput))
    : getPlaintiffSide(input);
  if (input.courtBranch === 'labour') {
    return { payer, exemption: 'labourCourt', feeCents: 0, totalCents: 0 };
  }
  if (input[payer].hasLegalAid) {
    return { payer, exemption: 'legalAid', feeCents: 0, totalCents: 0 };
  }
  if (!isInstance) {
    return { payer, exemption: null, feeCents: courtCostCents, totalCents: courtCostCents };
  }
  const feeCents = calculateFilingFeeCents(input, stageInput);
  return { payer, exemption: null, feeCents, totalCents: feeCents + stageInput.courtOutlaysCents };
}

function allocateCourtCosts(
  input: CivilInput,
  totalCents: number,
  advance: CourtAdvance,
  costRule: AppliedCostRule,
): CourtCostAllocation {
  const { payer } = advance;
  const otherSide = getOtherSide(payer);
  const shareCents = splitCents(input, totalCents, costRule.rule);
  const surplusCents = Math.max(advance.totalCents - shareCents[payer], 0);
  // § 31 Abs. 3 GKG protects an aided party after a cost decision, but not after a settlement.
  const isOtherSideProtected = input[otherSide].hasLegalAid && !costRule.isAgreed;
  const appliedCents = isOtherSideProtected ? 0 : Math.min(surplusCents, shareCents[otherSide]);

  const outstandingCents = { own: 0, opponent: 0 };
  const waivedCents = { own: 0, opponent: 0 };
  for (const side of [payer, otherSide]) {
    const coveredCents = side === payer ? advance.totalCents - surplusCents : appliedCents;
    const uncoveredCents = input[side].hasLegalAid ? waivedCents : outstandingCents;
    uncoveredCents[side] = shareCents[side] - coveredCents;
  }

  return {
    totalCents,
    shareCents,
    advance,
    surplusCents,
    appliedCents,
    refundCents: surplusCents - appliedCents,
    outstandingCents,
    waivedCents,
    // Subtraction instead of negation, which would give -0.
    balanceCents: payer === 'own' ? appliedCents : 0 - appliedCents,
  };
}

/** Kostenausgleichung (§ 106 ZPO). `stage` holds the invoices of `stageInput` as recoverable. */
export function allocateStage(
  input: CivilInput,
  stageInput: InstanceInput | PaymentOrderInput,
  stage: Stage,
): StageAllocation {
  const costRule = resolveCostRule(input, stageInput);
  const courtCostCents = sumBy(stage.invoices, invoice =>
    invoice.party === 'court' ? invoice.totalCents : 0,
  );
  const advance = calculateAdvance(input, stageInput, courtCostCents);
  const lawyerCosts = allocateLawyerCosts(input, stage, costRule.rule);
  const courtCosts = allocateCourtCosts(input, courtCostCents, advance, costRule);
  return {
    id: stage.id,
    type: stage.type,
    ending: stage.ending,
    isRemitted: stage.isRemitted,
    costRule,
    lawyerCosts,
    courtCosts,
    balanceCents: lawyerCosts.balanceCents + courtCosts.balanceCents,
  };
}
