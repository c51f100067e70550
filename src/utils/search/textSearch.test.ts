import { createTextSearch } from './textSearch';

const searchTitles = (titles: string[], query: string) =>
  createTextSearch(titles, [{ getText: title => title, weight: 1 }])(query);

test.each([
  ['Gebühr', 'GEBÜHR'],
  ['Gebühr', 'gebuehr'],
  ['Gebühr', 'gebuhr'],
  ['Gebühr', 'Gebu\u0308hr'],
  ['Gebühr', 'Ge\u00ADbühr'],
  ['Bußgeld', 'bussgeld'],
  ['Umsatzsteuer', 'steuer'],
  ['Terminsgebühr', 'Termin'],
  ['Verfahrensgebühr', 'gebühr'],
  ['Terminsgebühr', 'Terminsgebühren'],
  ['§\u00A015a RVG', '§15a'],
])('finds "%s" by "%s"', (title, query) => {
  expect(searchTitles([title, 'Auslagen'], query)).toEqual([title]);
});

test('requires every word, in any order', () => {
  expect(searchTitles(['Terminsgebühr, Berufung', 'Terminsgebühr'], 'Berufung Termin')).toEqual([
    'Terminsgebühr, Berufung',
  ]);
});

test('matches a number only from its start', () => {
  expect(searchTitles(['3100', '1310'], '310')).toEqual(['3100']);
});

test('matches a word of two letters only as a prefix', () => {
  expect(searchTitles(['Erhöhung', 'Verfahren'], 'er')).toEqual(['Erhöhung']);
});

test('ranks a whole word before a prefix and a prefix before an infix', () => {
  expect(searchTitles(['Mehrvergleich', 'Vergleichswert', 'Vergleich'], 'vergleich')).toEqual([
    'Vergleich',
    'Vergleichswert',
    'Mehrvergleich',
  ]);
});

test('ranks a match in the field with the higher weight first', () => {
  const items = [
    { title: 'Kopien', body: 'Reise' },
    { title: 'Reise', body: 'Kopien' },
  ];
  const search = createTextSearch(items, [
    { getText: item => item.body, weight: 1 },
    { getText: item => item.title, weight: 5 },
  ]);
  expect(search('reise').map(item => item.title)).toEqual(['Reise', 'Kopien']);
});

test('returns every item in order for a query without words', () => {
  expect(searchTitles(['b', 'a'], ' § ')).toEqual(['b', 'a']);
});
