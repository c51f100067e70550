import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Notice } from '../../components/Notice';
import { useDefaultLawVersion } from '../../context/useDefaultLawVersion';
import { isProLawVersion, type ProFeature } from '../../utils/billing/proFeatures';
import { describeFeatures } from '../paywall/describeFeatures';
import { useProGate } from '../paywall/useProGate';

type Props = { lockedFeatures: ProFeature[]; onRemoveOptions: () => void };

/** Offers to unlock the PRO options of a draft or to remove them. */
export function LockedDraftNotice({ lockedFeatures, onRemoveOptions }: Props): ReactElement {
  const { t } = useTranslation();
  const { openPaywall } = useProGate();
  const hasProDefaultLaw = isProLawVersion(useDefaultLawVersion());
  const [isConfirming, setIsConfirming] = useState(false);
  const features = describeFeatures(lockedFeatures, t);
  const removalMessage = t('pro.removeOptionsMessage', { features });
  return (
    <>
      <Notice
        tone="locked"
        title={t('pro.lockedDraftTitle')}
        message={t('pro.lockedDraftMessage', { features })}
        actions={[
          { label: t('pro.removeOptions'), onPress: () => setIsConfirming(true) },
          { label: t('pro.unlock'), onPress: () => openPaywall(lockedFeatures[0]) },
        ]}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('pro.removeOptionsTitle')}
          message={
            hasProDefaultLaw
              ? `${removalMessage} ${t('pro.removeDefaultLawMessage')}`
              : removalMessage
          }
          confirmLabel={t('common.remove')}
          onConfirm={onRemoveOptions}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
