import { getRateThousandths } from '../../law/schedules';
import { type CostLine, createLine, type LineType, sumLineCents } from '../invoice/costLine';
import {
  calculateFeeCents,
  createCapLine,
  createCreditLine,
  createScheduleLine,
  createRatedValue,
  type Tariff,
} from '../invoice/feeLines';
import { buildCourtInvoice, type Invoice } from '../invoice/invoice';
import type { CivilInput, InstanceInput, PaymentOrderInput } from './civilInput';
import { CODES_BY_BRANCH } from './courtBranches';
import { findLapseProvision, getCourtFeeCode } from './courtFeeReduction';
import {
  getExtraValueCents,
  getLawsuitAfterPaymentOrder,
  getOriginalInstance,
  listEarlierInstances,
} from './procedureFacts';

function getTariff(stage: InstanceInput | PaymentOrderInput): Tariff {
  return { table: 'gkg', lawVersion: stage.lawVersions.court };
}

function createLapsedLine(type: LineType, code: string, provision: string): CostLine {
  return createLine(type, 'KV', code, 0, { kind: 'lapsed', provision });
}

/** KV 8100 arises only for an enforcement order, and lapses with the fee of the lawsuit. */
function findPaymentOrderLapseProvision(
  input: CivilInput,
  paymentOrder: PaymentOrderInput,
): string | null {
  if (input.courtBranch === 'labour' && !paymentOrder.hasEnforcementOrder) {
    return 'KV\u00A08100';
  }
  const lawsuit = getLawsuitAfterPaymentOrder(input);
  if (!lawsuit || !findLapseProvision(input.courtBranch, lawsuit)) {
    return null;
  }
  return lawsuit.ending === 'settlement' ? 'Vorbem.\u00A08 KV GKG' : 'Anm. zu KV\u00A08100';
}

/** Mahnverfahren (KV 1100, 8100) on `valueCents`. */
function createPaymentOrderLine(
  input: CivilInput,
  paymentOrder: PaymentOrderInput,
  valueCents: number,
): CostLine {
  const code = CODES_BY_BRANCH[input.courtBranch].paymentOrderCourtFee;
  const lapseProvision = findPaymentOrderLapseProvision(input, paymentOrder);
  return lapseProvision
    ? createLapsedLine('paymentOrderCourtFee', code, lapseProvision)
    : createScheduleLine('paymentOrderCourtFee', code, getTariff(paymentOrder), valueCents);
}

/** Anm. 1 to KV 1210: the payment order's fee, with its minimum, on the value that passes over. */
function createPaymentOrderCreditLine(
  input: CivilInput,
  instance: InstanceInput,
  feeLine: CostLine,
): CostLine | null {
  const { paymentOrder } = input;
  if (!paymentOrder || instance !== getLawsuitAfterPaymentOrder(input)) {
    return null;
  }
  const valueCents = Math.min(paymentOrder.disputeValueCents, instance.disputeValueCents);
  const { code, amountCents, basis } = createPaymentOrderLine(input, paymentOrder, valueCents);
  if (basis.kind !== 'rate') {
    return null;
  }
  const provision = `Anm. zu KV\u00A0${CODES_BY_BRANCH[input.courtBranch].court.first.general}`;
  return createCreditLine(
    { type: 'paymentOrderCredit', code, provision, rated: basis.rated, amountCents },
    feeLine,
  );
}

function getChargedValueCents(input: CivilInput, rerun: InstanceInput): number {
  return Math.max(...listEarlierInstances(input, rerun).map(earlier => earlier.disputeValueCents));
}

/** § 37 GKG: a rerun costs only the difference that a higher value makes. */
function createRerunLine(input: CivilInput, rerun: InstanceInput, code: string): CostLine {
  const tariff = getTariff(rerun);
  const rateThousandths = getRateThousandths('KV', code, tariff.lawVersion);
  const rated = createRatedValue(tariff, rateThousandths, rerun.disputeValueCents);
  const chargedValueCents = getChargedValueCents(input, rerun);
  const chargedFeeCents = calculateFeeCents(
    createRatedValue(tariff, rateThousandths, chargedValueCents),
  );
  const amountCents = Math.max(calculateFeeCents(rated) - chargedFeeCents, 0);
  return createLine('rerunCourtFee', 'KV', code, amountCents, {
    kind: 'rerun',
    rated,
    chargedValueCents,
    chargedFeeCents,
  });
}

/** The fee with the KV number `code`, and the credit of a preceding payment order. */
function createFeeLines(input: CivilInput, instance: InstanceInput, code: string): CostLine[] {
  if (instance.isRemitted) {
    return [createRerunLine(input, instance, code)];
  }
  const { type } = CODES_BY_BRANCH[input.courtBranch].court[instance.level];
  const feeLine = createScheduleLine(type, code, getTariff(instance), instance.disputeValueCents);
  const creditLine = createPaymentOrderCreditLine(input, instance, feeLine);
  return creditLine ? [feeLine, creditLine] : [feeLine];
}

/** The ending of a rerun does not change the rate of the instance that it continues. */
function getChargedCode(input: CivilInput, instance: InstanceInput): string {
  return getCourtFeeCode(input.courtBranch, getOriginalInstance(input, instance));
}

/** Vergleichsgebühr (KV 1900), capped together with the general fee (§ 36 Abs. 3 GKG). */
function createSettlementLines(input: CivilInput, instance: InstanceInput): CostLine[] {
  const code = CODES_BY_BRANCH[input.courtBranch].settlementCourtFee;
  if (!code) {
    return [];
  }
  const tariff = getTariff(instance);
  const extraValueCents = getExtraValueCents(instance);
  const line = createScheduleLine('courtSettlementFee', code, tariff, extraValueCents);
  const generalRateThousandths = getRateThousandths(
    'KV',
    getChargedCode(input, instance),
    tariff.lawVersion,
  );
  const generalValueCents = instance.isRemitted
    ? Math.max(instance.disputeValueCents, getChargedValueCents(input, instance))
    : instance.disputeValueCents;
  const capLine = createCapLine(
    calculateFeeCents(createRatedValue(tariff, generalRateThousandths, generalValueCents)) +
      line.amountCents,
    createRatedValue(tariff, generalRateThousandths, generalValueCents + extraValueCents),
  );
  return capLine ? [line, capLine] : [line];
}

export function buildPaymentOrderCourtInvoice(
  input: CivilInput,
  paymentOrder: PaymentOrderInput,
): Invoice {
  const line = createPaymentOrderLine(input, paymentOrder, paymentOrder.disputeValueCents);
  return buildCourtInvoice([line], paymentOrder.lawVersions.court);
}

export function buildInstanceCourtInvoice(input: CivilInput, instance: InstanceInput): Invoice {
  const { type, general } = CODES_BY_BRANCH[input.courtBranch].court[instance.level];
  const lapseProvision = findLapseProvision(input.courtBranch, instance);
  const lines = lapseProvision
    ? [createLapsedLine(type, general, lapseProvision)]
    : createFeeLines(input, instance, getChargedCode(input, instance));
  if (getExtraValueCents(instance) > 0) {
    lines.push(...createSettlementLines(input, instance));
  }
  if (instance.courtOutlaysCents > 0) {
    lines.push(
      createLine('courtOutlays', 'KV', '9005', instance.courtOutlaysCents, {
        kind: 'entered',
        description: '',
      }),
    );
  }
  return buildCourtInvoice(lines, instance.lawVersions.court);
}

/** The fee due when the instance begins (§ 6 Abs. 1 GKG), before its ending can reduce it. */
export function calculateFilingFeeCents(input: CivilInput, instance: InstanceInput): number {
  const code = instance.isRemitted
    ? getChargedCode(input, instance)
    : CODES_BY_BRANCH[input.courtBranch].court[instance.level].general;
  return sumLineCents(createFeeLines(input, instance, code));
}
