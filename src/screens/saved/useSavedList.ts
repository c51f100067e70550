import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useAppStores, useServices } from '../../context/storeHooks';
import { createEntry, sortEntries, type SortOrder } from '../../utils/saved/entries';
import { createListItems, type SavedListItem } from '../../utils/saved/listItems';
import { searchEntries } from '../../utils/saved/searchEntries';

/** A keystroke repeats only the search and the grouping. `recordCount` ignores `query`. */
export function useSavedList(
  query: string,
  order: SortOrder,
): { items: SavedListItem[]; recordCount: number } {
  const { clock } = useServices();
  const { records, pendingDeletions } = useStore(useAppStores().savedCalculations);
  const [now, setNow] = useState(() => clock.getNow());
  useFocusEffect(useCallback(() => setNow(clock.getNow()), [clock]));

  // React Compiler would cache the three steps together, and so sort at every keystroke.
  const sortedEntries = useMemo(
    () => sortEntries(records.map(createEntry), order),
    [records, order],
  );
  const entries = useMemo(() => {
    const deletedIds = new Set(pendingDeletions.map(record => record.id));
    return sortedEntries.filter(entry => !deletedIds.has(entry.record.id));
  }, [sortedEntries, pendingDeletions]);
  const items = useMemo(
    () => createListItems(searchEntries(entries, query), order, now),
    [entries, query, order, now],
  );
  return { items, recordCount: entries.length };
}
