import * as v from 'valibot';
import {
  calculationOptionEntries,
  civilFieldsSchema,
  type CivilInput,
  costRuleSchema,
  resolveCivilInput,
} from '../civil/civilInput';
import { checkInputIssues, findCivilInputIssues, type InputIssue } from '../civil/civilInputIssues';
import { amountCentsSchema, percentSchema } from '../inputSchemas';

function findIssues(civil: CivilInput): InputIssue[] {
  if (civil.instances.length === 0) {
    return [{ message: 'settlementCheckWithoutInstance', path: ['civil', 'instances'] }];
  }
  return findCivilInputIssues(civil).map(({ message, path }) => ({
    message,
    path: ['civil', ...path],
  }));
}

export const settlementCheckCalculationSchema = v.pipe(
  v.strictObject({
    kind: v.literal('settlementCheck'),
    ...calculationOptionEntries,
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
  checkInputIssues(calculation => findIssues(calculation.input.civil)),
);

export type SettlementCheckInput = v.InferOutput<typeof settlementCheckCalculationSchema>['input'];
