import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useStore } from 'zustand';
import { Text } from '../../components/Text';
import { TOTAL_BAR_HEIGHT_DP } from '../../components/TotalBar';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useAppStores } from '../../context/storeHooks';
import { RADII, SIZES, SPACING } from '../../context/theme/tokens';

const MESSAGE_DURATION_MS = 3000;

export function MessageBar(): ReactElement | null {
  const { message, isTotalBarVisible, dismissMessage } = useStore(useAppStores().messages);
  useAnnouncement(message?.text ?? null);
  if (!message) {
    return null;
  }
  return (
    <Snackbar
      key={message.id}
      visible
      duration={MESSAGE_DURATION_MS}
      onDismiss={dismissMessage}
      elevation={0}
      pointerEvents="none"
      wrapperStyle={[styles.wrapper, isTotalBarVisible && styles.raised]}
      style={styles.bar}
    >
      <Text color="onInverseSurface">{message.text}</Text>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: SIZES.tabBar, maxWidth: SIZES.column, alignSelf: 'center' },
  raised: { bottom: SIZES.tabBar + TOTAL_BAR_HEIGHT_DP },
  bar: { marginHorizontal: SPACING.large, borderRadius: RADII.field },
});
