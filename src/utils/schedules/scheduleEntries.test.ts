import fc from 'fast-check';
import { CALCULATION_ARBITRARIES } from '../../../test/fixtures/calculationArbitraries';
import { listCaseCalculations, listLines } from '../../../test/fixtures/caseLines';
import type { Calculation } from '../fees/calculation';
import { listLawVersions } from '../fees/listLawVersions';
import { LAWS } from '../law/lawData';
import { LAW_VERSIONS } from '../law/lawVersions';
import {
  findScheduleEntry,
  findScheduleText,
  getScheduleTexts,
  SCHEDULES,
} from './scheduleEntries';
import { createOutlineItems } from './scheduleOutline';
import { searchSchedule } from './scheduleSearch';
import { findHelpId } from './scheduleText';

describe.each(SCHEDULES)('%s', schedule => {
  const texts = getScheduleTexts(schedule);

  test('every text belongs to a code of some law version', () => {
    const unusedTexts = texts.filter(({ code }) =>
      LAW_VERSIONS.every(version => !findScheduleEntry(schedule, code, version)),
    );
    expect(unusedTexts).toEqual([]);
  });

  test('every related code has a text', () => {
    const relatedCodes = texts.flatMap(text => text.relatedCodes ?? []);
    expect(relatedCodes.filter(code => !findScheduleText(schedule, code))).toEqual([]);
  });

  test('every help id is known', () => {
    expect(texts.filter(text => findHelpId(text) !== text.helpId)).toEqual([]);
  });

  describe.each(LAW_VERSIONS)('of %s', lawVersion => {
    const codes = Object.keys(LAWS[lawVersion][schedule]).sort();
    const entries = searchSchedule(schedule, lawVersion, '');

    test('every code has a text', () => {
      expect(entries.map(entry => entry.code)).toEqual(codes);
    });

    test('the outline lists every code once, in order', () => {
      const items = createOutlineItems(schedule, entries);
      expect(items.flatMap(item => (item.type === 'entry' ? [item.entry.code] : []))).toEqual(
        codes,
      );
    });

    test('every derived amount has a note', () => {
      expect(entries.filter(entry => entry.amount.kind === 'derived' && !entry.amountNote)).toEqual(
        [],
      );
    });

    test('every tier has a label', () => {
      const unlabelledTiers = entries.flatMap(({ amount, tierLabels }) =>
        amount.kind === 'tiers'
          ? Object.keys(amount.tiersCents).filter(tier => !tierLabels?.[tier])
          : [],
      );
      expect(unlabelledTiers).toEqual([]);
    });
  });
});

function listLinesWithoutEntry(calculation: Calculation) {
  return listLines(calculation).filter(
    ({ schedule, code }) =>
      schedule !== null &&
      code !== '' &&
      !listLawVersions(calculation).some(version => findScheduleEntry(schedule, code, version)),
  );
}

test('every code that the cases produce has an entry', () => {
  const calculations = listCaseCalculations().map(({ calculation }) => calculation);
  expect(calculations.flatMap(listLinesWithoutEntry)).toEqual([]);
});

test.each(Object.entries<fc.Arbitrary<Calculation>>(CALCULATION_ARBITRARIES))(
  'every code that a random %s calculation produces has an entry',
  (_kind, arbitrary) => {
    fc.assert(
      fc.property(arbitrary, calculation => {
        expect(listLinesWithoutEntry(calculation)).toEqual([]);
      }),
      { seed: 1 },
    );
  },
);
