import { LAWS, type LawTables } from './lawData';
import { LAW_VERSIONS, type LawVersion } from './lawVersions';

/** § 13 RVG, § 49 RVG and § 34 GKG. */
export type FeeTable = 'rvg' | 'legalAid' | 'gkg';

/** Wertstufe: the values from `fromCents` to `upToCents`, both inclusive, share one 1.0 fee. */
export type ValueBracket = { fromCents: number; upToCents: number; feeCents: number };

/** Above `aboveCents`, the fee is `baseFeeCents` plus `incrementCents` for each step begun. */
type Band = {
  aboveCents: number;
  baseFeeCents: number;
  stepSizeCents: number;
  incrementCents: number;
};

function createFlatBand(aboveCents: number, upToCents: number, feeCents: number): Band {
  return {
    aboveCents,
    baseFeeCents: feeCents,
    stepSizeCents: upToCents - aboveCents,
    incrementCents: 0,
  };
}

function countSteps(band: Band, valueCents: number): number {
  return Math.ceil((valueCents - band.aboveCents) / band.stepSizeCents);
}

function calculateBandFeeCents(band: Band, valueCents: number): number {
  return band.baseFeeCents + countSteps(band, valueCents) * band.incrementCents;
}

/** § 13 Abs. 1 RVG and § 34 Abs. 1 GKG: each band starts with the fee at which the last one ends. */
function createSteppedBands(table: LawTables['rvg']): Band[] {
  let band = createFlatBand(0, table.baseUpToCents, table.baseFeeCents);
  let aboveCents = table.baseUpToCents;
  const bands = [band];
  for (const { upToCents, stepSizeCents, incrementCents } of table.steps) {
    band = {
      aboveCents,
      baseFeeCents: calculateBandFeeCents(band, aboveCents),
      stepSizeCents,
      incrementCents,
    };
    bands.push(band);
    aboveCents = upToCents ?? Infinity;
  }
  return bands;
}

/** § 49 RVG: the § 13 fee up to the threshold, then its own rows, then one fee for all values. */
function createLegalAidBands(tables: LawTables): Band[] {
  const { thresholdCents, rows, maximumFeeCents } = tables.legalAid;
  const lastRow = { upToCents: tables.limits.maximumValueCents.value, feeCents: maximumFeeCents };
  return [
    ...createSteppedBands(tables.rvg).filter(band => band.aboveCents < thresholdCents),
    ...[...rows, lastRow].map((row, index) =>
      createFlatBand(rows[index - 1]?.upToCents ?? thresholdCents, row.upToCents, row.feeCents),
    ),
  ];
}

function createBands({ tables }: (typeof LAWS)[LawVersion]): Record<FeeTable, Band[]> {
  return {
    rvg: createSteppedBands(tables.rvg),
    legalAid: createLegalAidBands(tables),
    gkg: createSteppedBands(tables.gkg),
  };
}

const BANDS = Object.fromEntries(
  LAW_VERSIONS.map(lawVersion => [lawVersion, createBands(LAWS[lawVersion])]),
) as Record<LawVersion, Record<FeeTable, Band[]>>;

/** The last band that starts below `valueCents`. An index loop, because iterators are slow on Hermes. */
function findBand(table: FeeTable, lawVersion: LawVersion, valueCents: number): Band {
  const bands = BANDS[lawVersion][table];
  for (let index = bands.length - 1; index >= 0; index--) {
    const band = bands[index];
    if (band && valueCents > band.aboveCents) {
      return band;
    }
  }
  throw new RangeError(`valueCents must be above 0, received ${valueCents}`);
}

/** The 1.0 fee (volle Gebühr) on `valueCents`. */
export function getFullFeeCents(
  table: FeeTable,
  lawVersion: LawVersion,
  valueCents: number,
): number {
  return calculateBandFeeCents(findBand(table, lawVersion, valueCents), valueCents);
}

export function findValueBracket(
  table: FeeTable,
  lawVersion: LawVersion,
  valueCents: number,
): ValueBracket {
  const band = findBand(table, lawVersion, valueCents);
  const upToCents = band.aboveCents + countSteps(band, valueCents) * band.stepSizeCents;
  return {
    fromCents: upToCents - band.stepSizeCents + 1,
    upToCents,
    feeCents: calculateBandFeeCents(band, valueCents),
  };
}

/** Mindestbetrag: § 13 Abs. 3 RVG, which also governs § 49 fees, and § 34 Abs. 2 GKG. */
export function getMinimumFeeCents(table: FeeTable, lawVersion: LawVersion): number {
  const { tables } = LAWS[lawVersion];
  return table === 'gkg' ? tables.gkg.minimumFeeCents : tables.rvg.minimumFeeCents;
}
