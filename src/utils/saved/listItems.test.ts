import { createRecord } from '../../../test/fixtures/storage/savedRecords';
import { createEntry, type SortOrder } from './entries';
import { createListItems } from './listItems';

/** `timestamps` are local times. */
function listGroupBounds(order: SortOrder, now: string, timestamps: string[]) {
  const entries = timestamps.map(timestamp =>
    createEntry(createRecord(timestamp, { updatedAt: new Date(timestamp).toISOString() })),
  );
  return createListItems(entries, order, new Date(now)).map(item => [
    item.period,
    item.isFirstInGroup,
    item.isLastInGroup,
  ]);
}

test('separates today from yesterday at local midnight', () => {
  expect(
    listGroupBounds('date', '2027-01-01T10:00', ['2027-01-01T00:00', '2026-12-31T23:59']),
  ).toEqual([
    ['today', true, true],
    ['yesterday', true, true],
  ]);
});

test('groups older records by month and year', () => {
  const timestamps = ['2027-01-09T12:00', '2027-01-02T12:00', '2026-01-20T12:00'];
  expect(listGroupBounds('date', '2027-01-11T10:00', timestamps)).toEqual([
    ['month', true, false],
    [null, false, true],
    ['month', true, true],
  ]);
});

test('forms a single group when sorted by title', () => {
  expect(
    listGroupBounds('title', '2027-01-11T10:00', ['2027-01-11T09:00', '2026-05-01T12:00']),
  ).toEqual([
    [null, true, false],
    [null, false, true],
  ]);
});
