import * as v from 'valibot';
import type { CalculationKind } from '../fees/calculation';
import { lawVersionSchema, vatRateSchema } from '../fees/inputSchemas';
import { FORM_DEFINITIONS, type Forms } from '../forms/formDefinitions';
import type { LawVersion } from '../law/lawVersions';

export type Draft<Form> = {
  form: Form;
  /** Null follows the settings. */
  lawVersion: LawVersion | null;
  /** Null follows the settings. */
  vatRate: number | null;
  /** The saved calculation that this draft was opened from or last saved as. */
  origin: { id: string; title: string } | null;
  hasUnsavedChanges: boolean;
};

export type Drafts = { [Kind in CalculationKind]: Draft<Forms[Kind]> };

export function createInitialDraft<Kind extends CalculationKind>(kind: Kind): Draft<Forms[Kind]> {
  return {
    form: FORM_DEFINITIONS[kind].initialForm,
    lawVersion: null,
    vatRate: null,
    origin: null,
    hasUnsavedChanges: false,
  };
}

function createDraftSchema<Kind extends CalculationKind>(
  kind: Kind,
): v.GenericSchema<unknown, Draft<Forms[Kind]>> {
  const schema = v.object({
    form: FORM_DEFINITIONS[kind].schema,
    lawVersion: v.nullable(lawVersionSchema),
    vatRate: v.nullable(vatRateSchema),
    origin: v.nullable(v.object({ id: v.string(), title: v.string() })),
    hasUnsavedChanges: v.boolean(),
  });
  // TypeScript cannot infer an object schema's output from a generic entry.
  return v.optional(schema, createInitialDraft(kind)) as v.GenericSchema<
    unknown,
    Draft<Forms[Kind]>
  >;
}

/** A calculator without a stored draft starts with its initial form. */
export const draftsSchema: v.GenericSchema<unknown, Drafts> = v.object({
  simple: createDraftSchema('simple'),
  civil: createDraftSchema('civil'),
  criminal: createDraftSchema('criminal'),
  settlementCheck: createDraftSchema('settlementCheck'),
  customInvoice: createDraftSchema('customInvoice'),
});
