import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../context/theme/tokens';
import type { HelpId } from '../utils/help/helpIds';
import { HelpButton } from './HelpButton';
import { Icon, type IconName } from './Icon';
import { appendProLabel } from './ProBadge';
import { RowLabel } from './RowLabel';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  onPress: () => void;
  /** The current choice or amount. */
  value?: string;
  description?: string;
  icon?: IconName;
  helpId?: HelpId;
  isLocked?: boolean;
};

/** Opens another screen or a sheet. */
export function LinkRow({
  label,
  onPress,
  value,
  description,
  icon,
  helpId,
  isLocked,
}: Props): ReactElement {
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={appendProLabel(value === undefined ? label : `${label}, ${value}`, isLocked)}
        accessibilityHint={description}
        onPress={onPress}
        style={styles.control}
      >
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} color="primary" />
          </View>
        )}
        <RowLabel label={label} description={description} isLocked={isLocked} />
        {value !== undefined && (
          <Text color="textMuted" style={styles.value}>
            {value}
          </Text>
        )}
        <Icon name="chevron-right" color="textMuted" size={SIZES.smallIcon} />
      </Touchable>
      {helpId && <HelpButton helpId={helpId} subject={label} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  control: {
    flex: 1,
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
  },
  icon: { marginRight: SPACING.small },
  value: { maxWidth: '50%', textAlign: 'right' },
});
