import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useEntitlement } from '../../context/storeHooks';
import { createThemedStyles } from '../../context/theme/theme';
import { RADII, SPACING } from '../../context/theme/tokens';
import { TRIAL_DAY_COUNT } from '../../utils/billing/entitlement';
import { describeTrialDaysLeft } from '../paywall/describeTrialDaysLeft';
import { useProGate } from '../paywall/useProGate';

export function PurchaseStatusCard(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openPaywall } = useProGate();
  const status = useEntitlement(state => state.status);
  const trialDaysLeft = useEntitlement(state => state.trialDaysLeft);
  const title = t(`settings.status.${status}.title`);
  const message =
    status === 'trial'
      ? describeTrialDaysLeft(trialDaysLeft, t)
      : t(`settings.status.${status}.message`, { dayCount: TRIAL_DAY_COUNT });
  return (
    <Touchable
      aria-label={`${title}, ${message}`}
      onPress={() => openPaywall()}
      style={styles.card}
    >
      <View style={styles.row}>
        <View style={styles.texts}>
          <Text variant="heading" color="onResult">
            {title}
          </Text>
          <Text color="onResultMuted">{message}</Text>
        </View>
        <Icon name="chevron-right" color="onResultMuted" />
      </View>
      {status === 'trial' && (
        <View style={styles.days}>
          {Array.from({ length: TRIAL_DAY_COUNT }, (_, index) => (
            <View key={index} style={[styles.day, index < trialDaysLeft && styles.remainingDay]} />
          ))}
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: SPACING.medium,
    padding: SPACING.large,
    borderRadius: RADII.result,
    backgroundColor: colors.result,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  texts: { flex: 1 },
  days: { flexDirection: 'row', gap: SPACING.tiny },
  day: {
    flex: 1,
    height: SPACING.tiny,
    borderRadius: RADII.round,
    backgroundColor: colors.resultDivider,
  },
  remainingDay: { backgroundColor: colors.onResultMuted },
}));
