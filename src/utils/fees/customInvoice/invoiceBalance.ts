import { type CostLine, sumLineCents } from '../invoice/costLine';
import type { Invoice } from '../invoice/invoice';

/** An invoice in the sections of a fee note, with their subtotals. */
type InvoiceBalance = {
  taxableLines: CostLine[];
  taxableCents: number;
  vatAndVatFreeLines: CostLine[];
  /** Before advances. */
  grossCents: number;
  advanceLines: CostLine[];
  /** The advances received, as a positive amount. */
  advanceCents: number;
  /** Never negative: `status` says in whose favour it is. */
  balanceCents: number;
  status: 'invoiced' | 'remaining' | 'clientCredit' | 'treasuryCredit';
};

function getStatus({ totalCents, payer }: Invoice, hasAdvances: boolean): InvoiceBalance['status'] {
  if (totalCents < 0) {
    return payer === 'client' ? 'clientCredit' : 'treasuryCredit';
  }
  return hasAdvances ? 'remaining' : 'invoiced';
}

/** Sets the advances received against the amount of a lawyer's invoice. */
export function calculateInvoiceBalance(invoice: Invoice): InvoiceBalance {
  const advanceLines = invoice.lines.filter(line => line.type === 'advanceReceived');
  const chargedLines = invoice.lines.filter(line => line.type !== 'advanceReceived');
  const vatIndex = chargedLines.findIndex(line => line.type === 'vat');
  const taxableLines = chargedLines.slice(0, vatIndex);
  const grossCents = sumLineCents(chargedLines);
  return {
    taxableLines,
    taxableCents: sumLineCents(taxableLines),
    vatAndVatFreeLines: chargedLines.slice(vatIndex),
    grossCents,
    advanceLines,
    advanceCents: grossCents - invoice.totalCents,
    balanceCents: Math.abs(invoice.totalCents),
    status: getStatus(invoice, advanceLines.length > 0),
  };
}
