import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../context/theme/tokens';
import { Icon } from './Icon';
import { appendProLabel } from './ProBadge';
import { RowGroup } from './RowGroup';
import { RowLabel } from './RowLabel';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

export type SheetOption<Value> = {
  value: Value;
  label: string;
  description?: string;
  isLocked?: boolean;
};

type Props<Value> = {
  title: string;
  options: readonly SheetOption<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
  footer?: ReactNode;
};

/** A single choice; selecting closes the sheet. */
export function OptionSheet<Value>({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
  footer,
}: Props<Value>): ReactElement {
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <View role="radiogroup" aria-label={title}>
        <RowGroup>
          {options.map(({ value, label, description, isLocked }) => (
            <Touchable
              key={label}
              role="radio"
              aria-checked={value === selectedValue}
              aria-label={appendProLabel(label, isLocked)}
              accessibilityHint={description}
              onPress={() => {
                onClose();
                onSelect(value);
              }}
              style={styles.option}
            >
              <Icon
                name={value === selectedValue ? 'radiobox-marked' : 'radiobox-blank'}
                color={value === selectedValue ? 'primary' : 'fieldOutline'}
              />
              <RowLabel label={label} description={description} isLocked={isLocked} />
            </Touchable>
          ))}
        </RowGroup>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: SIZES.row, flexDirection: 'row', alignItems: 'center', gap: SPACING.medium },
});
