import { searchHelp } from './searchHelp';

test.each([
  ['de', 'Mehrvergleich', 'extraSettlementValue'],
  ['de', 'terminsgebuehr', 'hearingFee'],
  ['de', '  UMSATZSTEUER ', 'vat'],
  ['de', 'Gerichtskostenvorschuss', 'courtAdvance'],
  ['de', 'Gebührensprung', 'valueTable'],
  ['de', '§ 60 RVG', 'lawVersion'],
  ['de', 'Nr. 7002 VV', 'expenseAllowance'],
  ['en', 'hearing fee', 'hearingFee'],
  ['en', 'Zurückverweisung', 'remittal'],
] as const)('in language %s, "%s" ranks %s first', (language, query, expectedHelpId) => {
  expect(searchHelp(language, query)[0]).toBe(expectedHelpId);
});

test('an abbreviation finds both articles on legal aid', () => {
  expect(searchHelp('de', 'PKH')).toEqual(expect.arrayContaining(['legalAidFee', 'legalAid']));
});

test('an unknown word finds nothing', () => {
  expect(searchHelp('de', 'Notarvertrag')).toEqual([]);
});
