import * as v from 'valibot';
import { civilCalculationSchema } from '../src/utils/fees/civil/civilInput';
import { createCivilForm } from '../src/utils/forms/civil/createCivilForm';
import { LATEST_LAW_VERSION } from '../src/utils/law/lawVersions';
import { createInitialDraft } from '../src/utils/storage/drafts';
import { encodeRecord } from '../src/utils/storage/recordCodec';

/** The stored items of a device whose civil draft describes `input`, given in the case format. */
export function createCivilDraftItems(input: object) {
  const calculation = v.parse(civilCalculationSchema, {
    kind: 'civil',
    lawVersion: LATEST_LAW_VERSION,
    input,
  });
  const form = createCivilForm(calculation.input, calculation.lawVersion);
  return {
    drafts: encodeRecord({
      civil: { ...createInitialDraft('civil'), form, hasUnsavedChanges: true },
    }),
  };
}
