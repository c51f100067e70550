import type { FeeTable } from '../../law/feeTables';
import type { LawVersion } from '../../law/lawVersions';
import type { Schedule } from '../../law/scheduleAmount';

/** Every type of line, with the id of the help article that explains it. */
export const HELP_ID_BY_LINE_TYPE = {
  valueFee: 'feeRate',
  businessFee: 'businessFee',
  proceedingsFee: 'proceedingsFee',
  reducedProceedingsFee: 'earlyTermination',
  extraValueProceedingsFee: 'extraSettlementValue',
  hearingFee: 'hearingFee',
  defaultHearingFee: 'defaultJudgment',
  settlementFee: 'settlementFee',
  extraValueSettlementFee: 'extraSettlementValue',
  extensiveEvidenceFee: 'extensiveEvidence',
  substituteProceedingsFee: 'substituteLawyer',
  substituteHearingFee: 'substituteLawyer',
  paymentOrderFee: 'paymentOrder',
  enforcementOrderFee: 'paymentOrder',
  businessFeeCredit: 'businessFeeCredit',
  remittalCredit: 'remittal',
  paymentOrderCredit: 'paymentOrder',
  feeCredit: 'feeCredit',
  feeCap: 'feeCap',
  courtFee: 'courtFee',
  labourCourtFee: 'labourCourt',
  onlineCourtFee: 'onlineProcedure',
  paymentOrderCourtFee: 'paymentOrder',
  courtSettlementFee: 'extraSettlementValue',
  rerunCourtFee: 'remittal',
  courtOutlays: 'courtOutlays',
  basicFee: 'basicFee',
  defenceProceedingsFee: 'defenceProceedingsFee',
  trialDayFee: 'trialDayFee',
  nonTrialHearingFee: 'nonTrialHearing',
  longHearingDayFee: 'longHearingDay',
  disposalFee: 'disposalFee',
  confiscationFee: 'confiscationFee',
  /** Any VV entry picked for a custom invoice; its label is the entry's title. */
  scheduleFee: 'customInvoice',
  copies: 'fileInspection',
  colorCopies: 'fileInspection',
  fileShipping: 'fileInspection',
  mileage: 'travel',
  fare: 'travel',
  absenceAllowance: 'travel',
  overnightCosts: 'travel',
  incidentalCosts: 'travel',
  disbursement: 'disbursements',
  vatFreeDisbursement: 'disbursements',
  advanceReceived: 'advancesReceived',
  expenseAllowance: 'expenseAllowance',
  vat: 'vat',
} as const;

export type LineType = keyof typeof HELP_ID_BY_LINE_TYPE;

/** A rate applied to the 1.0 fee of a value. */
export type RatedValue = {
  table: FeeTable;
  lawVersion: LawVersion;
  rateThousandths: number;
  baseValueCents: number;
  fullFeeCents: number;
};

/** How a line's amount was computed. The Breakdown, the help screen and shared text render it. */
export type LineBasis =
  /** `increaseThousandths` is the VV 1008 part of the rate; `bound` says which limit set the amount. */
  | {
      kind: 'rate';
      rated: RatedValue;
      increaseThousandths: number;
      bound: 'minimum' | 'maximum' | null;
    }
  /**
   * `unlimitedCents` is the credit before any limit. `absorbedCents` of it is set against the
   * difference between the § 13 and § 49 fees instead (§ 58 Abs. 2 RVG). `rated` is null for a
   * credit that is not based on a value.
   */
  | {
      kind: 'credit';
      provision: string;
      rated: RatedValue | null;
      unlimitedCents: number;
      absorbedCents: number;
    }
  /** Fees of `uncappedCents` are reduced to `limitCents`, the fee that `rated` describes. */
  | { kind: 'cap'; provision: string; rated: RatedValue; limitCents: number; uncappedCents: number }
  /** § 37 GKG: only the fee on `rated` in excess of that on `chargedValueCents` is due. */
  | { kind: 'rerun'; rated: RatedValue; chargedValueCents: number; chargedFeeCents: number }
  /** The fee does not arise under `provision`. */
  | { kind: 'lapsed'; provision: string }
  /** Betragsrahmengebühr: `quantity` times `unitCents`, an amount within the range. */
  | {
      kind: 'range';
      minimumCents: number;
      midpointCents: number;
      maximumCents: number;
      quantity: number;
      unitCents: number;
    }
  | { kind: 'quantity'; unit: 'km' | 'page' | 'trip' | 'fee'; quantity: number; unitCents: number }
  /** The midpoint, or for appointed counsel the fixed amount, of the fee `sourceCode`. */
  | { kind: 'sameAs'; sourceCode: string; isMidpoint: boolean }
  | { kind: 'percentage'; basisPoints: number; baseCents: number; maximumCents: number | null }
  /** The amount as entered; `description` is the user's own text and may be empty. */
  | { kind: 'entered'; description: string };

export type CostLine = {
  type: LineType;
  /** Null with an empty `code` on a line that has no schedule number, such as a cap. */
  schedule: Schedule | null;
  code: string;
  helpId: (typeof HELP_ID_BY_LINE_TYPE)[LineType];
  /** Negative for a credit, a cap and an advance received. */
  amountCents: number;
  basis: LineBasis;
};

export function createLine(
  type: LineType,
  schedule: Schedule | null,
  code: string,
  amountCents: number,
  basis: LineBasis,
): CostLine {
  return { type, schedule, code, helpId: HELP_ID_BY_LINE_TYPE[type], amountCents, basis };
}

/** An amount that the user entered. The line has no schedule number. */
export function createEnteredLine(type: LineType, amountCents: number, description = ''): CostLine {
  return createLine(type, null, '', amountCents, { kind: 'entered', description });
}

export function sumLineCents(lines: readonly CostLine[]): number {
  // An index loop: this runs several times per invoice, and callbacks are slow on Hermes.
  let sumCents = 0;
  for (let index = 0; index < lines.length; index++) {
    sumCents += lines[index]?.amountCents ?? 0;
  }
  return sumCents;
}
