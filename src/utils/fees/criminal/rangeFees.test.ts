import { listRangeFees } from './rangeFees';

const STAGE = {
  lawVersion: '2025-06-01',
  hearingDayCount: 0,
  nonTrialHearingCount: 0,
  isDetained: false,
} as const;

test('lists each fee with its stage, range and quantity', () => {
  const fees = listRangeFees({
    procedureType: 'criminal',
    court: 'localCourt',
    hasBasicFee: true,
    stages: [
      { ...STAGE, level: 'preliminary' },
      { ...STAGE, level: 'first', hearingDayCount: 2, isDetained: true },
    ],
  });
  expect(fees).toMatchObject([
    { stage: 'preliminary', code: '4100', lineType: 'basicFee', midpointCents: 24_000 },
    { stage: 'preliminary', code: '4104', lineType: 'defenceProceedingsFee' },
    { stage: 'first', code: '4107', minimumCents: 4800, maximumCents: 43_500 },
    { stage: 'first', code: '4109', lineType: 'trialDayFee', quantity: 2, firstDayIndex: 0 },
  ]);
});

test('numbers the other hearings of a regulatory stage after its trial days', () => {
  const fees = listRangeFees({
    procedureType: 'regulatory',
    fineCents: 20_000,
    hasBasicFee: false,
    stages: [{ ...STAGE, level: 'first', hearingDayCount: 2, nonTrialHearingCount: 1 }],
  });
  expect(fees.map(fee => fee.firstDayIndex)).toEqual([null, 0, 2]);
});
