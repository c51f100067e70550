import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../context/theme/theme';
import { SIZES, SPACING } from '../../context/theme/tokens';
import { formatCents, formatCompactCents, formatRate } from '../../utils/money/formatting';
import {
  getRowBoundCents,
  type ValueTable,
  type ValueTableRow,
} from '../../utils/schedules/valueTable';

const FULL_RATE_THOUSANDTHS = 1000;
/** Below this width per unit of font scale, the table omits the proceedings fee. */
const MINIMUM_THREE_COLUMN_WIDTH_DP = 340;

/** `selectedIndex` is -1 if no row is selected. */
type Props = { valueTable: ValueTable; selectedIndex: number };

/** The brackets of one table; scrolls to the selected row. */
export function ValueTableList({ valueTable, selectedIndex }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const listRef = useRef<FlashListRef<ValueTableRow>>(null);
  const { width, fontScale } = useWindowDimensions();
  const feeColumnCount = width / fontScale < MINIMUM_THREE_COLUMN_WIDTH_DP ? 1 : 2;
  const feeTitles = [FULL_RATE_THOUSANDTHS, valueTable.proceedingsRateThousandths]
    .slice(0, feeColumnCount)
    .map(rate => t('schedules.figure.fee', { rate: formatRate(rate) }));

  function scrollToSelection(): void {
    if (selectedIndex !== -1) {
      listRef.current?.scrollToIndex({ index: selectedIndex, viewPosition: 0.5, animated: false });
    }
  }
  useEffect(scrollToSelection, [selectedIndex, valueTable]);

  function renderRow({ item: row, index }: { item: ValueTableRow; index: number }): ReactElement {
    const value = formatCompactCents(getRowBoundCents(row));
    const boundText = t(row.isOpenEnded ? 'schedules.tables.above' : 'schedules.tables.upTo', {
      value,
    });
    const feeTexts = [row.feeCents, row.proceedingsFeeCents]
      .slice(0, feeColumnCount)
      .map(formatCents);
    const isSelected = index === selectedIndex;
    return (
      <View
        accessible
        role="group"
        aria-label={[
          boundText,
          ...feeTexts.map((fee, column) => `${feeTitles[column]} ${fee}`),
        ].join(', ')}
        style={[styles.row, styles.bodyRow, isSelected && styles.selectedRow]}
      >
        {[row.isOpenEnded ? boundText : value, ...feeTexts].map((text, column) => (
          <Text
            key={column}
            variant="label"
            color={isSelected ? 'onPrimary' : 'text'}
            style={styles.cell}
          >
            {text}
          </Text>
        ))}
      </View>
    );
  }

  return (
    <>
      <View aria-hidden style={styles.row}>
        {[t('schedules.tables.valueColumn'), ...feeTitles].map(title => (
          <Text key={title} variant="captionMedium" color="textMuted" style={styles.cell}>
            {title}
          </Text>
        ))}
      </View>
      <FlashList
        ref={listRef}
        tabIndex={0}
        data={valueTable.rows}
        renderItem={renderRow}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.large,
    paddingVertical: SPACING.small,
    borderBottomWidth: SIZES.border,
    borderBottomColor: colors.divider,
  },
  bodyRow: { paddingVertical: SPACING.medium, backgroundColor: colors.surface },
  selectedRow: { backgroundColor: colors.primary },
  cell: { flex: 1, textAlign: 'right' },
}));
