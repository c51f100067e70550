import * as v from 'valibot';
import { calculateCriminalCosts, compareCriminalTotals } from './calculateCriminalCosts';
import { criminalCalculationSchema } from './criminalInput';

// Amounts are from VV Teil 4, 5 and 7 as in force from 2025-06-01, unless a test names a version.

function parseCalculation(fields: object) {
  const input = { procedureType: 'criminal', court: 'localCourt', hasBasicFee: false, ...fields };
  return v.parse(criminalCalculationSchema, { kind: 'criminal', lawVersion: '2025-06-01', input });
}

function calculateReport(fields: object) {
  const calculation = parseCalculation(fields);
  return calculateCriminalCosts(calculation.input, calculation);
}

/** "code amountCents" of each line in all stages, without VV 7002 and VAT. */
function listLines(fields: object) {
  return calculateReport(fields)
    .stages.flatMap(stage => stage.invoices.flatMap(invoice => invoice.lines))
    .filter(line => line.type !== 'expenseAllowance' && line.type !== 'vat')
    .map(line => `${line.code} ${line.amountCents}`);
}

const REGULATORY = { procedureType: 'regulatory', fineCents: 20_000 };

describe('proceedings and hearing day fees', () => {
  test.each([
    ['localCourt', 'first', false, false, ['4106 19800', '4108 33000']],
    ['localCourt', 'first', true, false, ['4107 24150', '4109 40150']],
    ['localCourt', 'first', false, true, ['4106 15800', '4108 26400']],
    ['localCourt', 'first', true, true, ['4107 19300', '4109 32100']],
    ['regionalCourt', 'first', false, false, ['4112 22200', '4114 38350']],
    ['regionalCourt', 'first', true, true, ['4113 21600', '4115 37400']],
    ['higherCourt', 'first', false, false, ['4118 47350', '4120 63550']],
    ['higherCourt', 'first', true, true, ['4119 46200', '4121 62000']],
    ['localCourt', 'appeal', false, false, ['4124 38350', '4126 38350']],
    ['localCourt', 'appeal', true, true, ['4125 37400', '4127 37400']],
    ['localCourt', 'revision', false, false, ['4130 73750', '4132 40750']],
    ['localCourt', 'revision', true, true, ['4131 72300', '4133 39300']],
  ])('%s, %s, detained %p, appointed %p', (court, level, isDetained, isAppointed, expected) => {
    const stages = [{ level, isDetained, hearingDayCount: 1 }];
    expect(listLines({ court, isAppointed, stages })).toEqual(expected);
  });

  test.each([
    [7999, ['5101 7800', '5102 7800', '5107 7800', '5108 15600']],
    [8000, ['5103 19200', '5104 19200', '5109 19200', '5110 30600']],
    [500_000, ['5103 19200', '5104 19200', '5109 19200', '5110 30600']],
    [500_001, ['5105 20400', '5106 20400', '5111 24000', '5112 38350']],
  ])('a fine of %d cents selects its band', (fineCents, expected) => {
    const stages = ['preliminary', 'first'].map(level => ({ level, hearingDayCount: 1 }));
    expect(listLines({ ...REGULATORY, fineCents, stages })).toEqual(expected);
  });

  test('each stage finds the fine band under its own law version', () => {
    const stages = [{ level: 'preliminary', lawVersion: '2021-01-01' }, { level: 'first' }];
    expect(listLines({ ...REGULATORY, fineCents: 7000, stages })).toEqual([
      '5103 17600',
      '5107 7800',
    ]);
  });

  test('the basic fee arises in the first stage only', () => {
    const stages = [{ level: 'preliminary' }, { level: 'first' }];
    expect(listLines({ hasBasicFee: true, stages })).toEqual([
      '4100 24000',
      '4104 19800',
      '4106 19800',
    ]);
  });

  test('detention raises every range fee of its own stage', () => {
    const stages = [{ level: 'preliminary', isDetained: true }, { level: 'first' }];
    expect(listLines({ hasBasicFee: true, stages })).toEqual([
      '4101 29400',
      '4105 24150',
      '4106 19800',
    ]);
  });

  test('a regulatory matter has no detention surcharge', () => {
    const stages = [{ level: 'revision', isDetained: true }];
    expect(listLines({ ...REGULATORY, hasBasicFee: true, stages })).toEqual([
      '5100 12000',
      '5113 38350',
    ]);
  });

  test('an investigation has no trial days', () => {
    const stages = [{ level: 'preliminary', hearingDayCount: 2 }];
    expect(listLines({ stages })).toEqual(['4104 19800']);
  });
});

describe('hearings outside the trial', () => {
  test.each([
    [1, '4102 20400'],
    [3, '4102 20400'],
    [4, '4102 40800'],
    [7, '4102 61200'],
  ])('%d criminal hearings earn %s', (nonTrialHearingCount, expectedLine) => {
    const stages = [{ level: 'preliminary', nonTrialHearingCount }];
    expect(listLines({ stages })).toEqual(['4104 19800', expectedLine]);
  });

  test('a regulatory matter pays each one under the hearing code of its stage', () => {
    const stages = [{ level: 'revision', nonTrialHearingCount: 2 }];
    expect(listLines({ ...REGULATORY, stages })).toEqual(['5113 38350', '5114 76700']);
  });
});

describe('length surcharges', () => {
  const LONG_DAYS = { hearingDayCount: 3, over5HoursDayCount: 2, over8HoursDayCount: 1 };

  test.each([
    ['localCourt', 'first', ['4110 26400', '4111 26400']],
    ['regionalCourt', 'first', ['4116 30800', '4117 30700']],
    ['higherCourt', 'first', ['4122 50800', '4123 50800']],
    ['localCourt', 'appeal', ['4128 30800', '4129 30700']],
    ['localCourt', 'revision', ['4134 32600', '4135 32600']],
  ])('appointed counsel earns them per day: %s, %s', (court, level, expected) => {
    const stages = [{ level, ...LONG_DAYS }];
    expect(listLines({ court, isAppointed: true, stages }).slice(2)).toEqual(expected);
  });

  test.each([
    ['private counsel', {}, ['4106 19800', '4108 99000']],
    ['a regulatory matter', { ...REGULATORY, isAppointed: true }, ['5109 15400', '5110 73500']],
  ])('%s has none', (_title, fields, expected) => {
    expect(listLines({ ...fields, stages: [{ level: 'first', ...LONG_DAYS }] })).toEqual(expected);
  });
});

describe('chosen amounts', () => {
  test.each([
    ['a day prefers its own amount to that of its code', 1, [9000], ['4108 9000']],
    ['a day with null takes the amount of its code', 1, [null], ['4108 40000']],
    ['a day past the list takes the amount of its code', 2, [9000], ['4108 9000', '4108 40000']],
    ['consecutive days of equal amount share a line', 2, [9000, 9000], ['4108 18000']],
  ])('%s', (_title, hearingDayCount, hearingDayFeesCents, expectedLines) => {
    const stages = [{ level: 'first', hearingDayCount, hearingDayFeesCents }];
    expect(listLines({ feeOverridesCents: { 4108: 40_000 }, stages }).slice(1)).toEqual(
      expectedLines,
    );
  });

  test('appointed counsel earns the table amount regardless', () => {
    const fields = { isAppointed: true, feeOverridesCents: { 4106: 30_000 } };
    expect(listLines({ ...fields, stages: [{ level: 'first' }] })).toEqual(['4106 15800']);
  });
});

describe('disposal fee', () => {
  test.each([
    ['follows the trial court in an investigation', { court: 'regionalCourt' }, {}, '4141 22200'],
    ['is the table amount for appointed counsel', { isAppointed: true }, {}, '4141 15800'],
    ['ignores detention', {}, { level: 'appeal', isDetained: true }, '4141 38350'],
    [
      'ignores a chosen amount',
      { feeOverridesCents: { 4106: 30_000 } },
      { level: 'first' },
      '4141 19800',
    ],
    ['follows VV 5111 above 5,000 €', { ...REGULATORY, fineCents: 500_001 }, {}, '5115 24000'],
  ])('%s', (_title, fields, stageFields, expectedLine) => {
    const stages = [{ level: 'preliminary', hasDisposalFee: true, ...stageFields }];
    expect(listLines({ ...fields, stages })).toContain(expectedLine);
  });
});

describe('confiscation fee', () => {
  const createStages = (...levels: string[]) =>
    levels.map(level => ({ level, hasConfiscationFee: true }));

  test.each([
    [
      'once for the investigation and the first instance',
      ['preliminary', 'first'],
      ['4104 19800', '4142 65200', '4106 19800'],
    ],
    [
      'again on appeal',
      ['first', 'appeal'],
      ['4106 19800', '4142 65200', '4124 38350', '4142 65200'],
    ],
  ])('arises %s', (_title, levels, expectedLines) => {
    const stages = createStages(...levels);
    expect(listLines({ confiscationValueCents: 1_000_000, stages })).toEqual(expectedLines);
  });

  test.each([
    ['uses § 49 for appointed counsel', { isAppointed: true }, 1_000_000, '4142 37400'],
    ['is VV 5116 in a regulatory matter', REGULATORY, 1_000_000, '5116 65200'],
    ['arises from 30 €', {}, 3000, '4142 5150'],
  ])('%s', (_title, fields, confiscationValueCents, expectedLine) => {
    const stages = createStages('first');
    expect(listLines({ ...fields, confiscationValueCents, stages })).toContain(expectedLine);
  });

  test('is replaced by a note below 30 €', () => {
    expect(
      calculateReport({ confiscationValueCents: 2999, stages: createStages('first') }),
    ).toMatchObject({
      totalCents: 25_942,
      notes: ['confiscationBelowThreshold', 'excludesCourtCosts'],
    });
  });
});

describe('expenses', () => {
  test('file inspection is billed in the first stage', () => {
    const fileInspection = { pageCount: 60, colorPageCount: 55, hasShippingFee: true };
    const stages = [{ level: 'preliminary' }, { level: 'first' }];
    expect(listLines({ fileInspection, stages })).toEqual([
      '4104 19800',
      '7000 2500',
      '7000 150',
      '7000 5000',
      '7000 150',
      '9003 1200',
      '4106 19800',
    ]);
  });

  test('mileage, absence and overnight costs arise per trip', () => {
    const travel = { tripCount: 2, distanceKm: 300, absenceHours: 9, overnightCents: 9500 };
    expect(listLines({ stages: [{ level: 'first', travel }] })).toEqual([
      '4106 19800',
      '7003 25200',
      '7005 16000',
      '7006 19000',
    ]);
  });
});

test.each([
  ['criminal', ['investigation', 'first', 'revision']],
  ['regulatory', ['administrative', 'first', 'legalComplaint']],
])('a %s procedure names its stages', (procedureType, expectedTypes) => {
  const stages = [{ level: 'preliminary' }, { level: 'first' }, { level: 'revision' }];
  const report = calculateReport({ ...REGULATORY, procedureType, stages });
  expect(report.stages.map(stage => stage.type)).toEqual(expectedTypes);
});

test.each([false, true])('the compared totals are the same with isAppointed %p', isAppointed => {
  const calculation = parseCalculation({
    isAppointed,
    feeOverridesCents: { 4106: 30_000 },
    stages: [{ level: 'first', hearingDayCount: 1, over5HoursDayCount: 1 }],
  });
  // Net fees: 48 + 84, 198 + 330, 348 + 576 and 158 + 264 + 132, each with 20.00 and 19 % VAT.
  expect(compareCriminalTotals(calculation.input, calculation)).toEqual({
    minimumCents: 18_088,
    midpointCents: 65_212,
    maximumCents: 112_336,
    appointedCents: 68_306,
  });
});
