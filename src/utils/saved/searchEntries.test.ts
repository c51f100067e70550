import * as fc from 'fast-check';
import { createRecord } from '../../../test/fixtures/storage/savedRecords';
import { formatCents } from '../money/formatting';
import { createEntry } from './entries';
import { searchEntries } from './searchEntries';

function isFound(query: string, title: string, totalCents = 576_542) {
  return searchEntries([createEntry(createRecord(title, { totalCents }))], query).length === 1;
}

test.each([
  ['', 'Werklohn'],
  ['  LOHN ', 'Werklohn'],
  ['14/27 werk', 'Werklohn 14/27'],
  ['müller', 'Müller'],
  ['mueller', 'Müller'],
  ['muller', 'Müller'],
  ['müller', 'Mueller'],
  ['mu\u0308ller', 'Müller'],
  ['strasse', 'Straße'],
  ['straße', 'STRASSE'],
  ['cafe', 'Café'],
  ['(kopie', 'Miete (Kopie)'],
  ['🏗', 'Bau 🏗️'],
])('%j finds the title %j', (query, title) => {
  expect(isFound(query, title)).toBe(true);
});

test.each([
  '5.765,42 €',
  '5.765,42\u00a0€',
  '5765,42',
  '5765.42',
  '5,765.42',
  '5 765,42',
  'EUR 5765',
  '5765€',
  '5.765,4',
  '5.7',
  '576',
  'werklohn 5.765',
])('%j finds the total 5.765,42 €', query => {
  expect(isFound(query, 'Werklohn')).toBe(true);
});

test.each(['5000', '5.000,-', '5 000 Euro', 'werk 5.000,–'])(
  '%j finds the value in dispute 5.000 €',
  query => {
    expect(isFound(query, 'Werklohn')).toBe(true);
  },
);

test.each(['miete', 'werklohn miete', '765', '5765,43', '57650', '.*'])(
  '%j does not find "Werklohn" at 5.765,42 €',
  query => {
    expect(isFound(query, 'Werklohn')).toBe(false);
  },
);

test('any total is found by its displayed text', () => {
  fc.assert(
    fc.property(fc.integer({ min: -1e9, max: 1e11 }), totalCents =>
      isFound(formatCents(totalCents), 'Werklohn', totalCents),
    ),
    { seed: 1 },
  );
});

test('any title is found by itself', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), title => isFound(title, title)),
    { seed: 1 },
  );
});
