import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createThemedStyles } from '../context/theme/theme';
import { CONTROL_HIT_SLOP, RADII, SIZES, SPACING } from '../context/theme/tokens';
import { appendProLabel, ProBadge } from './ProBadge';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Above this font scale, the grid has half as many columns. */
const LARGE_FONT_SCALE = 1.3;

export type ChipOption<Value> = { value: Value; label: string; isLocked?: boolean };

export type ChipGroupProps<Value> = {
  /** The accessible name of the group. */
  label: string;
  options: readonly ChipOption<Value>[];
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
  columnCount?: number;
};

/** A single choice as a grid. A chip that needs more than its column takes it and the row wraps. */
export function ChipGroup<Value>({
  label,
  options,
  selectedValue,
  onSelect,
  columnCount = 2,
}: ChipGroupProps<Value>): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const scaledColumnCount = fontScale > LARGE_FONT_SCALE ? Math.ceil(columnCount / 2) : columnCount;
  const cellStyle = { minWidth: `${Math.floor(100 / scaledColumnCount)}%` } as const;
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map(option => {
        const isSelected = option.value === selectedValue;
        return (
          <View key={option.label} style={[styles.cell, cellStyle]}>
            <Touchable
              role="radio"
              aria-checked={isSelected}
              aria-label={appendProLabel(option.label, option.isLocked)}
              hitSlop={CONTROL_HIT_SLOP}
              onPress={() => onSelect(option.value)}
              style={[styles.chip, isSelected && styles.selected]}
            >
              <Text variant="label" color={isSelected ? 'onPrimary' : 'text'} style={styles.label}>
                {option.label}
              </Text>
              {option.isLocked && <ProBadge />}
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.tiny },
  cell: { flexGrow: 1, maxWidth: '100%', padding: SPACING.tiny },
  chip: {
    flexGrow: 1,
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.tiny,
    padding: SPACING.tiny,
    borderRadius: RADII.chip,
    backgroundColor: colors.surfaceVariant,
  },
  selected: { backgroundColor: colors.primary },
  label: { flexShrink: 1, textAlign: 'center' },
}));
