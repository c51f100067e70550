import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import type { OutlineNode } from '../../utils/schedules/scheduleOutline';

/** Where an entry stands in the statute, from the part down. */
export function OutlinePathCard({ path }: { path: OutlineNode[] }): ReactElement {
  return (
    <Card layout="content">
      {path.map(({ id, label, title }) => (
        <View key={id} accessible accessibilityLanguage="de">
          <Text variant="caption" color="textMuted">
            {label.split(', ').pop()}
          </Text>
          <Text>{title}</Text>
        </View>
      ))}
    </Card>
  );
}
