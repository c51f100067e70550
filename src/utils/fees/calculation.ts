import * as v from 'valibot';
import { calculateCivilCosts } from './civil/calculateCivilCosts';
import { civilCalculationSchema } from './civil/civilInput';
import { calculateCriminalCosts } from './criminal/calculateCriminalCosts';
import { criminalCalculationSchema } from './criminal/criminalInput';
import { calculateCustomInvoice } from './customInvoice/calculateCustomInvoice';
import { customInvoiceCalculationSchema } from './customInvoice/customInvoiceInput';
import type { CostReport } from './invoice/costReport';
import { compareSettlement } from './settlementCheck/compareSettlement';
import { settlementCheckCalculationSchema } from './settlementCheck/settlementCheckInput';
import { calculateSimpleFee } from './simple/calculateSimpleFee';
import { simpleCalculationSchema } from './simple/simpleInput';

/** Any calculation with its defaults resolved. Parsing its own output returns that output. */
export const calculationSchema = v.variant('kind', [
  simpleCalculationSchema,
  civilCalculationSchema,
  criminalCalculationSchema,
  settlementCheckCalculationSchema,
  customInvoiceCalculationSchema,
]);

export type Calculation = v.InferOutput<typeof calculationSchema>;
export type CalculationKind = Calculation['kind'];
export type CalculationOf<Kind extends CalculationKind> = Extract<Calculation, { kind: Kind }>;

/** A settlement check has no report of its own: it compares three civil ones. */
export function calculateReport(
  calculation: Exclude<Calculation, { kind: 'settlementCheck' }>,
): CostReport {
  switch (calculation.kind) {
    case 'simple':
      return calculateSimpleFee(calculation.input, calculation).report;
    case 'civil':
      return calculateCivilCosts(calculation.input, calculation);
    case 'criminal':
      return calculateCriminalCosts(calculation.input, calculation);
    case 'customInvoice':
      return calculateCustomInvoice(calculation.input, calculation);
  }
}

/** The amount listed for a saved calculation: the headline figure of its calculator. */
export function calculateTotalCents(calculation: Calculation): number {
  switch (calculation.kind) {
    case 'simple':
      return calculateSimpleFee(calculation.input, calculation).feeCents;
    case 'settlementCheck': {
      const comparison = compareSettlement(calculation.input, calculation);
      return comparison.settlementNetCents ?? comparison.settlementCostCents;
    }
    default:
      return calculateReport(calculation).totalCents;
  }
}
