import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { HelpButton } from '../../components/HelpButton';
import { describeFirstError } from '../../utils/forms/errorText';
import { findFieldValue } from '../../utils/forms/fieldText';
import { selectErrors } from '../../utils/forms/formResult';
import { AddEntryRow } from './AddEntryRow';
import type { EntryCardProps } from './editorProps';
import { EntryRow } from './EntryRow';

export const AdvancesCard = memo(function AdvancesCardContent({
  calculator,
  onOpen,
}: EntryCardProps): ReactElement {
  const { t } = useTranslation();
  const { form, updateForm } = calculator;

  function addAdvance(): void {
    updateForm({ advances: [...form.advances, { description: '', amount: '' }] });
    onOpen({ list: 'advances', index: form.advances.length });
  }

  return (
    <Card>
      <CardHeader
        title={t('customInvoice.advances')}
        action={<HelpButton helpId="advancesReceived" subject={t('customInvoice.advances')} />}
      />
      {form.advances.map(({ description, amount }, index) => {
        const errors = selectErrors(calculator.errors, `advances.${index}`);
        return (
          <EntryRow
            key={index}
            badge={t('customInvoice.advance.received')}
            title={description.trim() || t('customInvoice.advance.title')}
            amountCents={errors.amountCents ? null : findFieldValue('amount', amount)}
            errorText={describeFirstError(errors, t)}
            list="advances"
            index={index}
            onOpen={onOpen}
          />
        );
      })}
      <AddEntryRow
        label={t('customInvoice.addAdvance')}
        list="advances"
        entryCount={form.advances.length}
        onPress={addAdvance}
      />
    </Card>
  );
});
