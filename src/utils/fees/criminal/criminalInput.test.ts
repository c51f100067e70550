import * as v from 'valibot';
import { listIssues } from '../../../../test/fixtures/schemaIssues';
import { criminalCalculationSchema } from './criminalInput';

function createCalculation(fields: object) {
  const input = { procedureType: 'criminal', court: 'localCourt', stages: [{ level: 'first' }] };
  return { kind: 'criminal', lawVersion: '2025-06-01', input: { ...input, ...fields } };
}

test('a stage without a law version takes that of the case', () => {
  const stages = [{ level: 'first', lawVersion: '2021-01-01' }, { level: 'appeal' }];
  const { input } = v.parse(criminalCalculationSchema, createCalculation({ stages }));
  expect(input.stages.map(stage => stage.lawVersion)).toEqual(['2021-01-01', '2025-06-01']);
});

test('an amount outside its range is rejected with the range', () => {
  const calculation = createCalculation({ feeOverridesCents: { 4100: 43_201 } });
  expect(v.safeParse(criminalCalculationSchema, calculation).issues).toMatchObject([
    { expected: '48,00\u00A0€ – 432,00\u00A0€' },
  ]);
});

test.each([
  [{ stages: [] }, 'stages: defenceStageRequired'],
  [{ midpointPercent: 200.01 }, 'midpointPercent: midpointPercentAboveMaximum'],
  [
    { stages: [{ level: 'first', chosenFeesCents: { basicFee: 43_201 } }] },
    'stages.0.chosenFeesCents.basicFee: defenceFeeOutOfRange',
  ],
  [{ court: undefined }, 'court: criminalCourtRequired'],
  [
    { court: undefined, stages: [{ level: 'preliminary', hasDisposalFee: true }] },
    'court: criminalCourtRequired',
  ],
  [{ procedureType: 'regulatory' }, 'fineCents: fineRequired'],
  [
    { procedureType: 'regulatory', stages: [{ level: 'appeal' }] },
    'stages.0.level: noRegulatoryAppeal',
  ],
  [{ stages: [{ level: 'first' }, { level: 'first' }] }, 'stages.1.level: defenceStagesOutOfOrder'],
  [
    { stages: [{ level: 'appeal' }, { level: 'first' }] },
    'stages.1.level: defenceStagesOutOfOrder',
  ],
  [
    { stages: [{ level: 'first' }, { level: 'appeal', lawVersion: '2021-01-01' }] },
    'stages.1.lawVersion: defenceLawVersionGoesBack',
  ],
  [
    {
      stages: [
        { level: 'first', hearingDayCount: 1, over5HoursDayCount: 1, over8HoursDayCount: 1 },
      ],
    },
    'stages.0.over8HoursDayCount: moreLongDaysThanDays',
  ],
  [
    { stages: [{ level: 'first', hearingDayCount: 1000 }] },
    'stages.0.hearingDayCount: tooManyHearings',
  ],
  [
    { stages: [{ level: 'first', hearingDayCount: 1, hearingDayFeesCents: [9000, 9000] }] },
    'stages.0.hearingDayFeesCents: moreDayFeesThanDays',
  ],
  [
    { stages: [{ level: 'first', hearingDayCount: 2, hearingDayFeesCents: [8400, 8399] }] },
    'stages.0.hearingDayFeesCents.1: defenceFeeOutOfRange',
  ],
  [{ feeOverridesCents: { 4106: 34_801 } }, 'feeOverridesCents.4106: defenceFeeOutOfRange'],
  [{ feeOverridesCents: { 3100: 20_000 } }, 'feeOverridesCents.3100: notDefenceFeeCode'],
])('rejects %j', (fields, expectedIssue) => {
  expect(listIssues(criminalCalculationSchema, createCalculation(fields))).toEqual([
    `input.${expectedIssue}`,
  ]);
});

test.each([
  ['both bounds of a range', { feeOverridesCents: { 4100: 4800, 4106: 34_800 } }],
  ['an amount for a fee that does not arise', { feeOverridesCents: { 4130: 1 } }],
  ['any amount from appointed counsel', { isAppointed: true, feeOverridesCents: { 4100: 1 } }],
  [
    'an amount for a trial day of an investigation',
    { stages: [{ level: 'preliminary', hearingDayCount: 1, hearingDayFeesCents: [9000] }] },
  ],
  ['an appeal without a court', { court: undefined, stages: [{ level: 'appeal' }] }],
])('accepts %s', (_title, fields) => {
  expect(listIssues(criminalCalculationSchema, createCalculation(fields))).toEqual([]);
});
