import { calculateFeeCents, createRatedValue } from '../fees/invoice/feeLines';
import { type FeeTable, findValueBracket, type ValueBracket } from '../law/feeTables';
import { getLimit } from '../law/lawData';
import type { LawVersion } from '../law/lawVersions';
import { getRateThousandths } from '../law/schedules';

export type ValueTableRow = ValueBracket & {
  /** The fee at the table's `proceedingsRateThousandths`. */
  proceedingsFeeCents: number;
  /** The last row of § 49 RVG, which applies to every higher value. */
  isOpenEnded: boolean;
};

/** `proceedingsRateThousandths` is the first-instance rate: VV 3100 or KV 1210. */
export type ValueTable = { proceedingsRateThousandths: number; rows: ValueTableRow[] };

/** Every bracket of a table up to the statutory maximum value. */
export function createValueTable(table: FeeTable, lawVersion: LawVersion): ValueTable {
  const proceedingsRateThousandths =
    table === 'gkg'
      ? getRateThousandths('KV', '1210', lawVersion)
      : getRateThousandths('VV', '3100', lawVersion);
  const maximumValueCents = getLimit('maximumValueCents', lawVersion);
  const rows: ValueTableRow[] = [];
  let valueCents = 1;
  while (valueCents <= maximumValueCents) {
    const bracket = findValueBracket(table, lawVersion, valueCents);
    rows.push({
      ...bracket,
      proceedingsFeeCents: calculateFeeCents(
        createRatedValue({ table, lawVersion }, proceedingsRateThousandths, valueCents),
      ),
      isOpenEnded: table === 'legalAid' && bracket.upToCents === maximumValueCents,
    });
    valueCents = bracket.upToCents + 1;
  }
  return { proceedingsRateThousandths, rows };
}

/** The index of the row that contains `valueCents`, or -1 for null. */
export function findRowIndex({ rows }: ValueTable, valueCents: number | null): number {
  return valueCents === null ? -1 : rows.findIndex(row => valueCents <= row.upToCents);
}

/** The bound that names a row: its upper one, or for an open-ended row that of the row before. */
export function getRowBoundCents(row: ValueTableRow): number {
  return row.isOpenEnded ? row.fromCents - 1 : row.upToCents;
}
