import { getLimit } from '../../law/lawData';
import { LAW_VERSIONS, type LawVersion } from '../../law/lawVersions';
import { convertToThousandths, sumBy } from '../../money/arithmetic';
import { type CostLine, type RatedValue, sumLineCents } from '../invoice/costLine';
import {
  calculateUnboundedCents,
  createCreditLine,
  type Credit,
  createRatedValue,
  type Tariff,
} from '../invoice/feeLines';
import type { CreditInput, FeeItem } from './customInvoiceInput';
import { NO_CODE, RANGE_BUSINESS_FEE_CODE } from './feePricing';

const CREDIT_PROVISION = '§\u00A015a RVG';
const JOINT_LIMIT_PROVISION = '§\u00A015a Abs.\u00A02 RVG';

/** Before § 15a Abs. 2 RVG existed, every credit counted in full (BGH I ZB 55/16). */
const JOINT_LIMIT_SINCE: LawVersion = '2021-01-01';
/** "Ganz oder teilweise"; the earlier wording covered partial credits only. */
const JOINT_LIMIT_OF_FULL_CREDITS_SINCE: LawVersion = '2025-06-01';

/** A credit by rate uses the earlier matter's law version and the lower of the two values. */
function resolveCredit(credit: CreditInput, target: FeeItem, tariff: Tariff): Credit {
  const commonFields = {
    type: 'feeCredit',
    code: credit.code,
    provision: CREDIT_PROVISION,
  } as const;
  if (credit.kind === 'amount') {
    return { ...commonFields, rated: null, amountCents: credit.amountCents };
  }
  const rated = createRatedValue(
    { table: tariff.table, lawVersion: credit.lawVersion ?? tariff.lawVersion },
    convertToThousandths(credit.rate),
    Math.min(credit.valueCents, target.valueCents ?? Infinity),
  );
  return { ...commonFields, rated, amountCents: calculateUnboundedCents(rated) };
}

/** The proceedings fees of Teil 3 VV RVG are credited in full, business fees by half. */
function isFullCredit({ code }: Credit): boolean {
  return code.startsWith('3');
}

/**
 * The credit at the highest rate on the sum of the values. It uses the latest law version among
 * the credits, so that it is never below a single one of them.
 */
function calculateValueLimitCents(
  ratedValues: RatedValue[],
  target: FeeItem,
  tariff: Tariff,
): number {
  const lawVersion = LAW_VERSIONS.filter(version =>
    ratedValues.some(rated => rated.lawVersion === version),
  ).pop();
  const ratedLimit = createRatedValue(
    { table: tariff.table, lawVersion: lawVersion ?? tariff.lawVersion },
    Math.max(...ratedValues.map(rated => rated.rateThousandths)),
    Math.min(
      sumBy(ratedValues, rated => rated.baseValueCents),
      target.valueCents ?? Infinity,
    ),
  );
  return calculateUnboundedCents(ratedLimit);
}

/** Reduces each of `jointCredits` to what the earlier ones have left of `limitCents`. */
function limitCredits(credits: Credit[], jointCredits: Credit[], limitCents: number): Credit[] {
  let remainingCents = limitCents;
  return credits.map(credit => {
    if (!jointCredits.includes(credit)) {
      return credit;
    }
    const amountCents = Math.min(credit.amountCents, remainingCents);
    remainingCents -= amountCents;
    return amountCents < credit.amountCents
      ? { ...credit, amountCents, provision: JOINT_LIMIT_PROVISION }
      : credit;
  });
}

/** § 15a Abs. 2 RVG: Satz 2 for credits by rate, Satz 3 for credits of VV 2302. */
function applyJointLimits(credits: Credit[], target: FeeItem, tariff: Tariff): Credit[] {
  const { lawVersion } = tariff;
  if (lawVersion < JOINT_LIMIT_SINCE) {
    return credits;
  }
  const shouldLimitFullCredits = lawVersion >= JOINT_LIMIT_OF_FULL_CREDITS_SINCE;
  const valueCredits = credits.filter(
    credit => credit.rated !== null && (shouldLimitFullCredits || !isFullCredit(credit)),
  );
  const rangeCredits = credits.filter(
    credit => credit.rated === null && credit.code === RANGE_BUSINESS_FEE_CODE,
  );
  let limitedCredits = credits;
  if (valueCredits.length > 1) {
    const ratedValues = valueCredits.flatMap(credit => credit.rated ?? []);
    const limitCents = calculateValueLimitCents(ratedValues, target, tariff);
    limitedCredits = limitCredits(limitedCredits, valueCredits, limitCents);
  }
  if (rangeCredits.length > 1) {
    limitedCredits = limitCredits(
      limitedCredits,
      rangeCredits,
      getLimit('maximumRangeFeeCreditCents', lawVersion),
    );
  }
  return limitedCredits;
}

/** One line per credit against `target`, each limited to what is left of `targetLines`. */
export function createCreditLines(
  creditInputs: CreditInput[],
  target: FeeItem,
  targetLines: [CostLine, ...CostLine[]],
  tariff: Tariff,
): CostLine[] {
  const credits = creditInputs.map(credit => resolveCredit(credit, target, tariff));
  let remainingCents = sumLineCents(targetLines);
  return applyJointLimits(credits, target, tariff).map(credit => {
    const line = createCreditLine(credit, {
      ...targetLines[0],
      schedule: credit.code === NO_CODE ? null : 'VV',
      amountCents: remainingCents,
    });
    remainingCents += line.amountCents;
    return line;
  });
}
