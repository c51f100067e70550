import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStores, useHasPro, useShowMessage } from '../../context/storeHooks';
import { findProFeatures } from '../../utils/billing/proFeatures';
import { type Calculation, calculateTotalCents } from '../../utils/fees/calculation';
import { formatCents } from '../../utils/money/formatting';
import { suggestTitle } from '../../utils/saved/descriptions';
import { createCopyTitle } from '../../utils/saved/titles';
import { formatDate } from '../../utils/sharing/lawLabels';
import type { Draft } from '../../utils/storage/drafts';
import type { SavedCalculation } from '../../utils/storage/savedCalculations';
import { type TitleAction, TitleSheet } from './TitleSheet';

type Props = {
  calculation: Calculation;
  origin: Draft<unknown>['origin'];
  /** The record of `origin`; null if there is none or it cannot be read. */
  original: SavedCalculation | null;
  /** Null until the user changes the suggested title. */
  typedTitle: string | null;
  onChangeTypedTitle: (typedTitle: string | null) => void;
  onClose: () => void;
};

export function SaveSheet({
  calculation,
  origin,
  original,
  typedTitle,
  onChangeTypedTitle,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { savedCalculations, drafts, services } = useAppStores();
  const showMessage = useShowMessage();
  const hasPro = useHasPro();

  async function saveCalculation(title: string, replaced?: SavedCalculation): Promise<boolean> {
    const record = await savedCalculations.getState().saveCalculation(title, calculation, replaced);
    if (record) {
      drafts.getState().markSaved(calculation, { id: record.id, title });
      onChangeTypedTitle(null);
      showMessage(t(replaced ? 'saved.updatedMessage' : 'saved.savedMessage'));
    }
    return record !== null;
  }

  function saveAsNew(title: string): Promise<boolean> {
    const isTitleTaken = title === original?.title;
    return saveCalculation(isTitleTaken ? createCopyTitle(title, t('saved.copySuffix')) : title);
  }

  function getChoice(): { hint?: string; actions: TitleAction[] } {
    const actions = [{ label: t('saved.save'), writeTitle: saveAsNew }];
    if (!original) {
      return { hint: origin ? t('saved.original.missing') : undefined, actions };
    }
    if (!hasPro && findProFeatures(original.calculation).length > 0) {
      return { hint: t('saved.original.locked'), actions };
    }
    const updateAction: TitleAction = {
      label: t('saved.update'),
      writeTitle: title => saveCalculation(title, original),
    };
    const effect = t('saved.original.editable', {
      date: formatDate(new Date(original.updatedAt)),
      previousTotal: formatCents(original.totalCents),
      total: formatCents(calculateTotalCents(calculation)),
    });
    // A new title most likely means another case, so the main action must not replace the old one.
    const isRetitled = typedTitle !== null && typedTitle.trim() !== original.title;
    return {
      hint: `${original.title}: ${effect}`,
      actions: isRetitled
        ? [{ label: t('saved.saveAsNew'), writeTitle: saveAsNew }, updateAction]
        : [updateAction, { label: t('saved.saveCopy'), writeTitle: saveAsNew }],
    };
  }

  return (
    <TitleSheet
      heading={t('saved.saveTitle')}
      text={
        typedTitle ??
        (original ?? origin)?.title ??
        suggestTitle(calculation, services.clock.getNow(), t)
      }
      onChangeText={onChangeTypedTitle}
      onClose={onClose}
      {...getChoice()}
    />
  );
}
