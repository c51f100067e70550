import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RecordProblem, SingletonKey } from '../utils/storage/singletonRecord';

export type StorageProblemState = Record<SingletonKey, RecordProblem | null>;

export function createStorageProblemStore(): StoreApi<StorageProblemState> {
  return createStore<StorageProblemState>(() => ({
    settings: null,
    drafts: null,
    entitlement: null,
  }));
}
