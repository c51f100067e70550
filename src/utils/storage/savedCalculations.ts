import * as v from 'valibot';
import type { KeyValueStorage } from '../device/services';
import { calculationSchema } from '../fees/calculation';
import { type DecodeProblem, type DecodeResult, decodeRecord, encodeRecord } from './recordCodec';

const KEY_PREFIX = 'calculation:';
/** `getMany` binds one SQL variable per key, and SQLite before 3.32 allows 999 of them. */
const READ_BATCH_SIZE = 500;

const timestampSchema = v.pipe(v.string(), v.isoTimestamp());

const savedCalculationSchema = v.object({
  id: v.string(),
  title: v.string(),
  createdAt: timestampSchema,
  /** When the record was last saved or updated. Renaming does not change it. */
  updatedAt: timestampSchema,
  /** The result of `calculateTotalCents` in the release that saved the calculation. */
  totalCents: v.pipe(v.number(), v.safeInteger()),
  calculation: calculationSchema,
});

export type SavedCalculation = v.InferOutput<typeof savedCalculationSchema>;

export type LoadedCalculations = {
  records: SavedCalculation[];
  /** How many stored records are missing from `records`, by cause. */
  problemCounts: Record<DecodeProblem, number>;
};

/** One storage key per calculation. Each method rejects if the storage does. */
type CalculationRepository = {
  loadAll(): Promise<LoadedCalculations>;
  /** Returns null if the record is missing or unreadable. */
  load(id: string): Promise<SavedCalculation | null>;
  save(record: SavedCalculation): Promise<void>;
  remove(id: string): Promise<void>;
};

/** Unique on one device, which is the only scope that an id has. */
export function createCalculationId(now: Date): string {
  return `${now.getTime().toString(36)}-${Math.random().toString(36).slice(2)}`;
}

function decodeCalculation(key: string, text: string): DecodeResult<SavedCalculation> {
  const result = decodeRecord(text, savedCalculationSchema);
  // Editing a record whose id is not that of its key would write to another record.
  const hasForeignId = result.problem === null && KEY_PREFIX + result.value.id !== key;
  return hasForeignId ? { problem: 'corrupt' } : result;
}

export function createCalculationRepository(storage: KeyValueStorage): CalculationRepository {
  async function loadAll(): Promise<LoadedCalculations> {
    const keys = (await storage.getAllKeys()).filter(key => key.startsWith(KEY_PREFIX));
    const loaded: LoadedCalculations = { records: [], problemCounts: { corrupt: 0, newer: 0 } };
    for (let startIndex = 0; startIndex < keys.length; startIndex += READ_BATCH_SIZE) {
      const texts = await storage.getMany(keys.slice(startIndex, startIndex + READ_BATCH_SIZE));
      for (const [key, text] of Object.entries(texts)) {
        const result = text === null ? null : decodeCalculation(key, text);
        if (result?.problem === null) {
          loaded.records.push(result.value);
        } else if (result) {
          loaded.problemCounts[result.problem]++;
        }
      }
    }
    return loaded;
  }

  async function load(id: string): Promise<SavedCalculation | null> {
    const key = KEY_PREFIX + id;
    const text = await storage.getItem(key);
    const result = text === null ? null : decodeCalculation(key, text);
    return result?.problem === null ? result.value : null;
  }

  return {
    loadAll,
    load,
    save: record => storage.setItem(KEY_PREFIX + record.id, encodeRecord(record)),
    remove: id => storage.removeItem(KEY_PREFIX + id),
  };
}
