import type { CostLine } from '../fees/invoice/costLine';
import { createRateLine } from '../fees/invoice/feeLines';
import type { FeeTable } from '../law/feeTables';
import type { ScheduleEntry } from './scheduleEntries';

/** VV 1008 raises the rate of another fee and is no fee of its own. */
const CLIENT_INCREASE_CODE = '1008';
/** Legal aid (§ 49 RVG) covers court proceedings, not the out-of-court work of VV Teil 2. */
const OUT_OF_COURT_CODE_PREFIX = '2';

/** The rates worth pricing: the one rate, or the ends of a range with its threshold. Else none. */
export function listEntryRates({ schedule, code, amount }: ScheduleEntry): number[] {
  if (amount.kind === 'rateRange') {
    return [
      amount.minimumRateThousandths,
      amount.thresholdRateThousandths,
      amount.maximumRateThousandths,
    ].filter(rate => rate !== undefined);
  }
  const isClientIncrease = schedule === 'VV' && code === CLIENT_INCREASE_CODE;
  return amount.kind === 'rate' && !isClientIncrease ? [amount.rateThousandths] : [];
}

export function getRegularTable({ schedule }: ScheduleEntry): FeeTable {
  return schedule === 'VV' ? 'rvg' : 'gkg';
}

export function hasLegalAidFee({ schedule, code }: ScheduleEntry): boolean {
  return schedule === 'VV' && !code.startsWith(OUT_OF_COURT_CODE_PREFIX);
}

/** The fee of `entry` on a value, with the minimum fee and the entry's own bounds. */
export function createEntryLine(
  entry: ScheduleEntry,
  rateThousandths: number,
  valueCents: number,
  table: FeeTable = getRegularTable(entry),
): CostLine {
  const tariff = { table, lawVersion: entry.lawVersion };
  return createRateLine('valueFee', entry.code, tariff, rateThousandths, valueCents);
}
