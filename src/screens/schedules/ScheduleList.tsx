import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type Ref, useMemo } from 'react';
import { View } from 'react-native';
import { Divider } from '../../components/Divider';
import { createThemedStyles } from '../../context/theme/theme';
import { RADII, SIZES, SPACING } from '../../context/theme/tokens';
import type { ScheduleListItem } from '../../utils/schedules/scheduleOutline';
import { OutlineHeader } from './OutlineHeader';
import { ScheduleEntryRow } from './ScheduleEntryRow';

export type ScheduleListRef = FlashListRef<ScheduleListItem>;

type Props = {
  ref: Ref<ScheduleListRef>;
  items: ScheduleListItem[];
  query: string;
  header: ReactElement;
};

/** Entries as cards below sticky outline headers. Each row draws its own slice of the card. */
export function ScheduleList({ ref, items, query, header }: Props): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const headerIndexes = useMemo(
    () => items.flatMap((item, index) => (item.type === 'header' ? [index] : [])),
    [items],
  );

  function renderItem({ item }: { item: ScheduleListItem }): ReactElement {
    if (item.type === 'header') {
      return <OutlineHeader path={item.path} />;
    }
    const { schedule, code, lawVersion } = item.entry;
    return (
      <View style={[styles.row, item.isFirst && styles.firstRow, item.isLast && styles.lastRow]}>
        <ScheduleEntryRow
          entry={item.entry}
          query={query}
          onPress={() => navigation.navigate('ScheduleEntry', { schedule, code, lawVersion })}
        />
        {!item.isLast && <Divider />}
      </View>
    );
  }

  return (
    <FlashList
      ref={ref}
      data={items}
      renderItem={renderItem}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      stickyHeaderIndices={headerIndexes}
      ListHeaderComponent={header}
      // New results start at the top instead of following the row that was visible.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    marginHorizontal: SPACING.large,
    paddingHorizontal: SPACING.large,
    borderLeftWidth: SIZES.border,
    borderRightWidth: SIZES.border,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: SIZES.border,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastRow: {
    marginBottom: SPACING.medium,
    borderBottomWidth: SIZES.border,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
}));
