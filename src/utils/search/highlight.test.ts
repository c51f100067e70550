import fc from 'fast-check';
import { splitAtMatches } from './highlight';

test.each([
  ['Terminsgebühr, Berufung', 'termin berufung', ['Termin', 'Berufung']],
  ['Terminsgebühr', 'gebuehr', ['gebühr']],
  ['Bußgeld', 'bussgeld', ['Bußgeld']],
  ['Umsatzsteuer', 'steuer', ['steuer']],
  ['Terminsgebühr', 'Gebühren', ['gebühr']],
  ['3131', '31', ['31']],
  ['Gebühr', 'hr', []],
  ['Gebühr (netto)', '(netto', ['netto']],
])('in "%s", "%s" marks %j', (text, query, expectedMatches) => {
  const matches = splitAtMatches(text, query).filter(segment => segment.isMatch);
  expect(matches.map(segment => segment.text)).toEqual(expectedMatches);
});

test('the segments concatenate to the text for any query', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...'aäeußsÜ31 .*([\\$§😀') });
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (text, query) => {
      expect(
        splitAtMatches(text, query)
          .map(segment => segment.text)
          .join(''),
      ).toBe(text);
    }),
    { seed: 1 },
  );
});
