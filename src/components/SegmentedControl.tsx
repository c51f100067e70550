import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../context/theme/theme';
import { CONTROL_HIT_SLOP, RADII, SIZES, SPACING } from '../context/theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props<Value> = {
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
};

/** Switches between views of one screen. */
export function SegmentedControl<Value>({
  options,
  selectedValue,
  onSelect,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map(({ value, label }) => (
        <Touchable
          key={label}
          role="tab"
          aria-selected={value === selectedValue}
          hitSlop={CONTROL_HIT_SLOP}
          onPress={() => onSelect(value)}
          style={[styles.segment, value === selectedValue && styles.selected]}
        >
          <Text
            variant="label"
            color={value === selectedValue ? 'text' : 'textMuted'}
            style={styles.label}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    padding: SPACING.tiny,
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceVariant,
  },
  segment: {
    flex: 1,
    minHeight: SIZES.control,
    justifyContent: 'center',
    padding: SPACING.tiny,
    borderRadius: RADII.chip,
  },
  selected: { backgroundColor: colors.surface },
  label: { textAlign: 'center' },
}));
