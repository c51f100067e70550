import { useMemo } from 'react';
import { findProFeatures, isProLawVersion, type ProFeature } from '../utils/billing/proFeatures';
import type { CalculationKind, CalculationOf } from '../utils/fees/calculation';
import type { CalculationOptions } from '../utils/fees/inputSchemas';
import { FORM_DEFINITIONS, type Forms } from '../utils/forms/formDefinitions';
import { type FieldErrors, getFormProblem } from '../utils/forms/formResult';
import type { LawVersion } from '../utils/law/lawVersions';
import type { Draft } from '../utils/storage/drafts';
import { useAppStores, useDrafts, useHasPro, useSettings } from './storeHooks';
import { useDefaultLawVersion } from './useDefaultLawVersion';

/** A draft together with what follows from it. Nothing but the draft is stored. */
export type Calculator<Kind extends CalculationKind> = {
  kind: Kind;
  draft: Draft<Forms[Kind]>;
  form: Forms[Kind];
  options: CalculationOptions;
  errors: FieldErrors;
  /** Null exactly if there is a `problem`. */
  calculation: CalculationOf<Kind> | null;
  problem: 'invalid' | 'missing' | 'locked' | null;
  /** The PRO features that the draft uses although the user has no PRO. */
  lockedFeatures: ProFeature[];
  /** The title of the saved calculation, while the draft still equals it. */
  savedTitle: string | undefined;
  updateForm(changes: Partial<Forms[Kind]>): void;
  setLawVersion(lawVersion: LawVersion): void;
  removeProOptions(): void;
  resetDraft(): void;
};

export function useCalculator<Kind extends CalculationKind>(kind: Kind): Calculator<Kind> {
  const stores = useAppStores();
  const hasPro = useHasPro();
  const settings = useSettings();
  const defaultLawVersion = useDefaultLawVersion();
  const draft: Draft<Forms[Kind]> = useDrafts(state => state.drafts[kind]);
  const { form } = draft;
  const lawVersion = draft.lawVersion ?? defaultLawVersion;
  const vatRate = draft.vatRate ?? settings.vatRate;
  const definition = FORM_DEFINITIONS[kind];

  // React Compiler would cache both values together, and so replace `options` at every keystroke.
  const options = useMemo(() => ({ lawVersion, vatRate }), [lawVersion, vatRate]);
  const { calculation, errors } = useMemo(
    () => definition.parseForm(form, options),
    [definition, form, options],
  );
  const lockedFeatures = calculation && !hasPro ? findProFeatures(calculation) : [];
  const isLocked = lockedFeatures.length > 0;

  const actions = stores.drafts.getState();
  const updateForm = (changes: Partial<Forms[Kind]>): void =>
    stores.drafts.getState().updateForm(kind, changes);

  function removeProOptions(): void {
    updateForm(definition.removeProOptions?.(form) ?? form);
    if (isProLawVersion(lawVersion)) {
      actions.setLawVersion(kind, null);
    }
    if (isProLawVersion(defaultLawVersion)) {
      stores.settings.getState().updateSettings({ defaultLawVersion: null });
    }
  }

  return {
    kind,
    draft,
    form,
    options,
    errors,
    calculation: isLocked ? null : calculation,
    problem: isLocked ? 'locked' : getFormProblem(errors),
    lockedFeatures,
    savedTitle: draft.hasUnsavedChanges ? undefined : draft.origin?.title,
    updateForm,
    setLawVersion: nextLawVersion => actions.setLawVersion(kind, nextLawVersion),
    removeProOptions,
    resetDraft: () => actions.resetDraft(kind),
  };
}
