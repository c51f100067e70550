export type CustomInvoiceForm = { disputeValue: string };
