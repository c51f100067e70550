import type { LawVersion } from '../../law/lawVersions';
import { getScheduleAmount } from '../../law/schedules';
import { convertToBasisPoints, multiplyCents } from '../../money/arithmetic';
import { type CostLine, createLine, sumLineCents } from './costLine';

export type Side = 'own' | 'opponent';
export type Party = Side | 'court';

export type Invoice = {
  party: Party;
  role: 'main' | 'substitute';
  /** `client` pays § 13 amounts; `treasury` pays § 49 amounts and appointed counsel. */
  payer: 'client' | 'treasury';
  lawVersion: LawVersion;
  /** In display order; they sum to `totalCents`. */
  lines: CostLine[];
  /** `totalCents` without VAT. */
  netCents: number;
  vatCents: number;
  totalCents: number;
  /** With legal aid: what the treasury pays instead. Totals count the § 13 invoice only. */
  legalAid: { treasuryInvoice: Invoice; differenceCents: number } | null;
};

type LawyerInvoiceParts = {
  party: Side;
  role: Invoice['role'];
  payer: Invoice['payer'];
  lawVersion: LawVersion;
  vatRate: number;
  /** Fees with their credits and caps, in display order. */
  feeLines: CostLine[];
  /** Expenses that carry VAT. */
  expenseLines?: CostLine[];
  /** Lines after VAT: disbursements passed through, and advances received. */
  vatFreeLines?: CostLine[];
};

/** Auslagenpauschale (VV 7002): a share of the fees before credits and after caps. */
function createExpenseAllowanceLine(feeLines: CostLine[], lawVersion: LawVersion): CostLine {
  const { percent, maximumCents } = getScheduleAmount('VV', '7002', lawVersion, 'percentage');
  const baseCents = feeLines.reduce(
    (sum, line) => (line.basis.kind === 'credit' ? sum : sum + line.amountCents),
    0,
  );
  const amountCents = Math.min(multiplyCents(baseCents, percent, 100), maximumCents ?? Infinity);
  return createLine('expenseAllowance', 'VV', '7002', amountCents, {
    kind: 'percentage',
    basisPoints: percent * 100,
    baseCents,
    maximumCents: maximumCents ?? null,
  });
}

/** Umsatzsteuer (VV 7008), computed once on the net total. */
function createVatLine(baseCents: number, vatRate: number): CostLine {
  const basisPoints = convertToBasisPoints(vatRate);
  return createLine('vat', 'VV', '7008', multiplyCents(baseCents, basisPoints, 10_000), {
    kind: 'percentage',
    basisPoints,
    baseCents,
    maximumCents: null,
  });
}

/** One lawyer's invoice for one matter: fees and credits, VV 7002, expenses, VAT. */
export function buildLawyerInvoice(parts: LawyerInvoiceParts): Invoice {
  const { party, role, payer, lawVersion, feeLines, expenseLines, vatFreeLines } = parts;
  // Array spreads are measurably slower here, and this runs for every invoice on every keystroke.
  const lines = feeLines.slice();
  lines.push(createExpenseAllowanceLine(feeLines, lawVersion));
  expenseLines?.forEach(line => lines.push(line));
  const vatLine = createVatLine(sumLineCents(lines), parts.vatRate);
  lines.push(vatLine);
  vatFreeLines?.forEach(line => lines.push(line));
  const totalCents = sumLineCents(lines);
  const vatCents = vatLine.amountCents;
  return {
    party,
    role,
    payer,
    lawVersion,
    lines,
    netCents: totalCents - vatCents,
    vatCents,
    totalCents,
    legalAid: null,
  };
}

/** Court costs carry neither an expense allowance nor VAT. */
export function buildCourtInvoice(lines: CostLine[], lawVersion: LawVersion): Invoice {
  const totalCents = sumLineCents(lines);
  return {
    party: 'court',
    role: 'main',
    payer: 'client',
    lawVersion,
    lines,
    netCents: totalCents,
    vatCents: 0,
    totalCents,
    legalAid: null,
  };
}

/** Adds the § 49 invoice and the difference (§ 50 RVG) to a newly built § 13 `invoice`, in place. */
export function attachTreasuryInvoice(invoice: Invoice, treasuryInvoice: Invoice): Invoice {
  const differenceCents = Math.max(invoice.totalCents - treasuryInvoice.totalCents, 0);
  invoice.legalAid = { treasuryInvoice, differenceCents };
  return invoice;
}
