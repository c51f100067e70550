import type { LawVersion } from '../../law/lawVersions';
import { getRateThousandths, getScheduleAmount } from '../../law/schedules';
import { convertToThousandths } from '../../money/arithmetic';
import type { CostLine, LineType } from '../invoice/costLine';
import { calculateClientIncreaseThousandths, createRateLine } from '../invoice/feeLines';
import type { Side } from '../invoice/invoice';
import type { CivilInput, InstanceInput, OutOfCourtInput, PaymentOrderInput } from './civilInput';
import { CODES_BY_BRANCH } from './courtBranches';
import { getPlaintiffSide, isEndedBeforeGrounds } from './procedureFacts';

/** § 13 RVG or § 49 RVG. */
export type LawyerTable = 'rvg' | 'legalAid';

/**
 * Betriebsgebühr: the business or proceedings fee of one matter, before a table prices it. Only
 * these fees take the VV 1008 increase, and only they are credited against each other.
 */
export type OperatingFee = {
  type: LineType;
  code: string;
  lawVersion: LawVersion;
  /** The rate before the increase. */
  rateThousandths: number;
  increaseThousandths: number;
  valueCents: number;
};

export function createOperatingLine(fee: OperatingFee, table: LawyerTable): CostLine {
  return createRateLine(
    fee.type,
    fee.code,
    { table, lawVersion: fee.lawVersion },
    fee.rateThousandths,
    fee.valueCents,
    fee.increaseThousandths,
  );
}

/** Geschäftsgebühr (VV 2300). */
export function getBusinessFee(input: CivilInput, outOfCourt: OutOfCourtInput): OperatingFee {
  const { lawVersion } = outOfCourt;
  return {
    type: 'businessFee',
    code: '2300',
    lawVersion,
    rateThousandths: convertToThousandths(outOfCourt.businessFeeRate),
    increaseThousandths: calculateClientIncreaseThousandths(input.own.clientCount, lawVersion),
    valueCents: outOfCourt.disputeValueCents,
  };
}

/** Schwellengebühr (Anm. 1 to VV 2300): a higher rate requires extensive or difficult work. */
export function isBusinessFeeAboveThreshold(rate: number, lawVersion: LawVersion): boolean {
  const { thresholdRateThousandths } = getScheduleAmount('VV', '2300', lawVersion, 'rateRange');
  return convertToThousandths(rate) > (thresholdRateThousandths ?? Infinity);
}

function getCourtStageFee(
  type: LineType,
  code: string,
  input: CivilInput,
  stage: InstanceInput | PaymentOrderInput,
  side: Side,
): OperatingFee {
  const lawVersion = stage.lawVersions[side];
  return {
    type,
    code,
    lawVersion,
    rateThousandths: getRateThousandths('VV', code, lawVersion),
    increaseThousandths: calculateClientIncreaseThousandths(input[side].clientCount, lawVersion),
    valueCents: stage.disputeValueCents,
  };
}

/** Mahnverfahren: VV 3305 for the applicant, VV 3307 for the respondent. */
export function getPaymentOrderFee(
  input: CivilInput,
  paymentOrder: PaymentOrderInput,
  side: Side,
): OperatingFee {
  const code = side === getPlaintiffSide(input) ? '3305' : '3307';
  return getCourtStageFee('paymentOrderFee', code, input, paymentOrder, side);
}

/** Verfahrensgebühr: reduced for the respondent to an appeal that is withdrawn before the grounds. */
export function getProceedingsFee(
  input: CivilInput,
  instance: InstanceInput,
  side: Side,
): OperatingFee {
  const codes = CODES_BY_BRANCH[input.courtBranch].lawyer[instance.level];
  const isReduced =
    instance.ending === 'withdrawal' &&
    isEndedBeforeGrounds(instance) &&
    side !== instance.appellant;
  return isReduced
    ? getCourtStageFee('reducedProceedingsFee', codes.reducedProceedings, input, instance, side)
    : getCourtStageFee('proceedingsFee', codes.proceedings, input, instance, side);
}

/** Verfahrensdifferenzgebühr: the reduced proceedings fee on an additional settlement value. */
export function getExtraValueFee(
  input: CivilInput,
  instance: InstanceInput,
  side: Side,
): OperatingFee {
  const code = CODES_BY_BRANCH[input.courtBranch].lawyer[instance.level].reducedProceedings;
  const fee = getCourtStageFee('extraValueProceedingsFee', code, input, instance, side);
  fee.valueCents = instance.extraSettlementValueCents;
  return fee;
}

/** Terminsvertreter (VV 3401): half the main lawyer's rate, and the VV 1008 increase in full. */
export function getSubstituteFee(mainFee: OperatingFee): OperatingFee {
  return {
    type: 'substituteProceedingsFee',
    code: '3401',
    lawVersion: mainFee.lawVersion,
    rateThousandths: mainFee.rateThousandths / 2,
    increaseThousandths: mainFee.increaseThousandths,
    valueCents: mainFee.valueCents,
  };
}
