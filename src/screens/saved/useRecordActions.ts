import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../../components/ActionSheet';
import { useAppStores, useShowMessage } from '../../context/storeHooks';
import { findProFeatures, type ProFeature } from '../../utils/billing/proFeatures';
import { createCopyTitle } from '../../utils/saved/titles';
import type { SavedCalculation } from '../../utils/storage/savedCalculations';
import { useProGate } from '../paywall/useProGate';
import { useShareActions } from '../report/useShareActions';

type RecordActions = {
  /** The record is read-only if there is any. */
  lockedFeatures: ProFeature[];
  /** Rename and duplicate, which lead to the Paywall for a read-only record. */
  changeActions: SheetAction[];
  shareActions: SheetAction[];
  deleteAction: SheetAction;
};

export function useRecordActions(
  record: SavedCalculation,
  { onRename, onDelete }: { onRename: () => void; onDelete?: () => void },
): RecordActions {
  const { t } = useTranslation();
  const { duplicateRecord, deleteRecord } = useAppStores().savedCalculations.getState();
  const showMessage = useShowMessage();
  const gate = useProGate();
  const shareActions = useShareActions(record.calculation, record.title);
  const lockedFeatures = gate.isLocked ? findProFeatures(record.calculation) : [];
  const isLocked = lockedFeatures.length > 0;

  async function saveDuplicate(): Promise<void> {
    const title = createCopyTitle(record.title, t('saved.copySuffix'));
    const duplicate = await duplicateRecord(record, title);
    showMessage(t(duplicate ? 'saved.duplicatedMessage' : 'saved.duplicateFailed'));
  }

  return {
    lockedFeatures,
    changeActions: [
      {
        icon: 'form-textbox',
        label: t('saved.rename'),
        isLocked,
        onPress: () => gate.requirePro(lockedFeatures[0], onRename),
      },
      {
        icon: 'content-duplicate',
        label: t('saved.duplicate'),
        isLocked,
        onPress: () => gate.requirePro(lockedFeatures[0], saveDuplicate),
      },
    ],
    shareActions,
    deleteAction: {
      icon: 'trash-can-outline',
      label: t('saved.delete'),
      isDestructive: true,
      onPress() {
        deleteRecord(record);
        onDelete?.();
      },
    },
  };
}
