import * as v from 'valibot';
import { listIssues } from '../../../../test/fixtures/schemaIssues';
import { civilCalculationSchema } from './civilInput';

const FIRST = { level: 'first', ending: 'judgment' };
const APPEAL = { level: 'appeal', ending: 'judgment' };
const REVISION = { level: 'revision', ending: 'judgment' };
const FIRST_RERUN = { ...FIRST, isRemitted: true };

function createCalculation(input: object) {
  return {
    kind: 'civil',
    lawVersion: '2025-06-01',
    input: { disputeValueCents: 1_000_000, own: {}, opponent: {}, instances: [FIRST], ...input },
  };
}

function parseCalculation(input: object) {
  return v.safeParse(civilCalculationSchema, createCalculation(input));
}

function listInputIssues(input: object) {
  return listIssues(civilCalculationSchema, createCalculation(input));
}

function createQuotaInput(numerator: number, denominator: number) {
  const costRule = { kind: 'quota', plaintiffQuota: { numerator, denominator } };
  return { instances: [{ ...FIRST, costRule }] };
}

function createInstances(count: number) {
  return Array.from({ length: count }, (_item, index) =>
    index % 2 ? APPEAL : { ...FIRST, isRemitted: index > 0 },
  );
}

describe('defaults', () => {
  test('each stage takes the value and law version of the case', () => {
    const lawVersions = { own: '2025-06-01', opponent: '2025-06-01', court: '2025-06-01' };

    expect(parseCalculation({ outOfCourt: {}, paymentOrder: {} }).output).toMatchObject({
      input: {
        outOfCourt: { disputeValueCents: 1_000_000, lawVersion: '2025-06-01' },
        paymentOrder: { disputeValueCents: 1_000_000, lawVersions },
        instances: [{ disputeValueCents: 1_000_000, lawVersions }],
      },
    });
  });

  test('the settled value is the value of its own instance', () => {
    const { output } = parseCalculation({ instances: [{ ...FIRST, disputeValueCents: 500_000 }] });

    expect(output).toMatchObject({ input: { instances: [{ settledValueCents: 500_000 }] } });
  });
});

test.each([
  ['valueNotPositive', 'disputeValueCents', { disputeValueCents: 0 }],
  ['valueAboveMaximum', 'disputeValueCents', { disputeValueCents: 3_000_000_001 }],
  ['clientCountOutOfRange', 'opponent.clientCount', { opponent: { clientCount: 31 } }],
  [
    'businessFeeRateOutOfRange',
    'outOfCourt.businessFeeRate',
    { outOfCourt: { businessFeeRate: 0.4 } },
  ],
  [
    'businessFeeRateOutOfRange',
    'outOfCourt.businessFeeRate',
    { outOfCourt: { businessFeeRate: 2.6 } },
  ],
  [
    'tooManyRateDecimals',
    'outOfCourt.businessFeeRate',
    { outOfCourt: { businessFeeRate: 1.3001 } },
  ],
  [
    'tooManyHearings',
    'instances.0.hearingCount',
    { instances: [{ ...FIRST, hearingCount: 1000 }] },
  ],
  ['tooManyInstances', 'instances', { instances: createInstances(13) }],
  ['quotaAboveOne', 'instances.0.costRule.plaintiffQuota.numerator', createQuotaInput(4, 3)],
  [
    'quotaDenominatorOutOfRange',
    'instances.0.costRule.plaintiffQuota.denominator',
    createQuotaInput(0, 0),
  ],
  ['noStage', 'instances', { instances: [] }],
  ['outOfCourtWithoutLawyer', 'own.hasLawyer', { own: { hasLawyer: false }, outOfCourt: {} }],
  [
    'awardedValueAboveValue',
    'outOfCourt.awardedValueCents',
    { outOfCourt: { disputeValueCents: 500_000, awardedValueCents: 500_001 } },
  ],
  [
    'onlineValueAboveMaximum',
    'courtBranch',
    { courtBranch: 'online', disputeValueCents: 1_000_001 },
  ],
  [
    'onlineProcedureUnavailable',
    'courtBranch',
    { courtBranch: 'online', instances: [{ ...FIRST, lawVersions: { court: '2021-01-01' } }] },
  ],
  [
    'settledValueAboveValue',
    'instances.0.settledValueCents',
    { instances: [{ ...FIRST, ending: 'settlement', settledValueCents: 1_000_001 }] },
  ],
  [
    'remittalWithoutEarlierInstance',
    'instances.1.isRemitted',
    { instances: [APPEAL, FIRST_RERUN] },
  ],
  ['instanceOutOfOrder', 'instances.1.level', { instances: [FIRST, FIRST] }],
  ['instanceOutOfOrder', 'instances.2.level', { instances: [FIRST, REVISION, APPEAL] }],
  [
    'terminationBeforeGroundsUnavailable',
    'instances.0.isTerminatedBeforeGrounds',
    { instances: [{ ...FIRST, isTerminatedBeforeGrounds: true }] },
  ],
  [
    'terminationBeforeGroundsUnavailable',
    'instances.2.isTerminatedBeforeGrounds',
    {
      instances: [
        APPEAL,
        REVISION,
        { ...APPEAL, isRemitted: true, isTerminatedBeforeGrounds: true },
      ],
    },
  ],
  [
    'rejectionOrderOutsideAppeal',
    'instances.0.ending',
    { instances: [{ ...FIRST, ending: 'rejectionOrder' }] },
  ],
  [
    'substituteInRevision',
    'instances.0.hasSubstitute',
    { instances: [{ ...REVISION, hasSubstitute: true }] },
  ],
  [
    'lawVersionGoesBackwards',
    'instances.1.lawVersions.court',
    { instances: [FIRST, { ...APPEAL, lawVersions: { court: '2021-01-01' } }] },
  ],
  [
    'lawVersionGoesBackwards',
    'paymentOrder.lawVersions.own',
    { outOfCourt: {}, paymentOrder: { lawVersions: { own: '2021-01-01' } } },
  ],
])('reports %s at input.%s', (message, path, input) => {
  expect(listInputIssues(input)).toEqual([`input.${path}: ${message}`]);
});

test('rejects an unknown field', () => {
  expect(listInputIssues({ instances: [{ ...FIRST, hearings: 2 }] })).toEqual([
    expect.stringContaining('input.instances.0.hearings: '),
  ]);
});

test.each([
  ['a case that starts on appeal', { instances: [APPEAL] }],
  ['a revision without an appeal', { instances: [FIRST, REVISION] }],
  ['appeals after a rerun', { instances: [FIRST, APPEAL, FIRST_RERUN, APPEAL, REVISION] }],
  ['twelve instances', { instances: createInstances(12) }],
  ['a payment order alone', { paymentOrder: {}, instances: [] }],
  ['settlement fields on a judgment', { instances: [{ ...FIRST, extraSettlementValueCents: 1 }] }],
  [
    'an opponent whose law version precedes the out-of-court stage',
    { outOfCourt: {}, instances: [{ ...FIRST, lawVersions: { opponent: '2021-01-01' } }] },
  ],
])('accepts %s', (_title, input) => {
  expect(listInputIssues(input)).toEqual([]);
});
