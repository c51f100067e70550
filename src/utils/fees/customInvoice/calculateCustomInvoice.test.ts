import * as v from 'valibot';
import { LAWS } from '../../law/lawData';
import { LAW_VERSIONS } from '../../law/lawVersions';
import { calculateCustomInvoice } from './calculateCustomInvoice';
import { customInvoiceCalculationSchema } from './customInvoiceInput';
import { getFeePricing, isPickableCode } from './feePricing';

// Amounts are from the 2025 RVG. The 1.0 fee is 354.50 on 5,000 € and 652.00 on 10,000 €.

function calculateReport(input: object, lawVersion = '2025-06-01') {
  const calculation = v.parse(customInvoiceCalculationSchema, {
    kind: 'customInvoice',
    lawVersion,
    input,
  });
  return calculateCustomInvoice(calculation.input, calculation);
}

function listLines(input: object) {
  return calculateReport(input).stages.flatMap(stage =>
    stage.invoices.flatMap(invoice => invoice.lines),
  );
}

/** The amounts of the lines, without VV 7002 and VAT. */
function listAmounts(input: object) {
  return listLines(input)
    .filter(line => line.type !== 'expenseAllowance' && line.type !== 'vat')
    .map(line => line.amountCents);
}

const PROCEEDINGS_ITEM = { code: '3100', valueCents: 1_000_000 };

test.each([
  ['a rate entry has its scheduled rate', PROCEEDINGS_ITEM, 84_760],
  ['a rate entry takes its own rate', { ...PROCEEDINGS_ITEM, rate: 0.5 }, 32_600],
  ['a rate range defaults to its midpoint', { code: '2100', valueCents: 1_000_000 }, 48_900],
  ['VV 2300 defaults to its threshold', { code: '2300', valueCents: 1_000_000 }, 84_760],
  ['an amount range defaults to its midpoint', { code: '3102' }, 39_200],
  ['VV 2302 defaults to its threshold', { code: '2302' }, 39_100],
  ['a quantity multiplies the amount', { code: '4108', amountCents: 30_000, quantity: 3 }, 90_000],
  ['a fixed entry has its amount', { code: '2501' }, 4200],
  ['a derived entry takes an amount', { code: '1005', amountCents: 39_100 }, 39_100],
  ['a derived entry takes a rate', { code: '3401', valueCents: 1_000_000, rate: 0.65 }, 42_380],
])('%s', (_title, item, expectedCents) => {
  expect(listAmounts({ items: [item] })).toEqual([expectedCents]);
});

test.each([
  ['the § 49 fee', PROCEEDINGS_ITEM, 48_620],
  ['the appointed amount', { code: '4100' }, 19_200],
  ['a length surcharge', { code: '4110' }, 13_200],
  ['the range of an entry without an appointed amount', { code: '3102' }, 39_200],
])('the treasury pays %s', (_title, item, expectedCents) => {
  expect(listAmounts({ payer: 'treasury', items: [item] })).toEqual([expectedCents]);
});

describe('VV 1008', () => {
  test.each([
    ['adds 0.3 per further client to a rate', 3, PROCEEDINGS_ITEM, [123_880]],
    ['adds 30 % per further client to a fixed fee', 3, { code: '2503' }, [10_200, 6120]],
    ['adds at most 200 % to a range fee', 9, { code: '3102' }, [39_200, 78_400]],
    ['has no line for one client', 1, { code: '2503' }, [10_200]],
  ])('%s', (_title, clientCount, item, expectedAmounts) => {
    const items = [{ ...item, hasClientIncrease: true }];
    expect(listAmounts({ clientCount, items })).toEqual(expectedAmounts);
  });

  test('leaves an unmarked item unchanged', () => {
    expect(listAmounts({ clientCount: 3, items: [PROCEEDINGS_ITEM] })).toEqual([84_760]);
  });
});

describe('credits', () => {
  const RATE_CREDIT = { kind: 'rate', itemIndex: 0, rate: 0.65, valueCents: 1_000_000 };
  const AMOUNT_CREDIT = { kind: 'amount', itemIndex: 0, amountCents: 50_000 };

  test.each([
    // The 1.0 fee on 10,000 € was 614.00 in 2021.
    ['use their own law version', [{ ...RATE_CREDIT, lawVersion: '2021-01-01' }], [-39_910]],
    ['use the lower of the two values', [{ ...RATE_CREDIT, valueCents: 2_000_000 }], [-42_380]],
    ['together never exceed the fee', [AMOUNT_CREDIT, AMOUNT_CREDIT], [-50_000, -34_760]],
  ])('%s', (_title, credits, expectedAmounts) => {
    expect(listAmounts({ items: [PROCEEDINGS_ITEM], credits }).slice(1)).toEqual(expectedAmounts);
  });

  test('are deducted before a cap', () => {
    const items = [PROCEEDINGS_ITEM, { code: '3101', valueCents: 500_000 }];
    const credits = [{ ...AMOUNT_CREDIT, amountCents: 10_000 }];
    // The cap is 1.3 × 762.00 = 990.60 on 15,000 €.
    expect(listAmounts({ items, credits, caps: [{ itemIndexes: [1, 0] }] })).toEqual([
      84_760, -10_000, 28_360, -4060,
    ]);
  });
});

describe('the joint limit of § 15a Abs. 2 RVG', () => {
  const HALF_CREDIT = { kind: 'rate', itemIndex: 0, code: '2300', rate: 0.65, valueCents: 500_000 };
  const FULL_CREDIT = { ...HALF_CREDIT, code: '3305', rate: 1 };

  function listCreditLines(credits: object[], lawVersion?: string) {
    const { stages } = calculateReport({ items: [PROCEEDINGS_ITEM], credits }, lawVersion);
    return stages[0]?.invoices[0]?.lines.filter(line => line.type === 'feeCredit') ?? [];
  }

  // The 1.0 fees on 5,000 € and 10,000 € were 303.00 and 558.00 in 2013, 334.00 and 614.00 in 2021.
  test.each([
    ['uses the highest rate', '2025-06-01', [HALF_CREDIT, FULL_CREDIT], [-23_043, -35_450]],
    ['covers full credits', '2025-06-01', [FULL_CREDIT, FULL_CREDIT], [-35_450, -29_750]],
    [
      'covers partial credits in 2021',
      '2021-01-01',
      [HALF_CREDIT, HALF_CREDIT],
      [-21_710, -18_200],
    ],
    ['omits full credits in 2021', '2021-01-01', [FULL_CREDIT, FULL_CREDIT], [-33_400, -33_400]],
    ['does not exist in 2013', '2013-08-01', [HALF_CREDIT, HALF_CREDIT], [-19_695, -19_695]],
    [
      'counts no more than the value of the fee',
      '2025-06-01',
      [HALF_CREDIT, HALF_CREDIT, HALF_CREDIT],
      [-23_043, -19_337, 0],
    ],
    [
      'uses the law version of the credits',
      '2025-06-01',
      Array(2).fill({ ...HALF_CREDIT, lawVersion: '2021-01-01' }),
      [-21_710, -18_200],
    ],
  ])('%s', (_title, lawVersion, credits, expectedAmounts) => {
    const amounts = listCreditLines(credits, lawVersion).map(line => line.amountCents);
    expect(amounts).toEqual(expectedAmounts);
  });

  test('is cited on the credit that it reduces', () => {
    expect(listCreditLines([HALF_CREDIT, HALF_CREDIT])).toMatchObject([
      { basis: { provision: '§\u00A015a RVG' } },
      { basis: { provision: '§\u00A015a Abs.\u00A02 RVG' } },
    ]);
  });
});

test.each([
  ['has no schedule number', { schedule: null, amountCents: 19_000 }],
  ['keeps its description', { basis: { description: 'Erstberatung, § 34 RVG' } }],
])('a consultation %s', (_title, expected) => {
  const items = [{ code: '', amountCents: 19_000, description: 'Erstberatung, § 34 RVG' }];
  expect(listLines({ items })[0]).toMatchObject(expected);
});

test('VV 7001 replaces VV 7002', () => {
  const items = [{ code: '7001', amountCents: 3500 }, PROCEEDINGS_ITEM];
  expect(listLines({ items }).map(line => line.code)).toEqual(['3100', '7001', '7008']);
});

describe('disbursements and advances', () => {
  const input = {
    items: [PROCEEDINGS_ITEM],
    disbursements: [
      { description: 'Gerichtskosten', amountCents: 84_900, isVatFree: true },
      { description: ' Registerauskunft ', amountCents: 1000 },
    ],
    advances: [{ description: 'Zahlung vom 3.2.', amountCents: 50_000 }],
  };

  test('follow the VAT line unless they are taxable', () => {
    expect(listLines(input).slice(2)).toMatchObject([
      { type: 'disbursement' },
      { type: 'vat', basis: { baseCents: 87_760 } },
      { type: 'vatFreeDisbursement' },
      { type: 'advanceReceived', amountCents: -50_000 },
    ]);
  });

  test('keep their trimmed descriptions', () => {
    const descriptions = listLines(input).flatMap(({ basis }) =>
      basis.kind === 'entered' ? [basis.description] : [],
    );
    expect(descriptions).toEqual(['Registerauskunft', 'Gerichtskosten', 'Zahlung vom 3.2.']);
  });
});

test.each([
  [1.3, []],
  [1.31, ['businessFeeAboveThreshold']],
])('a business fee of %d has the notes %j', (rate, expectedNotes) => {
  const items = [{ code: '2300', valueCents: 500_000, rate }];
  expect(calculateReport({ items }).notes).toEqual(expectedNotes);
});

test.each(LAW_VERSIONS)('every pickable entry of %s can be billed', lawVersion => {
  const fieldsByKind: Record<string, object> = {
    rate: { valueCents: 500_000 },
    derived: { amountCents: 1000 },
    actual: { amountCents: 1000 },
  };
  const unbillableCodes = Object.keys(LAWS[lawVersion].VV)
    .filter(isPickableCode)
    .filter(code => {
      const item = { code, ...fieldsByKind[getFeePricing(code, lawVersion, 'treasury').kind] };
      return !(calculateReport({ payer: 'treasury', items: [item] }, lawVersion).totalCents > 0);
    });
  expect(unbillableCodes).toEqual([]);
});
