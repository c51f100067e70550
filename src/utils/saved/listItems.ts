import { subDays } from 'date-fns/subDays';
import type { SavedCalculation } from '../storage/savedCalculations';
import { getDayKey, type SavedEntry, type SortOrder } from './entries';

/** `month` stands for the month of the item's record. */
export type Period = 'today' | 'yesterday' | 'month';

export type SavedListItem = {
  record: SavedCalculation;
  /** Set on the first item of each date group. */
  period: Period | null;
  isFirstInGroup: boolean;
  isLastInGroup: boolean;
};

/** Groups entries that are sorted by date; those sorted by title form one group without a period. */
export function createListItems(
  entries: SavedEntry[],
  order: SortOrder,
  now: Date,
): SavedListItem[] {
  const todayKey = getDayKey(now);
  const yesterdayKey = getDayKey(subDays(now, 1));

  function getPeriod(dayKey: number): Period {
    if (dayKey === todayKey) {
      return 'today';
    }
    return dayKey === yesterdayKey ? 'yesterday' : 'month';
  }

  const groupKeys = entries.map(({ dayKey }) => {
    if (order === 'title') {
      return 0;
    }
    return dayKey === todayKey || dayKey === yesterdayKey ? dayKey : dayKey - (dayKey % 100);
  });
  return entries.map(({ record, dayKey }, index) => {
    const isFirstInGroup = groupKeys[index] !== groupKeys[index - 1];
    return {
      record,
      period: isFirstInGroup && order === 'date' ? getPeriod(dayKey) : null,
      isFirstInGroup,
      isLastInGroup: groupKeys[index] !== groupKeys[index + 1],
    };
  });
}
