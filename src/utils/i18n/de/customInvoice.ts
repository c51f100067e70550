export const customInvoice = {};
