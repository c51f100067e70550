import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberField } from '../../components/NumberField';
import { TextField } from '../../components/TextField';
import type { AdvanceForm } from '../../utils/forms/customInvoice/customInvoiceForm';
import { isBlankEntry } from '../../utils/forms/customInvoice/invoiceEdits';
import { selectErrors } from '../../utils/forms/formResult';
import { removeEntry, replaceEntry } from '../../utils/forms/listEdits';
import type { EntrySheetProps } from './editorProps';
import { EntrySheet } from './EntrySheet';

export function AdvanceSheet({ calculator, index, onClose }: EntrySheetProps): ReactElement | null {
  const { t } = useTranslation();
  const { form, updateForm } = calculator;
  const advance = form.advances[index];
  if (!advance) {
    return null;
  }
  const errors = selectErrors(calculator.errors, `advances.${index}`);
  const updateAdvance = (changes: Partial<AdvanceForm>): void =>
    updateForm({ advances: replaceEntry(form.advances, index, changes) });
  return (
    <EntrySheet
      title={t('customInvoice.advance.title')}
      helpId="advancesReceived"
      isBlank={isBlankEntry(advance)}
      onRemove={() => updateForm({ advances: removeEntry(form.advances, index) })}
      onClose={onClose}
    >
      <NumberField
        isLarge
        label={t('customInvoice.advance.amount')}
        text={advance.amount}
        onChangeText={amount => updateAdvance({ amount })}
        error={errors.amountCents}
      />
      <TextField
        label={t('customInvoice.description')}
        placeholder={t('customInvoice.advance.placeholder')}
        text={advance.description}
        onChangeText={description => updateAdvance({ description })}
        error={errors.description}
      />
    </EntrySheet>
  );
}
