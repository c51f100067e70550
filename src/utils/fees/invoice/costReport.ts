import type { Invoice } from './invoice';

export type StageType =
  | 'singleFee'
  | 'customInvoice'
  | 'outOfCourt'
  | 'paymentOrder'
  | 'first'
  | 'appeal'
  | 'revision'
  | 'investigation'
  | 'administrative'
  | 'legalComplaint';

export const ENDINGS = [
  'judgment',
  'settlement',
  'default',
  'acknowledgment',
  'withdrawal',
  'disposal',
  'rejectionOrder',
] as const;

export type Ending = (typeof ENDINGS)[number];

/** One matter (Angelegenheit) with the invoices of everyone involved in it. */
export type Stage = {
  /** The name that case files use: `outOfCourt`, `instance0`, `preliminary` and so on. */
  id: string;
  type: StageType;
  /** Null unless the stage is a civil instance. */
  ending: Ending | null;
  isRemitted: boolean;
  invoices: Invoice[];
  totalCents: number;
};

/** A fact that a reader of the report needs and that no single line shows. */
export type ReportNote =
  | 'businessFeeAboveThreshold'
  | 'legalAidTotalAtRegularFees'
  | 'recoveryMayBeLimited'
  | 'confiscationBelowThreshold'
  | 'excludesCourtCosts';

export type CostReport = {
  stages: Stage[];
  /** Gross totals by party. */
  partyCents: Record<Invoice['party'], number>;
  vatCents: number;
  totalCents: number;
  notes: ReportNote[];
};

export function buildStage(
  id: string,
  type: StageType,
  invoices: Invoice[],
  ending: Ending | null = null,
  isRemitted = false,
): Stage {
  const totalCents = invoices.reduce((sum, invoice) => sum + invoice.totalCents, 0);
  return { id, type, ending, isRemitted, invoices, totalCents };
}

export function buildReport(stages: Stage[], notes: ReportNote[] = []): CostReport {
  const partyCents = { own: 0, opponent: 0, court: 0 };
  let vatCents = 0;
  for (const stage of stages) {
    for (const invoice of stage.invoices) {
      partyCents[invoice.party] += invoice.totalCents;
      vatCents += invoice.vatCents;
    }
  }
  const totalCents = partyCents.own + partyCents.opponent + partyCents.court;
  return { stages, partyCents, vatCents, totalCents, notes };
}
