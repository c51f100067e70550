import type { CalculationOptions } from '../inputSchemas';
import {
  buildReport,
  buildStage,
  type CostReport,
  type ReportNote,
  type Stage,
} from '../invoice/costReport';
import type { CivilInput, InstanceInput, PaymentOrderInput } from './civilInput';
import { buildInstanceCourtInvoice, buildPaymentOrderCourtInvoice } from './courtInvoices';
import {
  buildInstanceInvoices,
  buildOutOfCourtInvoice,
  buildPaymentOrderInvoices,
} from './lawyerInvoices';
import { isBusinessFeeAboveThreshold } from './operatingFees';

function listNotes(input: CivilInput, stages: Stage[]): ReportNote[] {
  const { outOfCourt } = input;
  const notes: ReportNote[] = [];
  if (
    outOfCourt &&
    isBusinessFeeAboveThreshold(outOfCourt.businessFeeRate, outOfCourt.lawVersion)
  ) {
    notes.push('businessFeeAboveThreshold');
  }
  if (stages.some(stage => stage.invoices.some(invoice => invoice.legalAid))) {
    notes.push('legalAidTotalAtRegularFees');
  }
  if (
    input.own.hasLawyer &&
    input.instances.some(instance => instance.hasSubstitute || instance.travel)
  ) {
    notes.push('recoveryMayBeLimited');
  }
  return notes;
}

export function buildPaymentOrderStage(
  input: CivilInput,
  paymentOrder: PaymentOrderInput,
  vatRate: number,
): Stage {
  const invoices = buildPaymentOrderInvoices(input, paymentOrder, vatRate);
  invoices.push(buildPaymentOrderCourtInvoice(input, paymentOrder));
  return buildStage('paymentOrder', 'paymentOrder', invoices);
}

export function buildInstanceStage(
  input: CivilInput,
  instance: InstanceInput,
  vatRate: number,
): Stage {
  const invoices = buildInstanceInvoices(input, instance, vatRate);
  invoices.push(buildInstanceCourtInvoice(input, instance));
  const id = `instance${input.instances.indexOf(instance)}`;
  return buildStage(id, instance.level, invoices, instance.ending, instance.isRemitted);
}

/** Every invoice of a civil case. Each stage carries its own law versions, resolved by the schema. */
export function calculateCivilCosts(
  input: CivilInput,
  { vatRate }: CalculationOptions,
): CostReport {
  const stages: Stage[] = [];
  if (input.outOfCourt) {
    const invoice = buildOutOfCourtInvoice(input, input.outOfCourt, vatRate);
    stages.push(buildStage('outOfCourt', 'outOfCourt', [invoice]));
  }
  if (input.paymentOrder) {
    stages.push(buildPaymentOrderStage(input, input.paymentOrder, vatRate));
  }
  for (const instance of input.instances) {
    stages.push(buildInstanceStage(input, instance, vatRate));
  }
  return buildReport(stages, listNotes(input, stages));
}
