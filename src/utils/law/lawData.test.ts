import * as v from 'valibot';
import { listIssues } from '../../../test/fixtures/schemaIssues';
import { getLimit, LAWS } from './lawData';
import { LAW_VERSIONS } from './lawVersions';
import type { ScheduleAmount } from './scheduleAmount';

const positive = v.pipe(v.number(), v.integer(), v.minValue(1));
const optional = v.optional(positive);

function isAscending(...values: (number | undefined)[]) {
  const definedValues = values.filter(value => value !== undefined);
  return definedValues.every((value, index) => value >= (definedValues[index - 1] ?? value));
}

const amountSchema: v.GenericSchema<ScheduleAmount> = v.variant('kind', [
  v.strictObject({
    kind: v.literal('rate'),
    rateThousandths: positive,
    minimumCents: optional,
    maximumCents: optional,
  }),
  v.pipe(
    v.strictObject({
      kind: v.literal('rateRange'),
      minimumRateThousandths: positive,
      maximumRateThousandths: positive,
      thresholdRateThousandths: optional,
    }),
    v.check(amount =>
      isAscending(
        amount.minimumRateThousandths,
        amount.thresholdRateThousandths,
        amount.maximumRateThousandths,
      ),
    ),
  ),
  v.strictObject({ kind: v.literal('fixed'), amountCents: positive }),
  v.pipe(
    v.strictObject({
      kind: v.literal('range'),
      minimumCents: positive,
      maximumCents: positive,
      thresholdCents: optional,
      appointedCents: optional,
    }),
    v.check(amount => isAscending(amount.minimumCents, amount.thresholdCents, amount.maximumCents)),
    v.check(amount => isAscending(amount.minimumCents, amount.appointedCents, amount.maximumCents)),
  ),
  v.strictObject({ kind: v.literal('appointedOnly'), appointedCents: positive }),
  v.strictObject({ kind: v.literal('percentage'), percent: positive, maximumCents: optional }),
  v.strictObject({ kind: v.literal('tiers'), tiersCents: v.record(v.string(), positive) }),
  v.strictObject({ kind: v.literal('actual') }),
  v.strictObject({ kind: v.literal('derived'), minimumCents: optional, maximumCents: optional }),
]);

const scheduleSchema = v.record(v.pipe(v.string(), v.regex(/^\d{4}$/)), amountSchema);

describe.each(LAW_VERSIONS)('law version %s', lawVersion => {
  test.each(['VV', 'KV'] as const)('every %s entry is a ScheduleAmount', schedule => {
    expect(listIssues(scheduleSchema, LAWS[lawVersion][schedule])).toEqual([]);
  });

  test('its tables are dated with the version', () => {
    expect(LAWS[lawVersion].tables.validFrom).toBe(lawVersion);
  });

  test('values are capped at 30 million euros', () => {
    expect(getLimit('maximumValueCents', lawVersion)).toBe(3_000_000_000);
  });
});
