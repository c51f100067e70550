import * as v from 'valibot';

const centsSchema = v.pipe(v.number(), v.integer());
const optionalCentsSchema = v.optional(centsSchema);

const expectedInvoiceSchema = v.strictObject({
  stage: v.pipe(
    v.string(),
    v.regex(
      /^(all|outOfCourt|paymentOrder|instance\d+|preliminary|first|appeal|revision|customInvoice)$/,
      'Unknown stage',
    ),
  ),
  party: v.picklist(['own', 'opponent', 'court']),
  role: v.optional(v.picklist(['main', 'substitute']), 'main'),
  payer: v.optional(v.picklist(['client', 'treasury']), 'client'),
  totalCents: centsSchema,
});

export type ExpectedInvoice = v.InferOutput<typeof expectedInvoiceSchema>;

const invoicesSchema = v.optional(v.array(expectedInvoiceSchema));

/** The `expected` keys of each kind. */
export const EXPECTED_SCHEMAS = {
  simple: v.strictObject({ feeCents: optionalCentsSchema, legalAidFeeCents: optionalCentsSchema }),
  civil: v.strictObject({
    invoices: invoicesSchema,
    clientBurdenCents: optionalCentsSchema,
    costOrderCents: optionalCentsSchema,
  }),
  criminal: v.strictObject({ invoices: invoicesSchema }),
  settlementCheck: v.strictObject({
    judgmentCostCents: optionalCentsSchema,
    settlementCostCents: optionalCentsSchema,
    judgmentNetCents: optionalCentsSchema,
    settlementNetCents: optionalCentsSchema,
    breakEvenOfferCents: optionalCentsSchema,
  }),
  customInvoice: v.strictObject({ invoices: invoicesSchema }),
};

/** Separates a case's own fields from the rest, which `calculationSchema` validates. */
export const caseSchema = v.looseObject({
  id: v.string(),
  description: v.optional(v.string()),
  source: v.optional(v.string()),
  evidence: v.optional(v.picklist(['published', 'derived', 'statute'])),
  expected: v.unknown(),
});

/** The fields of a case that describe its calculation. */
export function getCalculationFields(parsedCase: v.InferOutput<typeof caseSchema>) {
  return Object.fromEntries(
    Object.entries(parsedCase).filter(([key]) => !(key in caseSchema.entries)),
  );
}
