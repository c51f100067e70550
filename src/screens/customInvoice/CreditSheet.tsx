import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '../../components/Divider';
import { FieldMessage } from '../../components/FieldMessage';
import { LinkRow } from '../../components/LinkRow';
import { NumberField } from '../../components/NumberField';
import { OptionSheet } from '../../components/OptionSheet';
import { TextField } from '../../components/TextField';
import type { CreditForm } from '../../utils/forms/customInvoice/customInvoiceForm';
import { listCreditTargets } from '../../utils/forms/customInvoice/invoiceEdits';
import { selectErrors } from '../../utils/forms/formResult';
import { removeEntry, replaceEntry } from '../../utils/forms/listEdits';
import { getLawVersionLabel } from '../../utils/sharing/lawLabels';
import { LawVersionSheet } from '../calculator/LawVersionSheet';
import type { EntrySheetProps } from './editorProps';
import { EntrySheet } from './EntrySheet';
import { listItemChoices } from './itemChoices';
import { getItemReference } from './itemLabels';
import { PricingChoice } from './PricingChoice';

/** A choice of the item or the law version replaces the editor while it is open. */
export function CreditSheet({
  calculator,
  itemized,
  index,
  onClose,
}: EntrySheetProps): ReactElement | null {
  const { t } = useTranslation();
  const [openChoice, setOpenChoice] = useState<'item' | 'lawVersion' | null>(null);
  const { form, options, updateForm } = calculator;
  const credit = form.credits[index];
  if (!credit) {
    return null;
  }
  const errors = selectErrors(calculator.errors, `credits.${index}`);
  const target = credit.itemIndex === null ? undefined : form.items[credit.itemIndex];
  const updateCredit = (changes: Partial<CreditForm>): void =>
    updateForm({ credits: replaceEntry(form.credits, index, changes) });

  if (openChoice === 'item') {
    return (
      <OptionSheet<number | null>
        title={t('customInvoice.credit.target')}
        options={listItemChoices(calculator, listCreditTargets(form, options.lawVersion), t)}
        selectedValue={credit.itemIndex}
        onSelect={itemIndex => updateCredit({ itemIndex })}
        onClose={() => setOpenChoice(null)}
      />
    );
  }
  if (openChoice === 'lawVersion') {
    return (
      <LawVersionSheet
        title={t('customInvoice.credit.lawVersion')}
        lawVersion={credit.lawVersion}
        defaultLabel={t('customInvoice.credit.sameLaw')}
        onSelect={lawVersion => updateCredit({ lawVersion })}
        onClose={() => setOpenChoice(null)}
      />
    );
  }
  return (
    <EntrySheet
      title={t('customInvoice.credit.title')}
      helpId="feeCredit"
      subtotal={{
        label: t('customInvoice.credit.subtotal'),
        amountCents: itemized?.creditLines[index]?.amountCents ?? null,
      }}
      onRemove={() => updateForm({ credits: removeEntry(form.credits, index) })}
      onClose={onClose}
    >
      <LinkRow
        label={t('customInvoice.credit.target')}
        value={target ? getItemReference(target, t) : t('customInvoice.credit.noTarget')}
        onPress={() => setOpenChoice('item')}
      />
      <Divider />
      <FieldMessage error={errors.itemIndex} />
      <PricingChoice
        isByRate={credit.kind === 'rate'}
        onChange={isByRate => updateCredit({ kind: isByRate ? 'rate' : 'amount' })}
      />
      {credit.kind === 'rate' ? (
        <>
          <NumberField
            kind="rate"
            label={t('customInvoice.credit.rate')}
            text={credit.rate}
            onChangeText={rate => updateCredit({ rate })}
            error={errors.rate}
            hint={t('customInvoice.credit.rateHint')}
          />
          <NumberField
            label={t('customInvoice.credit.value')}
            text={credit.value}
            onChangeText={value => updateCredit({ value })}
            error={errors.valueCents}
          />
        </>
      ) : (
        <NumberField
          label={t('customInvoice.credit.amount')}
          text={credit.amount}
          onChangeText={amount => updateCredit({ amount })}
          error={errors.amountCents}
        />
      )}
      <TextField
        label={t('customInvoice.credit.code')}
        placeholder={t('customInvoice.credit.codePlaceholder')}
        text={credit.code}
        onChangeText={code => updateCredit({ code })}
        error={errors.code}
      />
      {credit.kind === 'rate' && (
        <LinkRow
          label={t('customInvoice.credit.lawVersion')}
          value={
            credit.lawVersion
              ? getLawVersionLabel(credit.lawVersion, t)
              : t('customInvoice.credit.sameLaw')
          }
          onPress={() => setOpenChoice('lawVersion')}
        />
      )}
    </EntrySheet>
  );
}
