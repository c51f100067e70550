import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { Text } from '../../components/Text';
import { SPACING } from '../../context/theme/tokens';
import type { Entry } from '../../utils/sharing/settlementCheckEntries';

type Props = {
  title: string;
  entries: Entry[];
  /** Each value is a longer description, set below its label. */
  isStacked?: boolean;
  note?: string;
};

/** Inputs as read-only text. */
export function EntryCard({ title, entries, isStacked, note }: Props): ReactElement {
  return (
    <Card>
      <CardHeader title={title} />
      {entries.map(({ label, value }, index) => (
        // Reruns after a remittal repeat a label.
        <View
          key={index}
          accessible
          role="group"
          aria-label={`${label}, ${value}`}
          style={[styles.entry, !isStacked && styles.row]}
        >
          <Text>{label}</Text>
          <Text variant={isStacked ? 'caption' : 'body'} color="textMuted">
            {value}
          </Text>
        </View>
      ))}
      {note !== undefined && (
        <Text variant="caption" color="textMuted" style={styles.note}>
          {note}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  entry: { paddingVertical: SPACING.small },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.medium,
  },
  note: { paddingVertical: SPACING.medium },
});
