import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SIZES, SPACING } from '../../context/theme/tokens';
import type { InstanceForm } from '../../utils/forms/civil/civilForm';
import { formatCents } from '../../utils/money/formatting';
import { getInstanceName } from '../../utils/sharing/reportLabels';

type Props = {
  instance: InstanceForm;
  totalCents: number | null;
  hasError: boolean;
  onExpand: () => void;
};

export function CollapsedInstanceCard({
  instance,
  totalCents,
  hasError,
  onExpand,
}: Props): ReactElement {
  const { t } = useTranslation();
  const name = getInstanceName(instance, t);
  const status = hasError ? t('civil.needsCheck') : t(`report.ending.${instance.ending}`);
  const totalText = formatCents(totalCents);
  return (
    <Card>
      <Touchable
        aria-expanded={false}
        aria-label={`${name}, ${status}, ${totalText}`}
        onPress={onExpand}
        style={styles.row}
      >
        <View style={styles.texts}>
          <Text variant="subheading">{name}</Text>
          <View style={styles.summary}>
            <Text variant="caption" color={hasError ? 'error' : 'textMuted'}>
              {status}
            </Text>
            <Text variant="captionStrong">{totalText}</Text>
          </View>
        </View>
        <Icon name="chevron-down" color="textMuted" size={SIZES.smallIcon} />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingVertical: SPACING.medium,
  },
  texts: { flex: 1 },
  summary: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.small },
});
