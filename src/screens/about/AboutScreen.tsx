import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import lawStatus from '../../../assets/law/status.json';
import packageManifest from '../../../package.json';
import { Card } from '../../components/Card';
import { ResultCard } from '../../components/ResultCard';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../context/theme/theme';
import { SIZES, SPACING } from '../../context/theme/tokens';
import { formatDate } from '../../utils/sharing/lawLabels';
import type { ScreenProps } from '../navigation/routes';
import { LegalLinks } from './LegalLinks';
import { PUBLISHER } from './publisher';

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const facts = [
    { label: t('about.version'), text: packageManifest.version },
    { label: t('about.lawStatus'), text: formatDate(parseISO(lawStatus.checkedAsOf)) },
  ];
  return (
    <Screen title={t('about.title')}>
      <ResultCard caption={t('about.tagline')} headline={t('about.appName')}>
        <View style={styles.facts}>
          {facts.map(({ label, text }) => (
            <View key={label} accessible role="group" aria-label={`${label}, ${text}`}>
              <Text variant="caption" color="onResultMuted">
                {label}
              </Text>
              <Text variant="captionStrong" color="onResult">
                {text}
              </Text>
            </View>
          ))}
        </View>
      </ResultCard>
      <LegalLinks publisher={PUBLISHER} onOpen={routeName => navigation.navigate(routeName)} />
      <Card layout="content">
        <Text role="heading" variant="subheading">
          {t('about.disclaimerTitle')}
        </Text>
        <Text>{t('about.disclaimer')}</Text>
        <Text>{t('about.authorship')}</Text>
      </Card>
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.huge,
    paddingTop: SPACING.medium,
    borderTopWidth: SIZES.border,
    borderTopColor: colors.resultDivider,
  },
}));
