import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SIZES, SPACING } from '../context/theme/tokens';
import type { HelpId } from '../utils/help/helpIds';
import { HelpButton } from './HelpButton';
import { Icon, type IconName } from './Icon';
import { appendProLabel } from './ProBadge';
import { RowLabel } from './RowLabel';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A value that leaves the label less than this moves to its own line. */
const MINIMUM_LABEL_WIDTH_DP = 104;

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
  const { fontScale } = useWindowDimensions();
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
        <View style={styles.texts}>
          <View style={[styles.label, { flexBasis: MINIMUM_LABEL_WIDTH_DP * fontScale }]}>
            <RowLabel label={label} description={description} isLocked={isLocked} />
          </View>
          {value !== undefined && (
            <Text color="textMuted" style={styles.value}>
              {value}
            </Text>
          )}
        </View>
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
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.tiny,
    paddingVertical: SPACING.medium,
  },
  // The label's own padding would separate it from a value on the next line.
  label: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', marginVertical: -SPACING.medium },
  value: { flexShrink: 1 },
});
