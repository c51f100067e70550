import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Calculation, CalculationKind, CalculationOf } from '../utils/fees/calculation';
import { FORM_DEFINITIONS, type Forms } from '../utils/forms/formDefinitions';
import type { LawVersion } from '../utils/law/lawVersions';
import { createInitialDraft, type Draft, type Drafts, draftsSchema } from '../utils/storage/drafts';
import type { SingletonRecord } from '../utils/storage/singletonRecord';

type Origin = Draft<unknown>['origin'];

export type DraftState = {
  drafts: Drafts;
  updateForm<Kind extends CalculationKind>(kind: Kind, changes: Partial<Forms[Kind]>): void;
  setLawVersion(kind: CalculationKind, lawVersion: LawVersion | null): void;
  resetDraft(kind: CalculationKind): void;
  /** Replaces the draft, so the caller asks first if it has unsaved changes. */
  loadCalculation<Kind extends CalculationKind>(
    kind: Kind,
    calculation: CalculationOf<Kind>,
    origin: Origin,
  ): void;
  /** From now on the draft keeps the law version and VAT rate that it was saved with. */
  markSaved(calculation: Calculation, origin: Origin): void;
  /** Makes the draft's VAT rate follow the settings again. */
  resetVatRate(kind: CalculationKind): void;
  /** Turns the draft into a new, unsaved calculation, if it has that origin. */
  detachOrigin(kind: CalculationKind, originId: string): void;
  /** Passes a new title on to the draft, if the draft has that origin. */
  renameOrigin(kind: CalculationKind, origin: NonNullable<Origin>): void;
};

export function createDraftStore(
  record: SingletonRecord<Drafts>,
  storedDrafts: Drafts | null,
): StoreApi<DraftState> {
  return createStore<DraftState>((set, get) => {
    function updateDraft<Kind extends CalculationKind>(
      kind: Kind,
      changes: Partial<Draft<Forms[Kind]>>,
    ): void {
      const { drafts } = get();
      set({ drafts: { ...drafts, [kind]: { ...drafts[kind], ...changes } } });
      record.save(get().drafts);
    }

    return {
      drafts: storedDrafts ?? v.parse(draftsSchema, {}),
      updateForm: (kind, changes) =>
        updateDraft(kind, {
          form: { ...get().drafts[kind].form, ...changes },
          hasUnsavedChanges: true,
        }),
      setLawVersion: (kind, lawVersion) =>
        updateDraft(kind, { lawVersion, hasUnsavedChanges: true }),
      resetDraft: kind => updateDraft(kind, createInitialDraft(kind)),
      loadCalculation: (kind, calculation, origin) =>
        updateDraft(kind, {
          form: FORM_DEFINITIONS[kind].createForm(calculation),
          lawVersion: calculation.lawVersion,
          vatRate: calculation.vatRate,
          origin,
          hasUnsavedChanges: false,
        }),
      markSaved: ({ kind, lawVersion, vatRate }, origin) =>
        updateDraft(kind, { lawVersion, vatRate, origin, hasUnsavedChanges: false }),
      resetVatRate: kind => updateDraft(kind, { vatRate: null, hasUnsavedChanges: true }),
      detachOrigin(kind, originId) {
        if (get().drafts[kind].origin?.id === originId) {
          updateDraft(kind, { origin: null, hasUnsavedChanges: true });
        }
      },
      renameOrigin(kind, origin) {
        if (get().drafts[kind].origin?.id === origin.id) {
          updateDraft(kind, { origin });
        }
      },
    };
  });
}
