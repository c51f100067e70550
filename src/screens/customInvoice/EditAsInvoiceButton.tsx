import type { ReactElement } from 'react';
import type { Invoice } from '../../utils/fees/invoice/invoice';

export function EditAsInvoiceButton(_props: {
  invoice: Invoice;
  vatRate: number;
}): ReactElement | null {
  return null;
}
