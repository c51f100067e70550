import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { MenuButton } from '../../components/MenuButton';
import { appendProLabel, ProBadge } from '../../components/ProBadge';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles } from '../../context/theme/theme';
import { RADII, SIZES, SPACING } from '../../context/theme/tokens';
import type { CalculationKind } from '../../utils/fees/calculation';
import { formatCents } from '../../utils/money/formatting';
import { describeCalculation } from '../../utils/saved/descriptions';
import type { SavedCalculation } from '../../utils/storage/savedCalculations';
import { SwipeToDelete } from './SwipeToDelete';
import { useRecordActions } from './useRecordActions';

const ICONS: Record<CalculationKind, IconName> = {
  simple: 'calculator-variant-outline',
  civil: 'scale-balance',
  criminal: 'shield-account-outline',
  settlementCheck: 'chart-line',
  customInvoice: 'text-box-edit-outline',
};

type Props = { record: SavedCalculation; onRename: (record: SavedCalculation) => void };

export const SavedRow = memo(function SavedRowContent({ record, onRename }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { lockedFeatures, changeActions, shareActions, deleteAction } = useRecordActions(record, {
    onRename: () => onRename(record),
  });
  const actions = [...changeActions, ...shareActions, deleteAction];
  const isLocked = lockedFeatures.length > 0;
  const description = describeCalculation(record.calculation, t);
  const totalText = formatCents(record.totalCents);
  return (
    <SwipeToDelete recordId={record.id} testID="saved-row" onDelete={deleteAction.onPress}>
      <View style={styles.row}>
        <Touchable
          aria-label={appendProLabel(`${record.title}, ${description}, ${totalText}`, isLocked)}
          accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            actions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
          }
          onPress={() => navigation.navigate('SavedCalculation', { id: record.id })}
          style={styles.control}
        >
          <View style={styles.iconTile}>
            <Icon name={ICONS[record.calculation.kind]} color="primary" size={SIZES.smallIcon} />
          </View>
          <View style={styles.texts}>
            <View style={styles.line}>
              <Text variant="bodyMedium" numberOfLines={3} style={styles.title}>
                {record.title}
              </Text>
              {isLocked && <ProBadge />}
            </View>
            <View style={[styles.line, styles.wrapping]}>
              <Text variant="caption" color="textMuted">
                {description}
              </Text>
              <Text variant="bodyStrong" style={styles.total}>
                {totalText}
              </Text>
            </View>
          </View>
        </Touchable>
        <MenuButton
          // An open menu must not pass to another record when the row is recycled.
          key={record.id}
          icon="dots-vertical"
          color="textMuted"
          label={`${t('saved.actions')}, ${record.title}`}
          title={record.title}
          actions={actions}
        />
      </View>
    </SwipeToDelete>
  );
});

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  control: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    paddingLeft: SPACING.medium,
    paddingVertical: SPACING.medium,
  },
  iconTile: {
    padding: SPACING.small,
    borderRadius: RADII.chip,
    backgroundColor: colors.primaryContainer,
  },
  texts: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', columnGap: SPACING.small },
  wrapping: { flexWrap: 'wrap' },
  title: { flex: 1 },
  total: { marginLeft: 'auto' },
}));
