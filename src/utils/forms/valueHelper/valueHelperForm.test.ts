import {
  INITIAL_VALUE_HELPER_FORM,
  parseValueHelperForm,
  type ValueHelperForm,
} from './valueHelperForm';

function parseChanges(changes: Partial<ValueHelperForm>) {
  return parseValueHelperForm({ ...INITIAL_VALUE_HELPER_FORM, ...changes });
}

test('ignores invalid text in the fields of another matter', () => {
  expect(parseChanges({ monthly: '800', arrears: 'x', claim: '-1' }).calculation).toEqual({
    kind: 'eviction',
    monthlyCents: 80_000,
  });
});

test('skips empty claims', () => {
  expect(
    parseChanges({ matter: 'severalClaims', claims: ['', '1.250,50 €', ' '] }).calculation,
  ).toEqual({
    kind: 'severalClaims',
    claimsCents: [125_050],
  });
});

test.each<[Partial<ValueHelperForm>, string, string]>([
  [{}, 'monthlyCents', 'required'],
  [{ monthly: '0' }, 'monthlyCents', 'valueNotPositive'],
  [{ monthly: '800', disputedMonthCount: '0' }, 'disputedMonthCount', 'monthCountOutOfRange'],
  [{ matter: 'recurringPayments', monthly: '1', arrears: '-5' }, 'arrearsCents', 'negative'],
  [{ matter: 'severalClaims' }, 'claimsCents', 'required'],
  [{ matter: 'severalClaims', claims: ['', '100', '0'] }, 'claimsCents.2', 'valueNotPositive'],
  [{ matter: 'severalClaims', claims: ['100', 'x'] }, 'claimsCents.1', 'invalidCharacter'],
  [{ matter: 'counterclaim', claim: '100' }, 'counterclaimCents', 'required'],
])('%j has no result and, at %s, the error %s', (changes, path, expectedCode) => {
  expect(parseChanges(changes)).toEqual({
    calculation: null,
    errors: { [path]: expect.objectContaining({ code: expectedCode }) },
  });
});
