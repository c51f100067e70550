import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../context/theme/tokens';
import type { HelpId } from '../utils/help/helpIds';
import { HelpButton } from './HelpButton';
import { Text } from './Text';

type Props = {
  label: string;
  helpId?: HelpId;
  /** A control between the label and the help button. */
  accessory?: ReactNode;
};

/** The line above a field or a group of chips. */
export function FieldLabel({ label, helpId, accessory }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="caption" color="textMuted" style={styles.label}>
        {label}
      </Text>
      {accessory}
      {helpId && <HelpButton helpId={helpId} subject={label} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.control, flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1, paddingVertical: SPACING.tiny },
});
