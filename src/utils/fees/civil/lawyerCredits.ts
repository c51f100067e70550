import { getLimit } from '../../law/lawData';
import type { CostLine, LineType } from '../invoice/costLine';
import {
  calculateUnboundedCents,
  createCreditLine,
  type Credit,
  createRatedValue,
} from '../invoice/feeLines';
import type { Side } from '../invoice/invoice';
import type { CivilInput, InstanceInput } from './civilInput';
import {
  createOperatingLine,
  getBusinessFee,
  getPaymentOrderFee,
  getProceedingsFee,
  type LawyerTable,
  type OperatingFee,
} from './operatingFees';
import { getLawsuitAfterPaymentOrder, listEarlierInstances } from './procedureFacts';

const BUSINESS_FEE_PROVISION = 'Vorbem.\u00A03 Abs.\u00A04 VV RVG';
const REMITTAL_PROVISION = 'Vorbem.\u00A03 Abs.\u00A06 VV RVG';

/** The fee that a credit reduces, and the table that prices the invoice. */
type CreditTarget = { fee: OperatingFee; line: CostLine; table: LawyerTable };

/** A credit uses the earlier matter's law version and the lower of the two values. */
function createCredit(
  type: LineType,
  provision: string,
  earlierFee: OperatingFee,
  rateThousandths: number,
  target: CreditTarget,
): Credit {
  // Legal aid does not cover out-of-court work, so a business fee is always a § 13 fee.
  const table = earlierFee.type === 'businessFee' ? 'rvg' : target.table;
  const rated = createRatedValue(
    { table, lawVersion: earlierFee.lawVersion },
    rateThousandths,
    Math.min(earlierFee.valueCents, target.fee.valueCents),
  );
  const amountCents = calculateUnboundedCents(rated);
  return { type, code: earlierFee.code, provision, rated, amountCents };
}

function createFullCreditLine(
  type: LineType,
  provision: string,
  earlierFee: OperatingFee,
  target: CreditTarget,
): CostLine {
  const rateThousandths = earlierFee.rateThousandths + earlierFee.increaseThousandths;
  const credit = createCredit(type, provision, earlierFee, rateThousandths, target);
  return createCreditLine(credit, target.line);
}

/**
 * Anrechnung der Geschäftsgebühr: half the increased rate, at most 0.75. On a treasury invoice, the
 * difference between the § 13 and § 49 fees absorbs the credit first (§ 58 Abs. 2 RVG).
 */
export function createBusinessFeeCreditLine(
  input: CivilInput,
  side: Side,
  target: CreditTarget,
): CostLine | null {
  if (side !== 'own' || !input.outOfCourt?.isCredited) {
    return null;
  }
  const businessFee = getBusinessFee(input, input.outOfCourt);
  const rateThousandths = Math.min(
    (businessFee.rateThousandths + businessFee.increaseThousandths) / 2,
    getLimit('maximumBusinessFeeCreditThousandths', businessFee.lawVersion),
  );
  const credit = createCredit(
    'businessFeeCredit',
    BUSINESS_FEE_PROVISION,
    businessFee,
    rateThousandths,
    target,
  );
  const differenceCents =
    createOperatingLine(target.fee, 'rvg').amountCents - target.line.amountCents;
  return createCreditLine(credit, target.line, Math.min(differenceCents, credit.amountCents));
}

/** Zurückverweisung: the latest proceedings fee at the same level, unless § 15 Abs. 5 RVG applies. */
function createRemittalCreditLine(
  input: CivilInput,
  rerun: InstanceInput,
  side: Side,
  target: CreditTarget,
): CostLine | null {
  const earlier = listEarlierInstances(input, rerun).pop();
  if (!earlier || rerun.isCreditExpired) {
    return null;
  }
  const earlierFee = getProceedingsFee(input, earlier, side);
  return createFullCreditLine('remittalCredit', REMITTAL_PROVISION, earlierFee, target);
}

/** The credit against the proceedings fee of `instance`; at most one earlier fee qualifies. */
export function createInstanceCreditLine(
  input: CivilInput,
  instance: InstanceInput,
  side: Side,
  target: CreditTarget,
): CostLine | null {
  if (instance.isRemitted) {
    return createRemittalCreditLine(input, instance, side, target);
  }
  if (!input.paymentOrder) {
    return instance === input.instances[0]
      ? createBusinessFeeCreditLine(input, side, target)
      : null;
  }
  if (instance !== getLawsuitAfterPaymentOrder(input)) {
    return null;
  }
  const earlierFee = getPaymentOrderFee(input, input.paymentOrder, side);
  const provision = `Anm. zu VV\u00A0${earlierFee.code}`;
  return createFullCreditLine('paymentOrderCredit', provision, earlierFee, target);
}
