import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberField } from '../../components/NumberField';
import { SwitchRow } from '../../components/SwitchRow';
import { TextField } from '../../components/TextField';
import { isBlankEntry } from '../../utils/forms/customInvoice/invoiceEdits';
import { selectErrors } from '../../utils/forms/formResult';
import { removeEntry, replaceEntry } from '../../utils/forms/listEdits';
import type { EntrySheetProps } from './editorProps';
import { EntrySheet } from './EntrySheet';

export function DisbursementSheet({
  calculator,
  index,
  onClose,
}: EntrySheetProps): ReactElement | null {
  const { t } = useTranslation();
  const { form, updateForm } = calculator;
  const disbursement = form.disbursements[index];
  if (!disbursement) {
    return null;
  }
  const errors = selectErrors(calculator.errors, `disbursements.${index}`);
  const updateDisbursement = (changes: Partial<typeof disbursement>): void =>
    updateForm({ disbursements: replaceEntry(form.disbursements, index, changes) });
  return (
    <EntrySheet
      title={t('customInvoice.disbursement.title')}
      helpId="disbursements"
      isBlank={isBlankEntry(disbursement)}
      onRemove={() => updateForm({ disbursements: removeEntry(form.disbursements, index) })}
      onClose={onClose}
    >
      <NumberField
        isLarge
        label={t(disbursement.isVatFree ? 'customInvoice.amount' : 'customInvoice.netAmount')}
        text={disbursement.amount}
        onChangeText={amount => updateDisbursement({ amount })}
        error={errors.amountCents}
      />
      <TextField
        label={t('customInvoice.description')}
        placeholder={t('customInvoice.disbursement.placeholder')}
        text={disbursement.description}
        onChangeText={description => updateDisbursement({ description })}
        error={errors.description}
        hint={t('customInvoice.disbursement.descriptionHint')}
      />
      <SwitchRow
        label={t('customInvoice.disbursement.isVatFree')}
        description={t('customInvoice.disbursement.isVatFreeDescription')}
        isOn={disbursement.isVatFree}
        onChange={isVatFree => updateDisbursement({ isVatFree })}
      />
    </EntrySheet>
  );
}
