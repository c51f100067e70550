import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { SPACING } from '../../context/theme/tokens';

type Props = { details: { label: string; text: string }[] };

/** Labelled texts that can be selected and copied. Omits those that are empty. */
export function DetailsCard({ details }: Props): ReactElement {
  return (
    <Card>
      {details
        .filter(({ text }) => text !== '')
        .map(({ label, text }) => (
          <View key={label} style={styles.detail}>
            <Text variant="caption" color="textMuted">
              {label}
            </Text>
            <Text selectable>{text}</Text>
          </View>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  detail: { paddingVertical: SPACING.medium },
});
