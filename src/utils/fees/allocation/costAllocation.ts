import type { CostRule } from '../civil/civilInput';
import type { Ending, StageType } from '../invoice/costReport';
import type { Side } from '../invoice/invoice';

export type CentsBySide = Record<Side, number>;

/** Why a rule applies that nobody entered. */
export type DefaultRuleReason =
  /** The outcome is open, so the client is assumed to lose (Kostenrisiko). */
  | 'costRisk'
  /** § 98 ZPO */
  | 'settlement'
  /** § 91 ZPO, against the defaulting party */
  | 'default'
  /** § 91 ZPO, against the defendant */
  | 'acknowledgment'
  /** § 269 Abs. 3, § 516 Abs. 3 ZPO */
  | 'withdrawal'
  /** § 97 Abs. 1 ZPO */
  | 'rejectionOrder'
  /** § 692 Abs. 1 Nr. 3, § 699 Abs. 3 ZPO, against the respondent */
  | 'paymentOrder';

export type AppliedCostRule = {
  rule: CostRule;
  /** Null if the rule was entered, for this stage or for the one that it is inherited from. */
  defaultReason: DefaultRuleReason | null;
  /** The stage has no rule of its own and takes that of a later instance. */
  isInherited: boolean;
  /** The parties agreed the rule in a settlement; otherwise the court decided it. */
  isAgreed: boolean;
};

export type LawyerCostAllocation = {
  /** Why each side keeps its own costs; null if they are shared by quota. */
  exclusion: 'eachBearsOwnCosts' | 'labourFirstInstance' | null;
  /** The § 13 invoices: net for a side that deducts input tax, credited as § 15a Abs. 3 RVG allows. */
  recoverableCents: CentsBySide;
  totalCents: number;
  /** With an `exclusion`, equal to `recoverableCents`. */
  shareCents: CentsBySide;
  /** The client's recoverable costs minus the client's share. */
  balanceCents: number;
};

export type CourtAdvance = {
  payer: Side;
  /** Why nothing is advanced: § 122 Abs. 1 ZPO or § 11 GKG. The amounts are then 0. */
  exemption: 'legalAid' | 'labourCourt' | null;
  /** The general fee before any reduction. */
  feeCents: number;
  /** `feeCents` and the outlays. */
  totalCents: number;
};

export type CourtCostAllocation = {
  totalCents: number;
  shareCents: CentsBySide;
  advance: CourtAdvance;
  /** The part of the advance above the payer's share: `appliedCents` plus `refundCents`. */
  surplusCents: number;
  /** Applied to the other side's share, which that side owes the payer. */
  appliedCents: number;
  /** Returned by the court to the payer. */
  refundCents: number;
  /** What the court still collects from each side. */
  outstandingCents: CentsBySide;
  /** The part of each share that is not collected because of legal aid. */
  waivedCents: CentsBySide;
  /** `appliedCents`, negative if the client owes it. */
  balanceCents: number;
};

/** Kostenausgleichung (§ 106 ZPO) for one court stage. A positive balance is owed to the client. */
export type StageAllocation = {
  /** The id, type, ending and remittal flag of the same stage in the `CostReport`. */
  id: string;
  type: StageType;
  ending: Ending | null;
  isRemitted: boolean;
  costRule: AppliedCostRule;
  lawyerCosts: LawyerCostAllocation;
  courtCosts: CourtCostAllocation;
  balanceCents: number;
};

export type BurdenTermType =
  /** Gross. */
  | 'outOfCourtInvoice'
  /** The gross § 13 invoices of all court stages. */
  | 'courtStageInvoices'
  /** Negative: the VAT on those invoices that the client deducts. */
  | 'inputTax'
  /** Negative: the court-stage invoices, which an aided client does not pay (§ 122 ZPO). */
  | 'legalAidRelief'
  | 'courtAdvances'
  | 'outstandingCourtCosts'
  /** Negative. */
  | 'courtRefunds'
  /** The cost order against the client. */
  | 'costOrderPayable'
  /** Negative: the cost order in the client's favour. */
  | 'costOrderReceivable'
  /** The part of that order that goes to an aided client's lawyer or the treasury (§ 126 ZPO). */
  | 'costOrderPassedOn'
  /** Negative: the business fee that the opponent pays as damages. */
  | 'awardedDamages';

export type BurdenTerm = { type: BurdenTermType; amountCents: number };

export type CostAllocation = {
  /** What the client bears once everyone has paid. */
  clientBurdenCents: number;
  /** The terms that sum to `clientBurdenCents`, in display order and without those of 0. */
  clientBurdenTerms: BurdenTerm[];
  opponentBurdenCents: number;
  /** The balance over all stages, positive when the opponent pays the client. */
  costOrderCents: number;
  /** The advance of the first court stage; `feeCents` is due at filing. Null without such a stage. */
  filingAdvance: CourtAdvance | null;
  /** The part of that fee that the client pays now: all or nothing. */
  clientFilingAdvanceCents: number;
  courtRefundCents: CentsBySide;
  /** The business fee with VV 7002 on the awarded value; net if the client deducts input tax. */
  awardedDamagesCents: number;
  /** The payment order and the instances. The out-of-court stage is outside the cost order. */
  stages: StageAllocation[];
};

/** The client's burden under each way in which the last instance can end. */
export type OutcomeComparison = {
  wonBurdenCents: number;
  lostBurdenCents: number;
  settledBurdenCents: number;
  settlementCostRule: CostRule;
};
