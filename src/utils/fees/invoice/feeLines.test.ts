import {
  calculateClientIncreaseThousandths,
  createCapLine,
  createCreditLine,
  createRateLine,
  createScheduleLine,
  createRatedValue,
} from './feeLines';

// Anlage 2 RVG and GKG, 2025: the 1.0 fees are 51.50 and 40.00 on 500 €, 652.00 and 283.00 on 10,000 €.
const RVG = { table: 'rvg', lawVersion: '2025-06-01' } as const;
const GKG = { table: 'gkg', lawVersion: '2025-06-01' } as const;

describe('a value-based fee', () => {
  test('is rounded half-up', () => {
    expect(createRateLine('valueFee', '', RVG, 650, 50_000).amountCents).toBe(3348);
  });

  test('is at least 15.00', () => {
    expect(createRateLine('valueFee', '', RVG, 100, 50_000)).toMatchObject({
      amountCents: 1500,
      basis: { bound: 'minimum' },
    });
  });

  test('takes the minimum after the VV 1008 increase', () => {
    expect(createRateLine('valueFee', '', RVG, 100, 50_000, 300).amountCents).toBe(2060);
  });

  test('takes the minimum of its schedule entry', () => {
    expect(createScheduleLine('paymentOrderCourtFee', '1100', GKG, 50_000)).toMatchObject({
      schedule: 'KV',
      amountCents: 3800,
    });
  });

  test('caps its value at 30 million', () => {
    expect(createRatedValue(RVG, 1000, 4_000_000_000).baseValueCents).toBe(3_000_000_000);
  });
});

test.each([
  [1, 0],
  [2, 300],
  [7, 1800],
  [8, 2000],
])('VV 1008 for %i clients is %i thousandths', (clientCount, expected) => {
  expect(calculateClientIncreaseThousandths(clientCount, '2025-06-01')).toBe(expected);
});

test.each([
  ['has no minimum', 500, 0, -500],
  ['does not exceed its target', 90_000, 0, -84_760],
  ['is reduced by the absorbed amount', 42_380, 36_140, -6240],
  ['is 0 if it is absorbed in full', 42_380, 42_380, 0],
])('a credit %s', (_title, amountCents, absorbedCents, expectedCents) => {
  const targetLine = createScheduleLine('proceedingsFee', '3100', RVG, 1_000_000);
  const credit = {
    type: 'feeCredit',
    code: '2300',
    provision: '',
    rated: null,
    amountCents,
  } as const;

  expect(createCreditLine(credit, targetLine, absorbedCents).amountCents).toBe(expectedCents);
});

describe('a cap', () => {
  test('does not arise at the limit', () => {
    expect(createCapLine(84_760, createRatedValue(RVG, 1300, 1_000_000))).toBeNull();
  });

  test('deducts the excess', () => {
    expect(createCapLine(84_761, createRatedValue(RVG, 1300, 1_000_000))?.amountCents).toBe(-1);
  });

  test('cites the GKG for a court fee', () => {
    expect(createCapLine(30_000, createRatedValue(GKG, 1000, 1_000_000))?.basis).toMatchObject({
      provision: '§\u00A036 Abs.\u00A03 GKG',
    });
  });
});
