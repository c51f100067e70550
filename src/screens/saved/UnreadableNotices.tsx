import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Notice } from '../../components/Notice';
import { useAppStores } from '../../context/storeHooks';
import { SPACING } from '../../context/theme/tokens';

const PROBLEMS = ['corrupt', 'newer'] as const;

/** Says how many stored calculations the list leaves out, and why. */
export function UnreadableNotices(): ReactElement {
  const { t } = useTranslation();
  const problemCounts = useStore(useAppStores().savedCalculations, state => state.problemCounts);
  return (
    <>
      {PROBLEMS.filter(problem => problemCounts[problem] > 0).map(problem => (
        <View key={problem} style={styles.notice}>
          <Notice
            tone="warning"
            message={t(`saved.unreadable.${problem}`, { count: problemCounts[problem] })}
          />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingVertical: SPACING.tiny },
});
