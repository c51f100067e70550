import type { LawVersion } from '../../law/lawVersions';
import type { CostLine } from '../invoice/costLine';
import { createTravelLines } from '../invoice/expenseLines';
import { createScheduleLine } from '../invoice/feeLines';
import {
  attachTreasuryInvoice,
  buildLawyerInvoice,
  type Invoice,
  type Side,
} from '../invoice/invoice';
import type { CivilInput, InstanceInput, OutOfCourtInput, PaymentOrderInput } from './civilInput';
import { createInstanceFeeLines, type Lawyer } from './instanceFeeLines';
import { createBusinessFeeCreditLine } from './lawyerCredits';
import {
  createOperatingLine,
  getBusinessFee,
  getPaymentOrderFee,
  type LawyerTable,
} from './operatingFees';
import { getPlaintiffSide } from './procedureFacts';

const OWN_LAWYER: Lawyer = { side: 'own', role: 'main', isAttending: true };
const ABSENT_OWN_LAWYER: Lawyer = { side: 'own', role: 'main', isAttending: false };
const SUBSTITUTE: Lawyer = { side: 'own', role: 'substitute', isAttending: true };
const OPPOSING_LAWYER: Lawyer = { side: 'opponent', role: 'main', isAttending: true };

function listLawyers(input: CivilInput, hasSubstitute: boolean): Lawyer[] {
  const lawyers = hasSubstitute
    ? [ABSENT_OWN_LAWYER, SUBSTITUTE, OPPOSING_LAWYER]
    : [OWN_LAWYER, OPPOSING_LAWYER];
  return lawyers.filter(lawyer => input[lawyer.side].hasLawyer);
}

function buildInvoice(
  lawyer: Lawyer,
  table: LawyerTable,
  lawVersion: LawVersion,
  vatRate: number,
  feeLines: CostLine[],
  expenseLines?: CostLine[],
): Invoice {
  return buildLawyerInvoice({
    party: lawyer.side,
    role: lawyer.role,
    payer: table === 'legalAid' ? 'treasury' : 'client',
    lawVersion,
    vatRate,
    feeLines,
    expenseLines,
  });
}

/** The § 13 invoice of each lawyer in a court stage; with legal aid, beside the § 49 invoice. */
function buildCourtStageInvoices(
  input: CivilInput,
  hasSubstitute: boolean,
  buildTableInvoice: (lawyer: Lawyer, table: LawyerTable) => Invoice,
): Invoice[] {
  return listLawyers(input, hasSubstitute).map(lawyer => {
    const invoice = buildTableInvoice(lawyer, 'rvg');
    return input[lawyer.side].hasLegalAid
      ? attachTreasuryInvoice(invoice, buildTableInvoice(lawyer, 'legalAid'))
      : invoice;
  });
}

/** Außergerichtliche Vertretung: VV 2300, and VV 1000 if the matter is settled. */
export function buildOutOfCourtInvoice(
  input: CivilInput,
  outOfCourt: OutOfCourtInput,
  vatRate: number,
): Invoice {
  const { lawVersion, disputeValueCents } = outOfCourt;
  const lines = [createOperatingLine(getBusinessFee(input, outOfCourt), 'rvg')];
  if (outOfCourt.isSettled) {
    lines.push(
      createScheduleLine('settlementFee', '1000', { table: 'rvg', lawVersion }, disputeValueCents),
    );
  }
  return buildInvoice(OWN_LAWYER, 'rvg', lawVersion, vatRate, lines);
}

/** Mahnverfahren. VV 3308 takes no VV 1008 increase, since VV 3305 already has it. */
function createPaymentOrderFeeLines(
  input: CivilInput,
  paymentOrder: PaymentOrderInput,
  side: Side,
  table: LawyerTable,
): CostLine[] {
  const fee = getPaymentOrderFee(input, paymentOrder, side);
  const line = createOperatingLine(fee, table);
  const creditLine = createBusinessFeeCreditLine(input, side, { fee, line, table });
  const lines = creditLine ? [line, creditLine] : [line];
  if (paymentOrder.hasEnforcementOrder && side === getPlaintiffSide(input)) {
    const tariff = { table, lawVersion: fee.lawVersion };
    lines.push(createScheduleLine('enforcementOrderFee', '3308', tariff, fee.valueCents));
  }
  return lines;
}

export function buildPaymentOrderInvoices(
  input: CivilInput,
  paymentOrder: PaymentOrderInput,
  vatRate: number,
): Invoice[] {
  return buildCourtStageInvoices(input, false, (lawyer, table) => {
    const lines = createPaymentOrderFeeLines(input, paymentOrder, lawyer.side, table);
    return buildInvoice(lawyer, table, paymentOrder.lawVersions[lawyer.side], vatRate, lines);
  });
}

export function buildInstanceInvoices(
  input: CivilInput,
  instance: InstanceInput,
  vatRate: number,
): Invoice[] {
  return buildCourtStageInvoices(input, instance.hasSubstitute, (lawyer, table) => {
    const lawVersion = instance.lawVersions[lawyer.side];
    const travel = lawyer.side === 'own' && lawyer.isAttending ? instance.travel : undefined;
    return buildInvoice(
      lawyer,
      table,
      lawVersion,
      vatRate,
      createInstanceFeeLines(input, instance, lawyer, table),
      travel && createTravelLines(travel, lawVersion),
    );
  });
}
