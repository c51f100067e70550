import type * as v from 'valibot';
import type { KeyValueStorage } from '../device/services';
import { type DecodeProblem, decodeRecord, encodeRecord } from './recordCodec';

export type SingletonKey = 'settings' | 'drafts' | 'entitlement';
export type RecordProblem = DecodeProblem | 'readFailed' | 'writeFailed';

/** A record that exists once. No method rejects; problems go to `onProblemChange`. */
export type SingletonRecord<Value> = {
  /** Returns null if the record is missing or unreadable. */
  load(): Promise<Value | null>;
  /** Does not write while the stored record is unreadable, so that it stays untouched. */
  save(value: Value): Promise<void>;
  /** Writes `value` even over an unreadable record. Call it only at the user's request. */
  overwrite(value: Value): Promise<void>;
};

export function createSingletonRecord<Value>(
  storage: KeyValueStorage,
  key: SingletonKey,
  schema: v.GenericSchema<unknown, Value>,
  onProblemChange: (problem: RecordProblem | null) => void,
): SingletonRecord<Value> {
  let isWritable = false;
  // Writes are chained, because the storage does not promise to complete them in order.
  let lastWrite = Promise.resolve();
  let writeCount = 0;

  async function load(): Promise<Value | null> {
    try {
      const text = await storage.getItem(key);
      const result = text === null ? { problem: null, value: null } : decodeRecord(text, schema);
      isWritable = result.problem === null;
      onProblemChange(result.problem);
      return result.problem === null ? result.value : null;
    } catch {
      onProblemChange('readFailed');
      return null;
    }
  }

  async function writeValue(value: Value): Promise<void> {
    try {
      await storage.setItem(key, encodeRecord(value));
      onProblemChange(null);
    } catch {
      onProblemChange('writeFailed');
    }
  }

  function overwrite(value: Value): Promise<void> {
    isWritable = true;
    const writeNumber = ++writeCount;
    // Dragging a slider queues writes faster than they complete; only the latest is needed.
    lastWrite = lastWrite.then(() => (writeNumber === writeCount ? writeValue(value) : undefined));
    return lastWrite;
  }

  function save(value: Value): Promise<void> {
    return isWritable ? overwrite(value) : Promise.resolve();
  }

  return { load, save, overwrite };
}
