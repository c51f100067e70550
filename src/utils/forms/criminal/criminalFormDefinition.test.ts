import fc from 'fast-check';
import { CALCULATION_ARBITRARIES } from '../../../../test/fixtures/calculationArbitraries';
import { calculateTotalCents } from '../../fees/calculation';
import { type CriminalForm, INITIAL_CRIMINAL_FORM } from './criminalForm';
import { criminalFormDefinition } from './criminalFormDefinition';

// Expected amounts are sums of the ranges in VV Teil 4 and 5 as of 2025-06-01, without VAT.
const OPTIONS = { lawVersion: '2025-06-01', vatRate: 0 } as const;
const { preliminary, first, appeal } = INITIAL_CRIMINAL_FORM;

function parseChanges(changes: Partial<CriminalForm>) {
  return criminalFormDefinition.parseForm({ ...INITIAL_CRIMINAL_FORM, ...changes }, OPTIONS);
}

function calculateFormTotalCents(changes: Partial<CriminalForm>) {
  const { calculation } = parseChanges(changes);
  return calculation && calculateTotalCents(calculation);
}

test('a form created from a calculation gives the same total', () => {
  fc.assert(
    fc.property(CALCULATION_ARBITRARIES.criminal, calculation => {
      const { lawVersion, vatRate } = calculation;
      const form = criminalFormDefinition.createForm(calculation);
      const parsed = criminalFormDefinition.parseForm(form, { lawVersion, vatRate }).calculation;
      expect(parsed && calculateTotalCents(parsed)).toBe(calculateTotalCents(calculation));
    }),
    { seed: 6, numRuns: 200 },
  );
});

test('a saved calculation restores the percentage and the typed amounts', () => {
  const changes: Partial<CriminalForm> = {
    procedureType: 'regulatory',
    fine: '200',
    first: { ...first, hearingDayCount: '3', nonTrialHearingCount: '2' },
    midpointPercent: '112,5',
    amounts: {
      basicFee: '150',
      'first.trialDayFee.2': '300,50',
      'first.nonTrialHearingFee.2': '90',
    },
  };
  const { calculation } = parseChanges(changes);
  expect(calculation && criminalFormDefinition.createForm(calculation)).toEqual({
    ...INITIAL_CRIMINAL_FORM,
    ...changes,
  });
});

test.each<[string, Partial<CriminalForm>, number]>([
  ['the initial form: 240 + 198 + 20 + 198 + 330 + 20', {}, 100_600],
  ['120 % raises the 966 of fees to 1,159.20', { midpointPercent: '120' }, 119_920],
  [
    'a typed amount takes precedence over the percentage: 400 for 396',
    { midpointPercent: '120', amounts: { 'first.trialDayFee': '400' } },
    120_320,
  ],
  [
    'VV 4102 has an amount per stage: 100 and 204',
    {
      preliminary: { ...preliminary, nonTrialHearingCount: '1' },
      first: { ...first, nonTrialHearingCount: '1' },
      amounts: { 'preliminary.nonTrialHearingFee': '100' },
    },
    131_000,
  ],
  [
    'the typed basic fee moves to the earliest stage: 300 + 198 + 330 + 20',
    { preliminary: { ...preliminary, isActive: false }, amounts: { basicFee: '300' } },
    84_800,
  ],
  [
    'day 999 has its own amount: 676 + 998 × 330 + 500',
    { first: { ...first, hearingDayCount: '999' }, amounts: { 'first.trialDayFee.999': '500' } },
    33_051_600,
  ],
])('total: %s', (_title, changes, expectedCents) => {
  expect(calculateFormTotalCents(changes)).toBe(expectedCents);
});

test.each<[string, Partial<CriminalForm>]>([
  ['an amount of appointed counsel', { isAppointed: true, amounts: { basicFee: 'x' } }],
  ['the percentage of appointed counsel', { isAppointed: true, midpointPercent: 'x' }],
  ['an amount of a day past the last', { amounts: { 'first.trialDayFee.2': 'x' } }],
  ['a stage that is off', { appeal: { ...appeal, hearingDayCount: 'x' } }],
  ['long days of private counsel', { first: { ...first, over8HoursDayCount: '5' } }],
  ['the fine in a criminal matter', { fine: 'x' }],
  ['a confiscation value without its fee', { confiscationValue: 'x' }],
  ['pages without a file inspection', { pageCount: 'x' }],
  [
    'an appeal in a regulatory matter',
    { procedureType: 'regulatory', fine: '100', appeal: { ...appeal, isActive: true } },
  ],
])('ignores %s', (_title, changes) => {
  expect(parseChanges(changes).errors).toEqual({});
});

test.each<[string, Partial<CriminalForm>, string]>([
  ['basicFee', { amounts: { basicFee: '432,01' } }, 'defenceFeeOutOfRange'],
  ['first.trialDayFee.1', { amounts: { 'first.trialDayFee.1': '83,99' } }, 'defenceFeeOutOfRange'],
  ['midpointPercent', { midpointPercent: '201' }, 'midpointPercentAboveMaximum'],
  ['fineCents', { procedureType: 'regulatory' }, 'required'],
  ['confiscationValueCents', { first: { ...first, hasConfiscationFee: true } }, 'required'],
  ['stages.1.hearingDayCount', { first: { ...first, hearingDayCount: '1000' } }, 'tooManyHearings'],
])('reports an error at %s', (key, changes, expectedCode) => {
  expect(parseChanges(changes).errors).toEqual({
    [key]: expect.objectContaining({ code: expectedCode }),
  });
});
