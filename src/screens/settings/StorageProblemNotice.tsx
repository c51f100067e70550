import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Notice } from '../../components/Notice';
import { useAppStores } from '../../context/storeHooks';
import type { SingletonKey } from '../../utils/storage/singletonRecord';

/** Reports that a record could not be read or written, and offers to write it anew. */
export function StorageProblemNotice({
  recordKey,
}: {
  recordKey: SingletonKey;
}): ReactElement | null {
  const { t } = useTranslation();
  const { storageProblems, overwriteRecord } = useAppStores();
  const problem = useStore(storageProblems, problems => problems[recordKey]);
  const [isConfirming, setIsConfirming] = useState(false);
  if (!problem) {
    return null;
  }
  const cause = t(`saved.storage.cause.${problem}`);
  const message = `${cause} ${t(`saved.storage.consequence.${recordKey}`)}`;
  if (problem === 'writeFailed') {
    return (
      <Notice
        tone="error"
        title={t(`saved.storage.unwrittenTitle.${recordKey}`)}
        message={message}
        actions={[{ label: t('common.retry'), onPress: () => overwriteRecord(recordKey) }]}
      />
    );
  }
  return (
    <>
      <Notice
        tone="error"
        title={t(`saved.storage.unreadableTitle.${recordKey}`)}
        message={message}
        actions={[{ label: t('saved.storage.replace'), onPress: () => setIsConfirming(true) }]}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('saved.storage.replaceTitle')}
          message={t(`saved.storage.replaceMessage.${recordKey}`)}
          confirmLabel={t('saved.storage.replace')}
          onConfirm={() => overwriteRecord(recordKey)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
