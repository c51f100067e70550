import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../context/theme/tokens';
import { Text } from './Text';

/** A small label above a card. */
export function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <Text role="heading" variant="captionMedium" color="textMuted" style={styles.title}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: SPACING.small, marginBottom: -SPACING.tiny },
});
