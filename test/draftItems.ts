import * as v from 'valibot';
import {
  type CalculationKind,
  type CalculationOf,
  calculationSchema,
} from '../src/utils/fees/calculation';
import { FORM_DEFINITIONS } from '../src/utils/forms/formDefinitions';
import { LATEST_LAW_VERSION } from '../src/utils/law/lawVersions';
import { createInitialDraft } from '../src/utils/storage/drafts';
import { encodeRecord } from '../src/utils/storage/recordCodec';

/** The stored items of a device whose draft describes `input`, given in the case format. */
export function createDraftItems<Kind extends CalculationKind>(kind: Kind, input: object) {
  const calculation = v.parse(calculationSchema, { kind, lawVersion: LATEST_LAW_VERSION, input });
  const form = FORM_DEFINITIONS[kind].createForm(calculation as CalculationOf<Kind>);
  return {
    drafts: encodeRecord({
      [kind]: { ...createInitialDraft(kind), form, hasUnsavedChanges: true },
    }),
  };
}
