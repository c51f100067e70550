import type { Scene } from '../scene';

export const customInvoiceScenes: Scene[] = [];
