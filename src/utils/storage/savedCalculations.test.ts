import * as fc from 'fast-check';
import { writeSampleCalculations } from '../../../dev/sampleCalculations';
import { createMemoryStorage } from '../../../dev/storage.fake';
import { createRecord } from '../../../test/fixtures/storage/savedRecords';
import { encodeRecord } from './recordCodec';
import { createCalculationRepository } from './savedCalculations';

const RECORD = createRecord('Miete');

test('loads any title as it was saved', async () => {
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'binary' }), async title => {
      const repository = createCalculationRepository(createMemoryStorage());
      await repository.save({ ...RECORD, title });
      expect(await repository.load(RECORD.id)).toEqual({ ...RECORD, title });
    }),
    { seed: 1 },
  );
});

test('loads more records than one read batch holds', async () => {
  const storage = createMemoryStorage();
  await writeSampleCalculations(storage, new Date(2027, 0, 11), 501);
  expect((await createCalculationRepository(storage).loadAll()).records).toHaveLength(501);
});

test('ignores the keys of other records', async () => {
  const storage = createMemoryStorage({ settings: '{' });
  expect(await createCalculationRepository(storage).loadAll()).toEqual({
    records: [],
    problemCounts: { corrupt: 0, newer: 0 },
  });
});

test.each([
  ['an empty text', ''],
  ['no format version', JSON.stringify(RECORD)],
  ['an invalid timestamp', encodeRecord({ ...RECORD, updatedAt: 'yesterday' })],
  ['an impossible date', encodeRecord({ ...RECORD, updatedAt: '2027-13-40T10:00:00.000Z' })],
  ['a fractional total', encodeRecord({ ...RECORD, totalCents: 0.5 })],
  ['an unknown kind', encodeRecord({ ...RECORD, calculation: { kind: 'notary' } })],
  ['the id of another key', encodeRecord({ ...RECORD, id: 'other' })],
])('counts a record with %s as corrupt', async (_description, text) => {
  const storage = createMemoryStorage({ 'calculation:Miete': text });
  expect(await createCalculationRepository(storage).loadAll()).toEqual({
    records: [],
    problemCounts: { corrupt: 1, newer: 0 },
  });
});
