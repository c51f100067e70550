import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import licenses from '../../../assets/licenses.json';
import { Card } from '../../components/Card';
import { LinkRow } from '../../components/LinkRow';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { SPACING } from '../../context/theme/tokens';

type LicensedComponent = (typeof licenses.components)[number];

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  const [openComponent, setOpenComponent] = useState<LicensedComponent | null>(null);
  return (
    <Screen title={t('about.licenses.title')}>
      <Text color="textMuted">{t('about.licenses.introduction')}</Text>
      <Card>
        {licenses.components.map(component => (
          <LinkRow
            key={component.name}
            label={component.name}
            description={component.licenseId}
            onPress={() => setOpenComponent(component)}
          />
        ))}
      </Card>
      {openComponent && (
        <Sheet title={openComponent.licenseId} onClose={() => setOpenComponent(null)}>
          <View style={styles.license}>
            <Text variant="bodyStrong">{openComponent.name}</Text>
            {openComponent.copyrightLines.map(copyrightLine => (
              <Text key={copyrightLine} selectable variant="captionMedium">
                {copyrightLine}
              </Text>
            ))}
            <Text selectable variant="caption" color="textMuted">
              {licenses.texts[openComponent.textIndex]}
            </Text>
          </View>
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  license: { gap: SPACING.small },
});
