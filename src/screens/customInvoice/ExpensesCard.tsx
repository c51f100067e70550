import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow } from '../../components/AmountRow';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { HelpButton } from '../../components/HelpButton';
import { describeFirstError } from '../../utils/forms/errorText';
import { findFieldValue } from '../../utils/forms/fieldText';
import { selectErrors } from '../../utils/forms/formResult';
import { formatVatRate } from '../../utils/money/formatting';
import { TravelRow } from '../calculator/TravelRow';
import { AddEntryRow } from './AddEntryRow';
import { CopiesRow } from './CopiesRow';
import type { EntryCardProps } from './editorProps';
import { EntryRow } from './EntryRow';

/** The expenses that follow automatically, then those that are entered. */
export function ExpensesCard({ calculator, itemized, onOpen }: EntryCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { form, options, updateForm } = calculator;

  function addDisbursement(): void {
    const disbursement = { description: '', amount: '', isVatFree: false };
    updateForm({ disbursements: [...form.disbursements, disbursement] });
    onOpen({ list: 'disbursements', index: form.disbursements.length });
  }

  function renderAutomaticRow(type: 'expenseAllowance' | 'vat', label: string): ReactElement {
    const line = itemized?.invoice.lines.find(invoiceLine => invoiceLine.type === type);
    return (
      <AmountRow
        label={label}
        amountCents={itemized && (line?.amountCents ?? 0)}
        onPress={() => navigation.navigate('Help', { helpId: type, line })}
      />
    );
  }

  return (
    <Card>
      <CardHeader
        title={t('customInvoice.expenses')}
        action={<HelpButton helpId="disbursements" subject={t('customInvoice.expenses')} />}
      />
      {renderAutomaticRow('expenseAllowance', t('simple.allowance'))}
      {renderAutomaticRow('vat', t('simple.vat', { percent: formatVatRate(options.vatRate) }))}
      <TravelRow
        travel={form.travel}
        lawVersion={options.lawVersion}
        onChange={travel => updateForm({ travel })}
      />
      <CopiesRow
        copies={form.copies}
        lawVersion={options.lawVersion}
        onChange={copies => updateForm({ copies })}
      />
      {form.disbursements.map(({ description, amount, isVatFree }, index) => {
        const errors = selectErrors(calculator.errors, `disbursements.${index}`);
        return (
          <EntryRow
            key={index}
            badge={t(`customInvoice.disbursement.${isVatFree ? 'isVatFree' : 'taxable'}`)}
            title={description.trim() || t('customInvoice.disbursement.title')}
            amountCents={errors.amountCents ? null : findFieldValue('amount', amount)}
            errorText={describeFirstError(errors, t)}
            list="disbursements"
            index={index}
            onOpen={onOpen}
          />
        );
      })}
      <AddEntryRow
        label={t('customInvoice.addDisbursement')}
        list="disbursements"
        entryCount={form.disbursements.length}
        onPress={addDisbursement}
      />
    </Card>
  );
}
