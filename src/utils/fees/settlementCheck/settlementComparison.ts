/** The option that is better for the client. */
export type Verdict = 'settlement' | 'judgment' | 'tie';

/** The win probability at which judgment and settlement are equal. */
export type BreakEvenProbability =
  /** `percent` is rounded to two decimals. */
  | { status: 'withinRange'; percent: number }
  /** The point lies outside 0 to 100 %, or the judgment line is flat. */
  | { status: 'settlementAlwaysBetter' | 'judgmentAlwaysBetter' }
  /** Both options are equal at every probability. */
  | { status: 'none' };

/** The judgment as a straight line over the win probability, against the settlement. */
export type SettlementChart = {
  /** Net results with an offer (higher is better), costs without one (lower is better). */
  basis: 'net' | 'costs';
  /** The judgment at 0 %, at 100 % and at the entered probability. */
  lostCents: number;
  wonCents: number;
  judgmentCents: number;
  settlementCents: number;
};

export type SettlementComparison = {
  lostBurdenCents: number;
  wonBurdenCents: number;
  settledBurdenCents: number;
  /** The expected value of the client's burden after a judgment. */
  judgmentCostCents: number;
  settlementCostCents: number;
  costVerdict: Verdict;
  /** The absolute difference between the two costs. */
  costDifferenceCents: number;
  /** The expected value of the claim: positive for a plaintiff, negative for a defendant. */
  expectedClaimCents: number;
  judgmentNetCents: number;
  /** The offer with the same sign as `expectedClaimCents`. Null without an offer, as are the next three. */
  signedOfferCents: number | null;
  settlementNetCents: number | null;
  netVerdict: Verdict | null;
  netDifferenceCents: number | null;
  /**
   * The least a plaintiff should accept, or the most a defendant should pay. If it is negative,
   * every settlement is better for a plaintiff, and none is for a defendant.
   */
  breakEvenOfferCents: number;
  /** On the basis of `chart`. */
  breakEvenProbability: BreakEvenProbability;
  chart: SettlementChart;
};
