import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStores } from '../../context/storeHooks';
import type { SavedCalculation } from '../../utils/storage/savedCalculations';
import { TitleSheet } from './TitleSheet';

type Props = { record: SavedCalculation; onClose: () => void };

export function RenameSheet({ record, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { savedCalculations, drafts } = useAppStores();
  const [text, setText] = useState(record.title);

  async function renameRecord(title: string): Promise<boolean> {
    const renamed = await savedCalculations.getState().renameRecord(record, title);
    if (renamed) {
      drafts.getState().renameOrigin(record.calculation.kind, { id: record.id, title });
    }
    return renamed !== null;
  }

  return (
    <TitleSheet
      heading={t('saved.rename')}
      text={text}
      onChangeText={setText}
      actions={[{ label: t('saved.save'), writeTitle: renameRecord }]}
      onClose={onClose}
    />
  );
}
