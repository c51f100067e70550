import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { LinkRow } from '../../components/LinkRow';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { SPACING } from '../../context/theme/tokens';
import type { LawVersion } from '../../utils/law/lawVersions';
import { GermanOnlyNotice } from './GermanOnlyNotice';

/** `hitCount` is null while the user browses. */
type Props = { lawVersion: LawVersion; hitCount: number | null };

export function ScheduleListHeader({ lawVersion, hitCount }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hitText = hitCount === null ? null : t('schedules.hitCount', { count: hitCount });
  useAnnouncement(hitText);
  return (
    <View style={styles.header}>
      {hitText === null ? (
        <>
          <GermanOnlyNotice />
          <Card>
            <LinkRow
              icon="table"
              label={t('schedules.tables.link')}
              description={t('schedules.tables.description')}
              onPress={() => navigation.navigate('ValueTables', { lawVersion })}
            />
          </Card>
        </>
      ) : (
        <Text variant="captionMedium" color="textMuted">
          {hitText}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: SPACING.large,
    paddingTop: SPACING.tiny,
    paddingBottom: SPACING.small,
    gap: SPACING.small,
  },
});
