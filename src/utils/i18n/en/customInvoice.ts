import type { customInvoice as german } from '../de/customInvoice';

export const customInvoice: typeof german = {};
