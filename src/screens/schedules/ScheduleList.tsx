import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import type { ReactElement, RefObject } from 'react';
import { CardSlice } from '../../components/CardSlice';
import { SearchableList } from '../../components/SearchableList';
import type { ScheduleListItem } from '../../utils/schedules/scheduleOutline';
import { OutlineHeader } from './OutlineHeader';
import { ScheduleEntryRow } from './ScheduleEntryRow';

export type ScheduleListRef = FlashListRef<ScheduleListItem>;

type Props = {
  listRef: RefObject<ScheduleListRef | null>;
  scrollKey: string;
  items: ScheduleListItem[];
  query: string;
  header: ReactElement;
};

/** Entries as cards below sticky outline headers. */
export function ScheduleList({ listRef, scrollKey, items, query, header }: Props): ReactElement {
  const navigation = useNavigation();
  const headerIndexes = items.flatMap((item, index) => (item.type === 'header' ? [index] : []));

  function renderItem({ item }: { item: ScheduleListItem }): ReactElement {
    if (item.type === 'header') {
      return <OutlineHeader path={item.path} />;
    }
    const { schedule, code, lawVersion } = item.entry;
    return (
      <CardSlice isFirst={item.isFirst} isLast={item.isLast}>
        <ScheduleEntryRow
          entry={item.entry}
          query={query}
          onPress={() => navigation.navigate('ScheduleEntry', { schedule, code, lawVersion })}
        />
      </CardSlice>
    );
  }

  return (
    <SearchableList
      listRef={listRef}
      scrollKey={scrollKey}
      data={items}
      renderItem={renderItem}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      stickyHeaderIndices={headerIndexes}
      ListHeaderComponent={header}
    />
  );
}
