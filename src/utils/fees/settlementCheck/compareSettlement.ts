import { calculateOutcomeBurdens } from '../allocation/compareOutcomes';
import { calculateShareCents } from '../allocation/costRules';
import type { CalculationOptions } from '../inputSchemas';
import type { SettlementCheckInput } from './settlementCheckInput';
import type {
  BreakEvenProbability,
  SettlementChart,
  SettlementComparison,
  Verdict,
} from './settlementComparison';

const CERTAINTY_BASIS_POINTS = 10_000;

/** `(1 - p) × lostCents + p × wonCents`, rounded half-up. */
function calculateExpectedCents(
  lostCents: number,
  wonCents: number,
  winBasisPoints: number,
): number {
  return (
    lostCents + calculateShareCents(wonCents - lostCents, winBasisPoints, CERTAINTY_BASIS_POINTS)
  );
}

/** `advantageCents` is what the client gains by settling. */
function getVerdict(advantageCents: number): Verdict {
  if (advantageCents === 0) {
    return 'tie';
  }
  return advantageCents > 0 ? 'settlement' : 'judgment';
}

/** Where the judgment line crosses the settlement. */
function findBreakEvenProbability(chart: SettlementChart): BreakEvenProbability {
  const advantageSign = chart.basis === 'net' ? 1 : -1;
  const advantageIfLostCents = advantageSign * (chart.settlementCents - chart.lostCents);
  const advantageIfWonCents = advantageSign * (chart.settlementCents - chart.wonCents);
  if (advantageIfLostCents === 0 && advantageIfWonCents === 0) {
    return { status: 'none' };
  }
  if (advantageIfLostCents > 0 && advantageIfWonCents > 0) {
    return { status: 'settlementAlwaysBetter' };
  }
  if (advantageIfLostCents < 0 && advantageIfWonCents < 0) {
    return { status: 'judgmentAlwaysBetter' };
  }
  const probability = Math.abs(advantageIfLostCents / (advantageIfLostCents - advantageIfWonCents));
  return { status: 'withinRange', percent: Math.round(probability * CERTAINTY_BASIS_POINTS) / 100 };
}

/** Vergleichsrechner. Omits interest, the opponent's insolvency and further appeals. */
export function compareSettlement(
  input: SettlementCheckInput,
  options: CalculationOptions,
): SettlementComparison {
  const { civil, claimCents, offerCents } = input;
  const { lostBurdenCents, wonBurdenCents, settledBurdenCents } = calculateOutcomeBurdens(
    civil,
    options,
    input.settlementCostRule,
  );
  const isPlaintiff = civil.clientRole === 'plaintiff';
  const winBasisPoints = Math.round(input.winProbabilityPercent * 100);

  /** A payment by the defendant as the client sees it. Subtraction avoids the -0 of negation. */
  function applyRoleSign(paymentCents: number): number {
    return isPlaintiff ? paymentCents : 0 - paymentCents;
  }

  const paymentIfLostCents = isPlaintiff ? 0 : claimCents;
  const paymentIfWonCents = isPlaintiff ? claimCents : 0;
  const expectedClaimCents = applyRoleSign(
    calculateExpectedCents(paymentIfLostCents, paymentIfWonCents, winBasisPoints),
  );
  const judgmentCostCents = calculateExpectedCents(lostBurdenCents, wonBurdenCents, winBasisPoints);
  const judgmentNetCents = expectedClaimCents - judgmentCostCents;
  const signedOfferCents = offerCents === undefined ? null : applyRoleSign(offerCents);
  const settlementNetCents =
    signedOfferCents === null ? null : signedOfferCents - settledBurdenCents;
  const netAdvantageCents =
    settlementNetCents === null ? null : settlementNetCents - judgmentNetCents;

  const chart: SettlementChart =
    settlementNetCents === null
      ? {
          basis: 'costs',
          lostCents: lostBurdenCents,
          wonCents: wonBurdenCents,
          judgmentCents: judgmentCostCents,
          settlementCents: settledBurdenCents,
        }
      : {
          basis: 'net',
          lostCents: applyRoleSign(paymentIfLostCents) - lostBurdenCents,
          wonCents: applyRoleSign(paymentIfWonCents) - wonBurdenCents,
          judgmentCents: judgmentNetCents,
          settlementCents: settlementNetCents,
        };

  return {
    lostBurdenCents,
    wonBurdenCents,
    settledBurdenCents,
    judgmentCostCents,
    settlementCostCents: settledBurdenCents,
    costVerdict: getVerdict(judgmentCostCents - settledBurdenCents),
    costDifferenceCents: Math.abs(judgmentCostCents - settledBurdenCents),
    expectedClaimCents,
    judgmentNetCents,
    signedOfferCents,
    settlementNetCents,
    netVerdict: netAdvantageCents === null ? null : getVerdict(netAdvantageCents),
    netDifferenceCents: netAdvantageCents === null ? null : Math.abs(netAdvantageCents),
    breakEvenOfferCents: applyRoleSign(judgmentNetCents + settledBurdenCents),
    breakEvenProbability: findBreakEvenProbability(chart),
    chart,
  };
}
