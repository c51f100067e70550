import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldMessage } from '../../components/FieldMessage';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { getFeePricing, isRegularFee, NO_CODE } from '../../utils/fees/customInvoice/feePricing';
import type { ItemForm } from '../../utils/forms/customInvoice/customInvoiceForm';
import { previewItem } from '../../utils/forms/customInvoice/entryPreviews';
import { removeItem } from '../../utils/forms/customInvoice/invoiceEdits';
import { findFieldValue } from '../../utils/forms/fieldText';
import { replaceEntry } from '../../utils/forms/listEdits';
import { findScheduleEntry } from '../../utils/schedules/scheduleEntries';
import type { EntrySheetProps } from './editorProps';
import { EntrySheet } from './EntrySheet';
import { ItemFields } from './ItemFields';
import { getItemReference, getItemTitle } from './itemLabels';

/** Teil 2 Abschnitt 5 VV RVG. */
const ADVICE_AID_CODE_PREFIX = '25';

export function ItemSheet({ calculator, index, onClose }: EntrySheetProps): ReactElement | null {
  const { t } = useTranslation();
  const { form, options, updateForm } = calculator;
  const item = form.items[index];
  if (!item) {
    return null;
  }
  const hasCode = item.code !== NO_CODE;
  const pricing = getFeePricing(item.code, options.lawVersion, form.payer);
  const { amountCents, errors } = previewItem(item, form, options);
  const hasSeveralClients = (findFieldValue('count', form.clientCount) ?? 1) > 1;
  // The summary says which other fee sets the amount.
  const summary =
    pricing.kind === 'derived'
      ? findScheduleEntry('VV', item.code, options.lawVersion)?.summary
      : undefined;
  const updateItem = (changes: Partial<ItemForm>): void =>
    updateForm({ items: replaceEntry(form.items, index, changes) });
  return (
    <EntrySheet
      title={hasCode ? getItemReference(item, t) : t('customInvoice.item.titleWithoutCode')}
      helpId={item.code.startsWith(ADVICE_AID_CODE_PREFIX) ? 'adviceAid' : 'customInvoice'}
      subtotal={{ label: t('report.subtotal'), amountCents }}
      onRemove={() => updateForm(removeItem(form, index))}
      onClose={onClose}
    >
      {hasCode && <Text>{getItemTitle(item, t)}</Text>}
      <FieldMessage error={errors.code} hint={summary} />
      <ItemFields item={item} pricing={pricing} errors={errors} onChange={updateItem} />
      {hasSeveralClients && isRegularFee(item.code, pricing) && (
        <SwitchRow
          label={t('customInvoice.item.clientIncrease')}
          description={t('customInvoice.item.clientIncreaseDescription')}
          isOn={item.hasClientIncrease}
          onChange={hasClientIncrease => updateItem({ hasClientIncrease })}
        />
      )}
    </EntrySheet>
  );
}
