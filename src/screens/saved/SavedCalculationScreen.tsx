import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { MenuButton } from '../../components/MenuButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAppStores } from '../../context/storeHooks';
import { createThemedStyles } from '../../context/theme/theme';
import { SIZES, SPACING } from '../../context/theme/tokens';
import { formatDate } from '../../utils/sharing/lawLabels';
import type { SavedCalculation } from '../../utils/storage/savedCalculations';
import { useOpenCalculation } from '../calculator/useOpenCalculation';
import type { ScreenProps } from '../navigation/routes';
import { describeFeatures } from '../paywall/describeFeatures';
import { useProGate } from '../paywall/useProGate';
import { CalculationResult } from '../report/CalculationResult';
import { ChangedTotalCard } from './ChangedTotalCard';
import { RenameSheet } from './RenameSheet';
import { useRecordActions } from './useRecordActions';

function RecordScreen({ record }: { record: SavedCalculation }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const gate = useProGate();
  const { openCalculation, confirmation } = useOpenCalculation();
  const [isRenaming, setIsRenaming] = useState(false);
  const { lockedFeatures, changeActions, shareActions, deleteAction } = useRecordActions(record, {
    onRename: () => setIsRenaming(true),
    onDelete: () => navigation.goBack(),
  });
  const { id, title, calculation } = record;
  const isLocked = lockedFeatures.length > 0;

  function editCalculation(): void {
    gate.requirePro(lockedFeatures[0], () =>
      openCalculation({ calculation, origin: { id, title } }),
    );
  }

  return (
    <Screen
      title={t(`common.calculator.${calculation.kind}`)}
      actions={
        <>
          <MenuButton
            icon="share-variant-outline"
            label={t('common.share')}
            actions={shareActions}
          />
          <MenuButton
            icon="dots-vertical"
            label={t('common.moreActions')}
            actions={[...changeActions, deleteAction]}
          />
        </>
      }
      footer={
        <View style={styles.footer}>
          <Button
            icon="pencil-outline"
            label={t('saved.edit')}
            isLocked={isLocked}
            onPress={editCalculation}
          />
        </View>
      }
    >
      <View>
        <Text role="heading" variant="subheading">
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('saved.savedOn', { date: formatDate(new Date(record.updatedAt)) })}
        </Text>
      </View>
      {isLocked && (
        <Notice
          tone="locked"
          title={t('saved.readOnlyTitle')}
          message={t('saved.readOnlyMessage', {
            features: describeFeatures(lockedFeatures, t),
          })}
        />
      )}
      <ChangedTotalCard record={record} />
      <CalculationResult calculation={calculation} isDraft={false} />
      {isRenaming && <RenameSheet record={record} onClose={() => setIsRenaming(false)} />}
      {confirmation}
    </Screen>
  );
}

export function SavedCalculationScreen({
  route,
  navigation,
}: ScreenProps<'SavedCalculation'>): ReactElement {
  const { t } = useTranslation();
  const record = useStore(useAppStores().savedCalculations, state =>
    state.records.find(({ id }) => id === route.params.id),
  );
  if (record) {
    return <RecordScreen record={record} />;
  }
  return (
    <Screen title={t('common.tab.Saved')}>
      <EmptyState
        icon="bookmark-off-outline"
        title={t('saved.missingTitle')}
        message={t('saved.missingMessage')}
      >
        <Button label={t('common.back')} onPress={() => navigation.goBack()} />
      </EmptyState>
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  footer: {
    paddingHorizontal: SPACING.large,
    paddingVertical: SPACING.small,
    borderTopWidth: SIZES.border,
    borderTopColor: colors.divider,
  },
}));
