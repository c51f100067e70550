import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { SIZES, SPACING } from '../../context/theme/tokens';
import { PrivacyContact } from './PrivacyContact';
import { PUBLISHER } from './publisher';

const SECTIONS = [
  { name: 'storage', icon: 'cellphone' },
  { name: 'backup', icon: 'cloud-off-outline' },
  { name: 'deletion', icon: 'trash-can-outline' },
  { name: 'billing', icon: 'shopping-outline' },
  { name: 'blockStore', icon: 'timer-outline' },
] as const satisfies { name: string; icon: IconName }[];

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  // Block Store exists only on Android.
  const sections = SECTIONS.filter(
    ({ name }) => name !== 'blockStore' || Platform.OS === 'android',
  );
  return (
    <Screen title={t('about.privacy.title')}>
      <Notice
        tone="success"
        title={t('about.privacy.headline')}
        message={t('about.privacy.summary')}
      />
      <Card>
        {sections.map(({ name, icon }) => (
          <View key={name} style={styles.section}>
            <View style={styles.header}>
              <Icon name={icon} color="primary" size={SIZES.smallIcon} />
              <Text role="heading" variant="subheading" style={styles.title}>
                {t(`about.privacy.section.${name}.title`)}
              </Text>
            </View>
            <Text selectable>{t(`about.privacy.section.${name}.text`)}</Text>
          </View>
        ))}
      </Card>
      <PrivacyContact publisher={PUBLISHER} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { paddingVertical: SPACING.large, gap: SPACING.small },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  title: { flex: 1 },
});
