import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DISABLED_OPACITY, SIZES, SPACING } from '../context/theme/tokens';
import { Icon, type IconName } from './Icon';
import { appendProLabel } from './ProBadge';
import { RowGroup } from './RowGroup';
import { RowLabel } from './RowLabel';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

export type SheetAction = {
  icon: IconName;
  label: string;
  onPress: () => void;
  description?: string;
  isLocked?: boolean;
  isDisabled?: boolean;
  isDestructive?: boolean;
};

type Props = { title: string; actions: SheetAction[]; onClose: () => void };

/** A menu; choosing an action closes the sheet first. */
export function ActionSheet({ title, actions, onClose }: Props): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {actions.map(
          ({ icon, label, onPress, description, isLocked, isDisabled, isDestructive }) => (
            <Touchable
              key={label}
              aria-label={appendProLabel(label, isLocked)}
              accessibilityHint={description}
              isDisabled={isDisabled}
              onPress={() => {
                onClose();
                onPress();
              }}
              style={[styles.action, isDisabled && styles.disabled]}
            >
              <Icon name={icon} color={isDestructive ? 'error' : 'primary'} />
              <RowLabel
                label={label}
                description={description}
                isLocked={isLocked}
                color={isDestructive ? 'error' : 'text'}
              />
            </Touchable>
          ),
        )}
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  action: { minHeight: SIZES.row, flexDirection: 'row', alignItems: 'center', gap: SPACING.medium },
  disabled: { opacity: DISABLED_OPACITY },
});
