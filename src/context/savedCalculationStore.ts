import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../utils/device/services';
import { type Calculation, calculateTotalCents } from '../utils/fees/calculation';
import {
  createCalculationId,
  createCalculationRepository,
  type LoadedCalculations,
  type SavedCalculation,
} from '../utils/storage/savedCalculations';

/** The record as stored, or null if the write failed. */
type WriteResult = Promise<SavedCalculation | null>;

/** No action rejects. `records` is complete only when `status` is `ready`. */
export type SavedCalculationState = LoadedCalculations & {
  status: 'loading' | 'ready' | 'failed';
  /** Oldest first. They stay in storage and in `records` until `commitDeletions`. */
  pendingDeletions: SavedCalculation[];
  loadRecords(): Promise<void>;
  /** Reads that record alone. Null if it is deleted or cannot be read. */
  findRecord(id: string): Promise<SavedCalculation | null>;
  /** Replaces `original` if it is given, or else adds a record. */
  saveCalculation(
    title: string,
    calculation: Calculation,
    original?: SavedCalculation,
  ): WriteResult;
  renameRecord(record: SavedCalculation, title: string): WriteResult;
  duplicateRecord(record: SavedCalculation, title: string): WriteResult;
  deleteRecord(record: SavedCalculation): void;
  undoLastDeletion(): void;
  /** Returns false if a record could not be removed; that record stays in `records`. */
  commitDeletions(): Promise<boolean>;
};

export function createSavedCalculationStore(
  { storage, clock }: Pick<Services, 'storage' | 'clock'>,
  onRecordRemoved: (record: SavedCalculation) => void,
): StoreApi<SavedCalculationState> {
  const repository = createCalculationRepository(storage);
  let lastOperation: Promise<unknown> = Promise.resolve();

  /** Runs storage operations in sequence, so that a load cannot drop a concurrent change. */
  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result | null> {
    const result = lastOperation.then(operation).catch(() => null);
    lastOperation = result;
    return result;
  }

  function createIdentity(): Pick<SavedCalculation, 'id' | 'createdAt' | 'updatedAt'> {
    const now = clock.getNow();
    const timestamp = now.toISOString();
    return { id: createCalculationId(now), createdAt: timestamp, updatedAt: timestamp };
  }

  return createStore<SavedCalculationState>((set, get) => {
    const listOtherRecords = (id: string): SavedCalculation[] =>
      get().records.filter(record => record.id !== id);
    const isDeletionPending = (id: string): boolean =>
      get().pendingDeletions.some(record => record.id === id);

    async function loadRecords(): Promise<void> {
      set({ status: 'loading' });
      const loaded = await enqueueOperation(repository.loadAll);
      set(loaded ? { ...loaded, status: 'ready' } : { status: 'failed' });
    }

    function writeRecord(record: SavedCalculation): WriteResult {
      return enqueueOperation(async () => {
        await repository.save(record);
        set({ records: [record, ...listOtherRecords(record.id)] });
        return record;
      });
    }

    async function commitDeletions(): Promise<boolean> {
      const { pendingDeletions, records } = get();
      set({ pendingDeletions: [], records: records.filter(({ id }) => !isDeletionPending(id)) });
      const failedRecords: SavedCalculation[] = [];
      await enqueueOperation(async () => {
        for (const record of pendingDeletions) {
          await repository.remove(record.id).then(
            () => onRecordRemoved(record),
            () => failedRecords.push(record),
          );
        }
      });
      if (failedRecords.length > 0) {
        set({ records: [...get().records, ...failedRecords] });
      }
      return failedRecords.length === 0;
    }

    return {
      status: 'loading',
      records: [],
      problemCounts: { corrupt: 0, newer: 0 },
      pendingDeletions: [],
      loadRecords,
      findRecord: async id =>
        isDeletionPending(id) ? null : enqueueOperation(() => repository.load(id)),
      saveCalculation: (title, calculation, original) =>
        writeRecord({
          ...createIdentity(),
          ...(original && { id: original.id, createdAt: original.createdAt }),
          title,
          totalCents: calculateTotalCents(calculation),
          calculation,
        }),
      renameRecord: (record, title) => writeRecord({ ...record, title }),
      duplicateRecord: (record, title) => writeRecord({ ...record, ...createIdentity(), title }),
      deleteRecord(record) {
        if (!isDeletionPending(record.id)) {
          set({ pendingDeletions: [...get().pendingDeletions, record] });
        }
      },
      undoLastDeletion: () => set({ pendingDeletions: get().pendingDeletions.slice(0, -1) }),
      commitDeletions,
    };
  });
}
