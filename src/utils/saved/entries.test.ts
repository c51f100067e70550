import { createRecord } from '../../../test/fixtures/storage/savedRecords';
import { createEntry, sortEntries } from './entries';

test.each([
  ['ignores case', ['anwalt', 'Berufung', 'court']],
  ['treats an umlaut as its vowel', ['Arbeit', 'Ärger', 'Arzt']],
  ['compares file numbers by value', ['Akte 9/27', 'Akte 14/27', 'Akte 100/27']],
])('sorting by title %s', (_rule, expectedTitles) => {
  const entries = [...expectedTitles].reverse().map(title => createEntry(createRecord(title)));
  expect(sortEntries(entries, 'title').map(entry => entry.record.title)).toEqual(expectedTitles);
});
