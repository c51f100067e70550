import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../context/theme/colors';
import { useTheme } from '../context/theme/theme';
import { RADII, SIZES, SPACING } from '../context/theme/tokens';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TONES = {
  info: { icon: 'information-outline', color: 'primary', background: 'primaryContainer' },
  success: { icon: 'check-circle-outline', color: 'success', background: 'successContainer' },
  warning: { icon: 'alert-outline', color: 'pro', background: 'proContainer' },
  locked: { icon: 'lock-outline', color: 'pro', background: 'proContainer' },
  error: { icon: 'alert-circle-outline', color: 'error', background: 'errorContainer' },
} satisfies Record<string, { icon: IconName; color: ColorName; background: ColorName }>;

export type NoticeTone = keyof typeof TONES;

type Props = {
  tone?: NoticeTone;
  title?: string;
  message: string;
  actions?: { label: string; onPress: () => void }[];
};

export function Notice({ tone = 'info', title, message, actions = [] }: Props): ReactElement {
  const { colors } = useTheme();
  const { icon, color, background } = TONES[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <View accessible role={tone === 'error' ? 'alert' : undefined} style={styles.content}>
        <Icon name={icon} color={color} size={SIZES.smallIcon} />
        <View style={styles.texts}>
          {title !== undefined && <Text variant="captionStrong">{title}</Text>}
          <Text variant="caption">{message}</Text>
        </View>
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map(action => (
            <Button key={action.label} variant="text" {...action} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: RADII.field },
  content: { flexDirection: 'row', gap: SPACING.small, padding: SPACING.medium },
  texts: { flex: 1, justifyContent: 'center' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginTop: -SPACING.medium,
  },
});
