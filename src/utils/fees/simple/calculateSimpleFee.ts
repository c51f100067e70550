import { findValueBracket, getFullFeeCents, type ValueBracket } from '../../law/feeTables';
import { convertToThousandths } from '../../money/arithmetic';
import type { CalculationOptions } from '../inputSchemas';
import type { CostLine } from '../invoice/costLine';
import { buildReport, buildStage, type CostReport } from '../invoice/costReport';
import { createFreeRateLine } from '../invoice/feeLines';
import { attachTreasuryInvoice, buildLawyerInvoice, type Invoice } from '../invoice/invoice';
import type { SimpleInput } from './simpleInput';

export type SimpleFee = {
  /** The § 13 fee, net. */
  feeCents: number;
  /** The § 49 fee, net, and its distance from the § 13 fee. Null without legal aid. */
  legalAid: { feeCents: number; differenceCents: number } | null;
  /** The § 13 bracket of the value, with the 1.0 fee. */
  bracket: ValueBracket;
  fullCourtFeeCents: number;
  /** The fee with VV 7002 and VAT. */
  invoice: Invoice;
  report: CostReport;
};

/** One value-based fee at a chosen rate (§ 13 RVG), and under legal aid (§ 49 RVG). */
export function calculateSimpleFee(
  input: SimpleInput,
  { lawVersion, vatRate }: CalculationOptions,
): SimpleFee {
  const { disputeValueCents } = input;

  function createFeeLine(table: 'rvg' | 'legalAid'): CostLine {
    const rateThousandths = convertToThousandths(input.feeRate);
    return createFreeRateLine({ table, lawVersion }, rateThousandths, disputeValueCents);
  }

  function buildInvoice(feeLine: CostLine, payer: Invoice['payer']): Invoice {
    return buildLawyerInvoice({
      party: 'own',
      role: 'main',
      payer,
      lawVersion,
      vatRate,
      feeLines: [feeLine],
    });
  }

  const feeLine = createFeeLine('rvg');
  const legalAidLine = input.hasLegalAid ? createFeeLine('legalAid') : null;
  const regularInvoice = buildInvoice(feeLine, 'client');
  const invoice = legalAidLine
    ? attachTreasuryInvoice(regularInvoice, buildInvoice(legalAidLine, 'treasury'))
    : regularInvoice;

  return {
    feeCents: feeLine.amountCents,
    legalAid: legalAidLine && {
      feeCents: legalAidLine.amountCents,
      differenceCents: feeLine.amountCents - legalAidLine.amountCents,
    },
    bracket: findValueBracket('rvg', lawVersion, disputeValueCents),
    fullCourtFeeCents: getFullFeeCents('gkg', lawVersion, disputeValueCents),
    invoice,
    report: buildReport([buildStage('singleFee', 'singleFee', [invoice])]),
  };
}
