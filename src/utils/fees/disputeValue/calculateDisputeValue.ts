import { sumBy } from '../../money/arithmetic';
import { MAXIMUM_VALUE_CENTS } from '../inputSchemas';
import type { DisputeValueInput } from './disputeValueInput';

/** One summand of a value: `quantity` times `unitCents`. */
export type ValueTerm = {
  type: 'months' | 'arrears' | 'claim' | 'counterclaim';
  quantity: number;
  unitCents: number;
  amountCents: number;
  /** False for an entered amount that the provision leaves out of the value. */
  isCounted: boolean;
};

export type DisputeValue = {
  valueCents: number;
  /** True if the terms exceed the statutory maximum (§ 39 Abs. 2 GKG), which is then the value. */
  isCapped: boolean;
  terms: ValueTerm[];
  provision: string;
};

type Valuation = Pick<DisputeValue, 'terms' | 'provision'>;
type InputOf<Kind> = Extract<DisputeValueInput, { kind: Kind }>;

/** The longest period that counts, by kind of dispute or area of recurring payments. */
const PERIODS = {
  eviction: { monthCount: 12, provision: '§\u00A041 Abs.\u00A02 GKG' },
  rentIncrease: { monthCount: 12, provision: '§\u00A041 Abs.\u00A05 GKG' },
  rentReduction: { monthCount: 12, provision: '§\u00A041 Abs.\u00A05 GKG' },
  dismissal: { monthCount: 3, provision: '§\u00A042 Abs.\u00A02 GKG' },
  civil: { monthCount: 42, provision: '§\u00A048 Abs.\u00A01 GKG, §\u00A09 ZPO' },
  employment: { monthCount: 36, provision: '§\u00A042 Abs.\u00A01 GKG' },
  publicLaw: { monthCount: 36, provision: '§\u00A042 Abs.\u00A01 GKG' },
};
const ARREARS_PROVISION = '§\u00A042 Abs.\u00A03 GKG';

function createAmountTerm(type: ValueTerm['type'], cents: number, isCounted = true): ValueTerm {
  return { type, quantity: 1, unitCents: cents, amountCents: cents, isCounted };
}

function evaluatePeriod(
  { monthCount, provision }: { monthCount: number; provision: string },
  input: { monthlyCents: number; disputedMonthCount?: number },
): Valuation {
  const unitCents = input.monthlyCents;
  const quantity = Math.min(monthCount, input.disputedMonthCount ?? monthCount);
  const amountCents = quantity * unitCents;
  return {
    terms: [{ type: 'months', quantity, unitCents, amountCents, isCounted: true }],
    provision,
  };
}

/** Wiederkehrende Leistungen. Arrears are added, except before a labour court. */
function evaluateRecurringPayments(input: InputOf<'recurringPayments'>): Valuation {
  const { terms, provision } = evaluatePeriod(PERIODS[input.area], input);
  if (input.arrearsCents === 0) {
    return { terms, provision };
  }
  return {
    terms: [...terms, createAmountTerm('arrears', input.arrearsCents, input.area !== 'employment')],
    provision: `${provision}, ${ARREARS_PROVISION}`,
  };
}

/** Widerklage: added to the claim, but on the same subject only the higher one counts. */
function evaluateCounterclaim(input: InputOf<'counterclaim'>): Valuation {
  const { claimCents, counterclaimCents, isSameSubject } = input;
  const isClaimHigher = claimCents >= counterclaimCents;
  return {
    terms: [
      createAmountTerm('claim', claimCents, !isSameSubject || isClaimHigher),
      createAmountTerm('counterclaim', counterclaimCents, !isSameSubject || !isClaimHigher),
    ],
    provision: isSameSubject
      ? '§\u00A045 Abs.\u00A01 S.\u00A03 GKG'
      : '§\u00A045 Abs.\u00A01 S.\u00A01 GKG',
  };
}

function evaluateInput(input: DisputeValueInput): Valuation {
  switch (input.kind) {
    case 'recurringPayments':
      return evaluateRecurringPayments(input);
    case 'counterclaim':
      return evaluateCounterclaim(input);
    case 'severalClaims':
      return {
        terms: input.claimsCents.map(claimCents => createAmountTerm('claim', claimCents)),
        provision: '§\u00A039 Abs.\u00A01 GKG',
      };
    default:
      return evaluatePeriod(PERIODS[input.kind], input);
  }
}

/** Streitwert under the current GKG. Interest and costs are no part of it (§ 43 Abs. 1 GKG). */
export function calculateDisputeValue(input: DisputeValueInput): DisputeValue {
  const { terms, provision } = evaluateInput(input);
  const sumCents = sumBy(terms, term => (term.isCounted ? term.amountCents : 0));
  return {
    valueCents: Math.min(sumCents, MAXIMUM_VALUE_CENTS),
    isCapped: sumCents > MAXIMUM_VALUE_CENTS,
    terms,
    provision,
  };
}
