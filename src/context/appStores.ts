import type * as v from 'valibot';
import type { StoreApi } from 'zustand/vanilla';
import { entitlementRecordSchema } from '../utils/billing/entitlement';
import type { Services } from '../utils/device/services';
import { draftsSchema } from '../utils/storage/drafts';
import { settingsSchema } from '../utils/storage/settings';
import {
  createSingletonRecord,
  type SingletonKey,
  type SingletonRecord,
} from '../utils/storage/singletonRecord';
import { createDraftStore, type DraftState } from './draftStore';
import { createEntitlementStore, type EntitlementStore } from './entitlementStore';
import { createMessageStore, type MessageState } from './messageStore';
import { createSavedCalculationStore, type SavedCalculationState } from './savedCalculationStore';
import { createSettingsStore, type SettingsState } from './settingsStore';
import { createStorageProblemStore, type StorageProblemState } from './storageProblemStore';

export type AppStores = {
  services: Services;
  settings: StoreApi<SettingsState>;
  drafts: StoreApi<DraftState>;
  entitlement: EntitlementStore;
  savedCalculations: StoreApi<SavedCalculationState>;
  messages: StoreApi<MessageState>;
  storageProblems: StoreApi<StorageProblemState>;
  /** Writes the current state over a record that has a problem. Only at the user's request. */
  overwriteRecord(key: SingletonKey): Promise<void>;
};

/** Reads the settings, the drafts and the cached entitlement, and no saved calculation. */
export async function loadAppStores(services: Services): Promise<AppStores> {
  const storageProblems = createStorageProblemStore();

  function createRecord<Value>(
    key: SingletonKey,
    schema: v.GenericSchema<unknown, Value>,
  ): SingletonRecord<Value> {
    return createSingletonRecord(services.storage, key, schema, problem =>
      storageProblems.setState({ [key]: problem }),
    );
  }

  const settingsRecord = createRecord('settings', settingsSchema);
  const draftsRecord = createRecord('drafts', draftsSchema);
  const entitlementRecord = createRecord('entitlement', entitlementRecordSchema);
  const [storedSettings, storedDrafts, cached] = await Promise.all([
    settingsRecord.load(),
    draftsRecord.load(),
    entitlementRecord.load(),
  ]);

  const settings = createSettingsStore(settingsRecord, storedSettings);
  const drafts = createDraftStore(draftsRecord, storedDrafts);
  const entitlement = createEntitlementStore({ ...services, record: entitlementRecord, cached });

  function overwriteRecord(key: SingletonKey): Promise<void> {
    switch (key) {
      case 'settings':
        return settingsRecord.overwrite(settings.getState().settings);
      case 'drafts':
        return draftsRecord.overwrite(drafts.getState().drafts);
      case 'entitlement':
        return entitlementRecord.overwrite(entitlement.getState().entitlementRecord);
    }
  }

  return {
    services,
    settings,
    drafts,
    entitlement,
    savedCalculations: createSavedCalculationStore(services, ({ calculation, id }) =>
      drafts.getState().detachOrigin(calculation.kind, id),
    ),
    messages: createMessageStore(),
    storageProblems,
    overwriteRecord,
  };
}
