import { sumBy } from '../../money/arithmetic';
import {
  buildInstanceStage,
  buildPaymentOrderStage,
  calculateCivilCosts,
} from '../civil/calculateCivilCosts';
import type { CivilInput } from '../civil/civilInput';
import { buildOutOfCourtInvoice } from '../civil/lawyerInvoices';
import type { CalculationOptions } from '../inputSchemas';
import type { CostReport } from '../invoice/costReport';
import type { Side } from '../invoice/invoice';
import type { BurdenTerm, CostAllocation, StageAllocation } from './costAllocation';
import { allocateStage, sumLawyerCostCents } from './stageAllocation';

/**
 * The case as the opponent owes it: the business fee exists only on the awarded value, and is
 * credited only to that extent (§ 15a Abs. 3 RVG). A labour court awards none (§ 12a ArbGG).
 */
function restrictToAwardedValue(input: CivilInput): CivilInput {
  const { outOfCourt } = input;
  const isAwarded =
    outOfCourt && outOfCourt.awardedValueCents > 0 && input.courtBranch !== 'labour';
  return {
    ...input,
    outOfCourt: isAwarded
      ? { ...outOfCourt, disputeValueCents: outOfCourt.awardedValueCents, isSettled: false }
      : undefined,
  };
}

function allocateStages(input: CivilInput, vatRate: number): StageAllocation[] {
  const { paymentOrder } = input;
  const stages = input.instances.map(instance =>
    allocateStage(input, instance, buildInstanceStage(input, instance, vatRate)),
  );
  if (paymentOrder) {
    const stage = buildPaymentOrderStage(input, paymentOrder, vatRate);
    stages.unshift(allocateStage(input, paymentOrder, stage));
  }
  return stages;
}

function calculateDamagesCents(awardedInput: CivilInput, vatRate: number): number {
  if (!awardedInput.outOfCourt) {
    return 0;
  }
  const invoice = buildOutOfCourtInvoice(awardedInput, awardedInput.outOfCourt, vatRate);
  return sumLawyerCostCents(awardedInput, [invoice], 'own');
}

function sumAdvanceCents(
  stages: StageAllocation[],
  payer: Side,
  getCents: (courtCosts: StageAllocation['courtCosts']) => number,
): number {
  return sumBy(stages, ({ courtCosts }) =>
    courtCosts.advance.payer === payer ? getCents(courtCosts) : 0,
  );
}

function sumRefundCents(stages: StageAllocation[], side: Side): number {
  return sumAdvanceCents(stages, side, courtCosts => courtCosts.refundCents);
}

/** Everything that `side` pays and receives. Both cents arguments are positive in its favour. */
function listBurdenTerms(
  input: CivilInput,
  side: Side,
  report: CostReport,
  stages: StageAllocation[],
  costOrderCents: number,
  damagesCents: number,
): BurdenTerm[] {
  const { hasLegalAid, isInputTaxDeductible } = input[side];
  const invoices = report.stages
    .flatMap(stage => stage.invoices)
    .filter(invoice => invoice.party === side);
  const courtStageInvoices = side === 'own' && input.outOfCourt ? invoices.slice(1) : invoices;
  const courtStageCents = sumBy(courtStageInvoices, invoice => invoice.totalCents);
  const inputTaxCents = isInputTaxDeductible ? sumBy(invoices, invoice => invoice.vatCents) : 0;
  const reliefCents = hasLegalAid ? sumLawyerCostCents(input, courtStageInvoices, side) : 0;
  const receivableCents = Math.max(costOrderCents, 0);

  const terms: BurdenTerm[] = [
    { type: 'outOfCourtInvoice', amountCents: report.partyCents[side] - courtStageCents },
    { type: 'courtStageInvoices', amountCents: courtStageCents },
    { type: 'inputTax', amountCents: -inputTaxCents },
    { type: 'legalAidRelief', amountCents: -reliefCents },
    {
      type: 'courtAdvances',
      amountCents: sumAdvanceCents(stages, side, courtCosts => courtCosts.advance.totalCents),
    },
    {
      type: 'outstandingCourtCosts',
      amountCents: sumBy(stages, stage => stage.courtCosts.outstandingCents[side]),
    },
    { type: 'courtRefunds', amountCents: -sumRefundCents(stages, side) },
    { type: 'costOrderPayable', amountCents: Math.max(-costOrderCents, 0) },
    { type: 'costOrderReceivable', amountCents: -receivableCents },
    { type: 'costOrderPassedOn', amountCents: Math.min(receivableCents, reliefCents) },
    { type: 'awardedDamages', amountCents: -damagesCents },
  ];
  return terms.filter(term => term.amountCents !== 0);
}

function sumTermCents(terms: BurdenTerm[]): number {
  return sumBy(terms, term => term.amountCents);
}

/** Kostenverteilung: who bears the costs of `calculateCivilCosts` once everyone has paid. */
export function allocateCosts(input: CivilInput, options: CalculationOptions): CostAllocation {
  const report = calculateCivilCosts(input, options);
  const awardedInput = restrictToAwardedValue(input);
  const stages = allocateStages(awardedInput, options.vatRate);
  const costOrderCents = sumBy(stages, stage => stage.balanceCents);
  const damagesCents = calculateDamagesCents(awardedInput, options.vatRate);
  const clientTerms = listBurdenTerms(input, 'own', report, stages, costOrderCents, damagesCents);
  const filingAdvance = stages[0]?.courtCosts.advance ?? null;
  return {
    clientBurdenCents: sumTermCents(clientTerms),
    clientBurdenTerms: clientTerms,
    opponentBurdenCents: sumTermCents(
      listBurdenTerms(input, 'opponent', report, stages, -costOrderCents, -damagesCents),
    ),
    costOrderCents,
    filingAdvance,
    clientFilingAdvanceCents: filingAdvance?.payer === 'own' ? filingAdvance.feeCents : 0,
    courtRefundCents: {
      own: sumRefundCents(stages, 'own'),
      opponent: sumRefundCents(stages, 'opponent'),
    },
    awardedDamagesCents: damagesCents,
    stages,
  };
}
