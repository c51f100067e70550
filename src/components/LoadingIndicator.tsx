import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

export function LoadingIndicator(): ReactElement {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('common.loading')} style={styles.indicator} />;
}

const styles = StyleSheet.create({
  indicator: { flexGrow: 1 },
});
