import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardSlice } from '../../components/CardSlice';
import { SearchableList } from '../../components/SearchableList';
import { SectionTitle } from '../../components/SectionTitle';
import { SPACING } from '../../context/theme/tokens';
import type { SavedListItem } from '../../utils/saved/listItems';
import type { SavedCalculation } from '../../utils/storage/savedCalculations';
import { SavedRow } from './SavedRow';

type Props = {
  items: SavedListItem[];
  header: ReactElement;
  /** A new value scrolls back to the top. */
  scrollKey: string;
  onRename: (record: SavedCalculation) => void;
};

/** Draws each group of rows as one card. */
export function SavedList({ items, header, scrollKey, onRename }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const monthFormat = new Intl.DateTimeFormat(i18n.language, { month: 'long', year: 'numeric' });

  function renderItem({ item }: { item: SavedListItem }): ReactElement {
    const { record, period, isFirstInGroup, isLastInGroup } = item;
    return (
      <View>
        {period && (
          <View style={styles.period}>
            <SectionTitle
              title={
                period === 'month'
                  ? monthFormat.format(new Date(record.updatedAt))
                  : t(`saved.${period}`)
              }
            />
          </View>
        )}
        <CardSlice isFullWidth isFirst={isFirstInGroup} isLast={isLastInGroup}>
          <SavedRow record={record} onRename={onRename} />
        </CardSlice>
      </View>
    );
  }

  return (
    <SearchableList
      scrollKey={scrollKey}
      data={items}
      keyExtractor={item => item.record.id}
      renderItem={renderItem}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.large, paddingBottom: SPACING.tiny },
  period: {
    paddingHorizontal: SPACING.large,
    marginTop: -SPACING.tiny,
    paddingBottom: SPACING.medium,
  },
});
