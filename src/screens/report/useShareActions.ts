import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../../components/ActionSheet';
import { useServices, useShowMessage } from '../../context/storeHooks';
import type { Calculation } from '../../utils/fees/calculation';
import { formatCalculationText } from '../../utils/sharing/calculationText';

/** The menu entries that share and copy a calculation; disabled without one. */
export function useShareActions(calculation: Calculation | null, title?: string): SheetAction[] {
  const { t } = useTranslation();
  const { share, clipboard } = useServices();
  const showMessage = useShowMessage();

  function shareText(): void {
    if (calculation) {
      share
        .shareText(formatCalculationText(calculation, t, title))
        .catch(() => showMessage(t('common.shareFailed')));
    }
  }

  function copyText(): void {
    if (calculation) {
      clipboard.copyText(formatCalculationText(calculation, t, title).text);
      showMessage(t('common.copied'));
    }
  }

  const isDisabled = calculation === null;
  return [
    { icon: 'share-variant-outline', label: t('common.shareText'), onPress: shareText, isDisabled },
    { icon: 'content-copy', label: t('common.copyText'), onPress: copyText, isDisabled },
  ];
}
