import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from '../../components/Divider';
import { SectionTitle } from '../../components/SectionTitle';
import { createThemedStyles } from '../../context/theme/theme';
import { RADII, SIZES, SPACING } from '../../context/theme/tokens';
import type { SavedListItem } from '../../utils/saved/listItems';
import type { SavedCalculation } from '../../utils/storage/savedCalculations';
import { SavedRow } from './SavedRow';

/** FlashList would otherwise keep a new first row above the viewport. */
const NO_POSITION_ANCHOR = { disabled: true };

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
  const styles = useStyles();
  const listRef = useRef<FlashListRef<SavedListItem>>(null);
  const monthFormat = useMemo(
    () => new Intl.DateTimeFormat(i18n.language, { month: 'long', year: 'numeric' }),
    [i18n.language],
  );

  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [scrollKey]);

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
        <View style={[styles.frame, isFirstInGroup && styles.first, isLastInGroup && styles.last]}>
          {!isFirstInGroup && (
            <View style={styles.divider}>
              <Divider />
            </View>
          )}
          <SavedRow record={record} onRename={onRename} />
        </View>
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={item => item.record.id}
      renderItem={renderItem}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={NO_POSITION_ANCHOR}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  content: { paddingHorizontal: SPACING.large, paddingBottom: SPACING.large },
  period: { paddingBottom: SPACING.small },
  frame: {
    overflow: 'hidden',
    borderLeftWidth: SIZES.border,
    borderRightWidth: SIZES.border,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  first: {
    marginTop: SPACING.tiny,
    borderTopWidth: SIZES.border,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  last: {
    marginBottom: SPACING.small,
    borderBottomWidth: SIZES.border,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  divider: { paddingHorizontal: SPACING.medium },
}));
