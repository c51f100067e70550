import * as v from 'valibot';
import { calculationEntries } from '../calculationEntries';
import { fileInspectionSchema } from '../criminal/fileInspection';
import { checkFields } from '../fieldIssues';
import {
  amountCentsSchema,
  clientCountSchema,
  countSchema,
  flagSchema,
  hasAtMostDecimals,
  lawVersionSchema,
  MAXIMUM_REPETITION_COUNT,
  valueCentsSchema,
} from '../inputSchemas';
import { travelInputSchema } from '../invoice/travelInput';
import { findCustomInvoiceIssues } from './customInvoiceIssues';
import { NO_CODE } from './feePricing';

export const MAXIMUM_ITEM_COUNT = 100;
/** Of credits, caps, disbursements and advances, each. */
export const MAXIMUM_ENTRY_COUNT = 30;
const MAXIMUM_DESCRIPTION_LENGTH = 120;
/** The highest fee rate plus the highest VV 1008 increase. */
const MAXIMUM_CREDIT_RATE = 5;
/** Of one fee before its quantity. */
const MAXIMUM_ITEM_CENTS = 100_000_000;

const CODE_PATTERN = /^(\d{4})?$/;

const rateSchema = v.pipe(
  v.number(),
  v.check(rate => hasAtMostDecimals(rate, 3), 'tooManyRateDecimals'),
);

const descriptionSchema = v.pipe(
  v.string(),
  v.trim(),
  v.maxLength(MAXIMUM_DESCRIPTION_LENGTH, 'descriptionTooLong'),
);

/** `getFeePricing` says which fields a code takes. `rate` and `amountCents` exclude VV 1008. */
const feeItemSchema = v.strictObject({
  code: v.pipe(v.string(), v.regex(CODE_PATTERN, 'codeNotInLawVersion')),
  valueCents: v.optional(valueCentsSchema),
  rate: v.optional(rateSchema),
  amountCents: v.optional(
    v.pipe(countSchema, v.maxValue(MAXIMUM_ITEM_CENTS, 'itemAmountAboveMaximum')),
  ),
  quantity: v.optional(
    v.pipe(
      countSchema,
      v.minValue(1, 'quantityOutOfRange'),
      v.maxValue(MAXIMUM_REPETITION_COUNT, 'quantityOutOfRange'),
    ),
    1,
  ),
  hasClientIncrease: flagSchema,
  description: v.optional(descriptionSchema),
});

const creditEntries = {
  /** The item that the credit reduces. */
  itemIndex: countSchema,
  /** The earlier fee that is credited. */
  code: v.optional(v.pipe(v.string(), v.regex(CODE_PATTERN, 'codeNotFourDigits')), NO_CODE),
};

const creditSchema = v.variant('kind', [
  v.strictObject({
    kind: v.literal('rate'),
    ...creditEntries,
    rate: v.pipe(
      rateSchema,
      v.gtValue(0, 'creditRateOutOfRange'),
      v.maxValue(MAXIMUM_CREDIT_RATE, 'creditRateOutOfRange'),
    ),
    valueCents: valueCentsSchema,
    /** That of the earlier matter; omitted, the credit follows the invoice's law version. */
    lawVersion: v.optional(lawVersionSchema),
  }),
  v.strictObject({ kind: v.literal('amount'), ...creditEntries, amountCents: amountCentsSchema }),
]);

const capSchema = v.strictObject({
  itemIndexes: v.pipe(v.array(countSchema), v.minLength(2, 'capNeedsTwoItems')),
});

const disbursementSchema = v.strictObject({
  description: v.optional(descriptionSchema, ''),
  /** Net if the disbursement carries VAT. */
  amountCents: amountCentsSchema,
  isVatFree: flagSchema,
});

/** `amountCents` is the gross amount received. */
const advanceSchema = v.strictObject({
  description: v.optional(descriptionSchema, ''),
  amountCents: amountCentsSchema,
});

function createEntryListSchema<Entry extends v.GenericSchema>(
  entrySchema: Entry,
): v.GenericSchema<v.InferInput<Entry>[] | undefined, v.InferOutput<Entry>[]> {
  return v.optional(
    v.pipe(v.array(entrySchema), v.maxLength(MAXIMUM_ENTRY_COUNT, 'tooManyInvoiceEntries')),
    () => [],
  );
}

const customInvoiceInputSchema = v.strictObject({
  /** `treasury` selects the § 49 table and the amounts of appointed counsel. */
  payer: v.optional(v.picklist(['client', 'treasury']), 'client'),
  clientCount: v.optional(clientCountSchema, 1),
  items: v.pipe(
    v.array(feeItemSchema),
    v.minLength(1, 'invoiceItemRequired'),
    v.maxLength(MAXIMUM_ITEM_COUNT, 'tooManyInvoiceItems'),
  ),
  credits: createEntryListSchema(creditSchema),
  caps: createEntryListSchema(capSchema),
  travel: v.optional(travelInputSchema),
  copies: v.optional(fileInspectionSchema),
  disbursements: createEntryListSchema(disbursementSchema),
  advances: createEntryListSchema(advanceSchema),
});

export type CustomInvoiceInput = v.InferOutput<typeof customInvoiceInputSchema>;
export type FeeItem = v.InferOutput<typeof feeItemSchema>;
export type CreditInput = v.InferOutput<typeof creditSchema>;

export const customInvoiceCalculationSchema = v.pipe(
  v.strictObject({
    kind: v.literal('customInvoice'),
    ...calculationEntries,
    input: customInvoiceInputSchema,
  }),
  checkFields(({ input, lawVersion }) => findCustomInvoiceIssues(input, lawVersion)),
);
