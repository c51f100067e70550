import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { Text } from '../../components/Text';
import { SPACING } from '../../context/theme/tokens';
import type { Entry } from '../../utils/sharing/settlementCheckEntries';

type Props = { title: string; entries: Entry[]; note?: string };

/** Inputs as read-only text. A value that does not fit beside its label goes below it. */
export function EntryCard({ title, entries, note }: Props): ReactElement {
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
          style={styles.entry}
        >
          <Text style={styles.text}>{label}</Text>
          <Text color="textMuted" style={styles.text}>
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
  entry: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.medium,
    paddingVertical: SPACING.small,
  },
  text: { flexShrink: 1 },
  note: { paddingVertical: SPACING.medium },
});
