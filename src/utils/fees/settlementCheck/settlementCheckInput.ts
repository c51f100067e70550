import * as v from 'valibot';
import { calculationEntries } from '../calculationEntries';
import {
  civilFieldsSchema,
  type CivilInput,
  costRuleSchema,
  resolveCivilInput,
} from '../civil/civilInput';
import { findCivilInputIssues } from '../civil/civilInputIssues';
import { checkFields, type FieldIssue } from '../fieldIssues';
import { amountCentsSchema, percentSchema } from '../inputSchemas';

const CIVIL_PATH = ['input', 'civil'];

function findIssues(civil: CivilInput): FieldIssue[] {
  return civil.instances.length === 0
    ? [{ message: 'settlementCheckWithoutInstance', path: [...CIVIL_PATH, 'instances'] }]
    : findCivilInputIssues(civil, CIVIL_PATH);
}

export const settlementCheckCalculationSchema = v.pipe(
  v.strictObject({
    kind: v.literal('settlementCheck'),
    ...calculationEntries,
    input: v.strictObject({
      civil: civilFieldsSchema,
      winProbabilityPercent: percentSchema,
      settlementCostRule: costRuleSchema,
      /** What the defendant pays under the settlement. */
      offerCents: v.optional(amountCentsSchema),
      /** What the defendant pays if the plaintiff wins. */
      claimCents: v.optional(amountCentsSchema),
    }),
  }),
  v.transform(({ input, ...calculation }) => ({
    ...calculation,
    input: {
      ...input,
      civil: resolveCivilInput(input.civil, calculation.lawVersion),
      claimCents: input.claimCents ?? input.civil.disputeValueCents,
    },
  })),
  checkFields(calculation => findIssues(calculation.input.civil)),
);

export type SettlementCheckInput = v.InferOutput<typeof settlementCheckCalculationSchema>['input'];
