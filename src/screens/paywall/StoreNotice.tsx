import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, type NoticeTone } from '../../components/Notice';
import type { UnsuccessfulOutcome } from './useStoreAction';

type StoreNoticeKind = UnsuccessfulOutcome | 'owned' | 'disconnected';

const TONES: Record<StoreNoticeKind, NoticeTone> = {
  owned: 'success',
  trialUsed: 'info',
  pending: 'info',
  disconnected: 'info',
  cancelled: 'info',
  nothingToRestore: 'info',
  offline: 'error',
  timeout: 'error',
  failed: 'error',
  refused: 'error',
};

const RETRYABLE_KINDS: StoreNoticeKind[] = ['offline', 'timeout', 'failed'];

type Props = {
  kind: StoreNoticeKind;
  /** Offered only for a failure that repeating the request can resolve. */
  onRetry?: () => void;
};

export function StoreNotice({ kind, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const isRetryable = onRetry !== undefined && RETRYABLE_KINDS.includes(kind);
  return (
    <Notice
      tone={TONES[kind]}
      title={t(`paywall.notice.${kind}.title`)}
      message={t(`paywall.notice.${kind}.message`)}
      actions={isRetryable ? [{ label: t('common.retry'), onPress: onRetry }] : []}
    />
  );
}
