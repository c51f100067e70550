import { createStore, type StoreApi } from 'zustand/vanilla';
import { DEFAULT_SETTINGS, type Settings } from '../utils/storage/settings';
import type { SingletonRecord } from '../utils/storage/singletonRecord';

export type SettingsState = {
  settings: Settings;
  updateSettings(changes: Partial<Settings>): void;
};

export function createSettingsStore(
  record: SingletonRecord<Settings>,
  storedSettings: Settings | null,
): StoreApi<SettingsState> {
  return createStore<SettingsState>((set, get) => ({
    settings: storedSettings ?? DEFAULT_SETTINGS,
    updateSettings(changes) {
      set({ settings: { ...get().settings, ...changes } });
      record.save(get().settings);
    },
  }));
}
