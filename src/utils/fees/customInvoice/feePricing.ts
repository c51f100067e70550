import type { FeeTable } from '../../law/feeTables';
import type { LawVersion } from '../../law/lawVersions';
import type { ScheduleAmount } from '../../law/scheduleAmount';
import { findScheduleAmount } from '../../law/schedules';
import { type AmountRange, createAmountRange } from '../amountRange';
import { MAXIMUM_FEE_RATE, MINIMUM_FEE_RATE } from '../inputSchemas';
import type { Invoice } from '../invoice/invoice';

/** The code of a fee outside the schedule: a consultation (§ 34 RVG), or a freely chosen rate. */
export const NO_CODE = '';
export const BUSINESS_FEE_CODE = '2300';
/** The business fee in social law, which is an amount within a range. */
export const RANGE_BUSINESS_FEE_CODE = '2302';
/** Beratungshilfegebühr: a gross amount, beside which no expenses are charged. */
export const ADVICE_AID_CLIENT_FEE_CODE = '2500';
/** Postage and telecommunication at actual cost, which excludes the allowance of VV 7002. */
export const ACTUAL_POSTAGE_CODE = '7001';

/** The bounds of a rate that the schedule does not limit to a range. */
export const FREE_RATE_BOUNDS = { minimumRate: MINIMUM_FEE_RATE, maximumRate: MAXIMUM_FEE_RATE };

/** Entries that follow from the client count, the travel and copies inputs, or automatically. */
const CODES_WITH_OWN_INPUT = ['1008', '7000', '7002', '7003', '7004', '7005', '7006', '7008'];

/** Which fields an item with a given code takes, with their defaults and bounds. */
export type FeePricing =
  /** Takes `valueCents` and `rate`. */
  | { kind: 'rate'; defaultRate: number; minimumRate: number; maximumRate: number }
  /** Takes `amountCents` within the range, and `quantity`. */
  | ({ kind: 'range'; defaultCents: number } & AmountRange)
  /** Takes `quantity`. */
  | { kind: 'fixed'; amountCents: number }
  /** Has no amount of its own: takes `valueCents` and `rate`, or `amountCents` and `description`. */
  | { kind: 'derived' }
  /** An expense at its actual cost: takes `amountCents` and `description`. */
  | { kind: 'actual' }
  /** Cannot be billed; `reason` is a key of the error catalog. */
  | {
      kind: 'unavailable';
      reason: 'codeNotPickable' | 'codeNotInLawVersion' | 'codeNeedsTreasury';
    };

/** The treasury pays value-based fees from the table of § 49 RVG. */
export function getFeeTable(payer: Invoice['payer']): FeeTable {
  return payer === 'treasury' ? 'legalAid' : 'rvg';
}

export function isPickableCode(code: string): boolean {
  return !CODES_WITH_OWN_INPUT.includes(code);
}

/** A range defaults to its midpoint, or to its Schwellengebühr (VV 2300, 2302) if it has one. */
function convertToPricing(amount: ScheduleAmount, payer: Invoice['payer']): FeePricing {
  switch (amount.kind) {
    case 'rate':
      return { kind: 'rate', defaultRate: amount.rateThousandths / 1000, ...FREE_RATE_BOUNDS };
    case 'rateRange': {
      const { minimumRateThousandths, maximumRateThousandths } = amount;
      const midpointThousandths = Math.round((minimumRateThousandths + maximumRateThousandths) / 2);
      return {
        kind: 'rate',
        defaultRate: (amount.thresholdRateThousandths ?? midpointThousandths) / 1000,
        minimumRate: minimumRateThousandths / 1000,
        maximumRate: maximumRateThousandths / 1000,
      };
    }
    case 'range': {
      if (payer === 'treasury' && amount.appointedCents !== undefined) {
        return { kind: 'fixed', amountCents: amount.appointedCents };
      }
      const range = createAmountRange(amount.minimumCents, amount.maximumCents);
      return {
        kind: 'range',
        ...range,
        defaultCents: amount.thresholdCents ?? range.midpointCents,
      };
    }
    case 'appointedOnly':
      return payer === 'treasury'
        ? { kind: 'fixed', amountCents: amount.appointedCents }
        : { kind: 'unavailable', reason: 'codeNeedsTreasury' };
    case 'fixed':
      return { kind: 'fixed', amountCents: amount.amountCents };
    case 'actual':
      return { kind: 'actual' };
    default:
      return { kind: 'derived' };
  }
}

export function getFeePricing(
  code: string,
  lawVersion: LawVersion,
  payer: Invoice['payer'],
): FeePricing {
  if (code === NO_CODE) {
    return { kind: 'derived' };
  }
  if (!isPickableCode(code)) {
    return { kind: 'unavailable', reason: 'codeNotPickable' };
  }
  const amount = findScheduleAmount('VV', code, lawVersion);
  return amount
    ? convertToPricing(amount, payer)
    : { kind: 'unavailable', reason: 'codeNotInLawVersion' };
}

/** False for expenses and VV 2500, which take no VV 1008 increase and no credit. */
export function isRegularFee(code: string, pricing: FeePricing): boolean {
  return pricing.kind !== 'actual' && code !== ADVICE_AID_CLIENT_FEE_CODE;
}
