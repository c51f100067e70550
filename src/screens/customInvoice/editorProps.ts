import type { Calculator } from '../../context/useCalculator';
import type { ItemizedInvoice } from '../../utils/fees/customInvoice/calculateCustomInvoice';
import type { EntryLocation } from '../../utils/forms/customInvoice/invoiceEdits';

type InvoiceProps = {
  calculator: Calculator<'customInvoice'>;
  /** Null while the form has an error. */
  itemized: ItemizedInvoice | null;
};

/** Of a card that lists entries. `onOpen` selects the entry to edit, or none. */
export type EntryCardProps = InvoiceProps & {
  onOpen: (location: EntryLocation | null) => void;
  onPickFee: () => void;
};

/** Of the sheet that edits the entry at `index`. It renders nothing if there is no such entry. */
export type EntrySheetProps = InvoiceProps & { index: number; onClose: () => void };
