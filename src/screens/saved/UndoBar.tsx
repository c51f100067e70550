import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useAppStores } from '../../context/storeHooks';
import { createThemedStyles } from '../../context/theme/theme';
import { RADII, SIZES, SPACING } from '../../context/theme/tokens';

const UNDO_TIMEOUT_MS = 10_000;

/** Undoes deletions from the latest backwards. Each deletion or undo restarts the timeout. */
export function UndoBar(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { savedCalculations, messages } = useAppStores();
  const { showMessage, dismissMessage } = messages.getState();
  const { pendingDeletions, undoLastDeletion, commitDeletions } = useStore(savedCalculations);
  const lastRecord = pendingDeletions[pendingDeletions.length - 1];
  const summary = t('saved.deleted', { count: pendingDeletions.length });
  useAnnouncement(lastRecord ? `${summary} ${lastRecord.title}` : null);

  useEffect(() => {
    if (pendingDeletions.length === 0) {
      return undefined;
    }
    // A message would cover this bar.
    dismissMessage();
    const timer = setTimeout(async () => {
      if (!(await commitDeletions())) {
        showMessage(t('saved.deleteFailed'));
      }
    }, UNDO_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [pendingDeletions, commitDeletions, showMessage, dismissMessage, t]);

  if (!lastRecord) {
    return null;
  }
  return (
    <View style={styles.bar}>
      <View accessible style={styles.texts}>
        <Text variant="caption" color="onInverseSurface">
          {summary}
        </Text>
        <Text variant="captionStrong" color="onInverseSurface" numberOfLines={2}>
          {lastRecord.title}
        </Text>
      </View>
      <Touchable aria-label={t('saved.undo')} onPress={undoLastDeletion} style={styles.button}>
        <Text variant="bodyStrong" color="onInverseSurface">
          {t('saved.undo')}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    marginHorizontal: SPACING.large,
    marginVertical: SPACING.small,
    borderRadius: RADII.field,
    backgroundColor: colors.inverseSurface,
  },
  texts: {
    flex: 1,
    justifyContent: 'center',
    paddingLeft: SPACING.large,
    paddingVertical: SPACING.small,
  },
  button: {
    minHeight: SIZES.row,
    justifyContent: 'center',
    paddingHorizontal: SPACING.large,
    borderRadius: RADII.field,
  },
}));
