import * as v from 'valibot';
import { allocateCosts } from '../../src/utils/fees/allocation/allocateCosts';
import {
  type Calculation,
  calculateReport,
  calculationSchema,
} from '../../src/utils/fees/calculation';
import type { CostReport } from '../../src/utils/fees/invoice/costReport';
import { compareSettlement } from '../../src/utils/fees/settlementCheck/compareSettlement';
import { calculateSimpleFee } from '../../src/utils/fees/simple/calculateSimpleFee';
import { sumBy } from '../../src/utils/money/arithmetic';
import {
  caseSchema,
  EXPECTED_SCHEMAS,
  type ExpectedInvoice,
  getCalculationFields,
} from './calculationCase';

type Outcome = { amounts: Record<string, unknown>; report?: CostReport };
type Expected = { invoices?: ExpectedInvoice[]; [amountName: string]: unknown };
type Comparison = { label: string; expected: unknown; actual: unknown };

const MAXIMUM_PRINTED_VALUE_LENGTH = 80;

function calculateOutcome(calculation: Calculation): Outcome {
  switch (calculation.kind) {
    case 'simple': {
      const { feeCents, legalAid } = calculateSimpleFee(calculation.input, calculation);
      return { amounts: { feeCents, legalAidFeeCents: legalAid?.feeCents } };
    }
    case 'settlementCheck':
      return { amounts: compareSettlement(calculation.input, calculation) };
    case 'civil': {
      const report = calculateReport(calculation);
      return { amounts: allocateCosts(calculation.input, calculation), report };
    }
    default:
      return { amounts: {}, report: calculateReport(calculation) };
  }
}

/** Returns 0 where no such invoice arises. */
function sumInvoiceCents(report: CostReport, expected: ExpectedInvoice): number {
  const invoices = report.stages
    .filter(stage => expected.stage === 'all' || stage.id === expected.stage)
    .flatMap(stage => stage.invoices)
    .flatMap(invoice => (invoice.legalAid ? [invoice, invoice.legalAid.treasuryInvoice] : invoice))
    .filter(
      ({ party, role, payer }) =>
        party === expected.party && role === expected.role && payer === expected.payer,
    );
  return sumBy(invoices, invoice => invoice.totalCents);
}

function listComparisons({ invoices = [], ...amounts }: Expected, outcome: Outcome): Comparison[] {
  return [
    ...invoices.map((invoice, index) => ({
      label: `expected.invoices.${index}.totalCents (${invoice.stage}, ${invoice.party}, ${invoice.role}, ${invoice.payer})`,
      expected: invoice.totalCents,
      actual: outcome.report && sumInvoiceCents(outcome.report, invoice),
    })),
    ...Object.entries(amounts).map(([name, expected]) => ({
      label: `expected.${name}`,
      expected,
      actual: outcome.amounts[name],
    })),
  ];
}

function getValueAtPath(root: unknown, path: PropertyKey[]): unknown {
  return path.reduce((parent, key) => Object(parent)[key], root);
}

/** Reads each value from the case itself, because a cross-field issue holds the whole input. */
function describeIssues(
  issues: v.BaseIssue<unknown>[],
  rawCase: unknown,
  basePath: string[] = [],
): string[] {
  return issues.map(issue => {
    const path = [...basePath, ...(issue.path ?? []).map(item => String(item.key))];
    const value = JSON.stringify(getValueAtPath(rawCase, path)) ?? 'undefined';
    const isUnknownKey = issue.expected === 'never';
    const requirement = issue.kind === 'validation' && issue.expected;
    const reason = requirement ? `${issue.message}, expected ${requirement}` : issue.message;
    return `${path.join('.') || 'case'} = ${value.slice(
      0,
      MAXIMUM_PRINTED_VALUE_LENGTH,
    )}: rejected by the schema (${isUnknownKey ? 'unknown key' : reason})`;
  });
}

/** Runs one case through the schemas and the engine. Returns one message per failure. */
export function checkCase(rawCase: unknown): string[] {
  const parsedCase = v.safeParse(caseSchema, rawCase);
  if (!parsedCase.success) {
    return describeIssues(parsedCase.issues, rawCase);
  }

  const calculation = v.safeParse(calculationSchema, getCalculationFields(parsedCase.output));
  if (!calculation.success) {
    return describeIssues(calculation.issues, rawCase);
  }
  const expected = v.safeParse(
    EXPECTED_SCHEMAS[calculation.output.kind],
    parsedCase.output.expected,
  );
  if (!expected.success) {
    return describeIssues(expected.issues, rawCase, ['expected']);
  }
  const comparisons = listComparisons(expected.output, calculateOutcome(calculation.output));
  if (comparisons.length === 0) {
    return ['expected: contains no amount to compare'];
  }
  return comparisons
    .filter(comparison => comparison.actual !== comparison.expected)
    .map(
      comparison =>
        `${comparison.label}: expected ${comparison.expected}, calculated ${
          comparison.actual ?? 'no such amount'
        }`,
    );
}
