import { createFakeClock } from '../../dev/clock.fake';
import { createMemoryStorage } from '../../dev/storage.fake';
import { createRecord, createStoredItems } from '../../test/fixtures/storage/savedRecords';
import { createSavedCalculationStore } from './savedCalculationStore';

const RECORD = createRecord('Miete');

function createStore() {
  const storage = createMemoryStorage(createStoredItems(RECORD));
  const clock = createFakeClock(new Date(2027, 2, 1));
  return createSavedCalculationStore({ storage, clock }, () => {}).getState;
}

test('lists a calculation that is saved while the others load', async () => {
  const getState = createStore();
  await Promise.all([
    getState().loadRecords(),
    getState().saveCalculation('Pacht', RECORD.calculation),
  ]);
  expect(getState().records.map(record => record.title)).toEqual(['Pacht', 'Miete']);
});

test('an update keeps the id and the creation time', async () => {
  const record = await createStore()().saveCalculation('Pacht', RECORD.calculation, RECORD);
  expect(record).toMatchObject({ id: RECORD.id, createdAt: RECORD.createdAt });
  expect(record?.updatedAt).not.toBe(RECORD.updatedAt);
});

test('a repeated deletion needs one undo', () => {
  const getState = createStore();
  getState().deleteRecord(RECORD);
  getState().deleteRecord(RECORD);
  getState().undoLastDeletion();
  expect(getState().pendingDeletions).toEqual([]);
});
