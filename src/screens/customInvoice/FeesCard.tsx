import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { HelpButton } from '../../components/HelpButton';
import type { CreditForm } from '../../utils/forms/customInvoice/customInvoiceForm';
import {
  createCredit,
  listCreditTargets,
  listUncappedItems,
} from '../../utils/forms/customInvoice/invoiceEdits';
import { describeFirstError } from '../../utils/forms/errorText';
import { selectErrors } from '../../utils/forms/formResult';
import { describeLine, joinParts } from '../../utils/sharing/lineDescription';
import { AddEntryRow } from './AddEntryRow';
import type { EntryCardProps } from './editorProps';
import { EntryRow } from './EntryRow';
import { getItemReference, listItemReferences } from './itemLabels';
import { ItemRow } from './ItemRow';

/** The items, followed by the credits and caps that reduce them. */
export const FeesCard = memo(function FeesCardContent({
  calculator,
  itemized,
  onOpen,
  onPickFee,
}: EntryCardProps): ReactElement {
  const { t } = useTranslation();
  const { form, errors, options, updateForm } = calculator;
  const uncappedIndexes = listUncappedItems(form, options.lawVersion);

  function addCredit(): void {
    updateForm({ credits: [...form.credits, createCredit(form, options.lawVersion)] });
    onOpen({ list: 'credits', index: form.credits.length });
  }

  function addCap(): void {
    updateForm({ caps: [...form.caps, { itemIndexes: uncappedIndexes.slice(0, 2) }] });
    onOpen({ list: 'caps', index: form.caps.length });
  }

  function renderCredit({ itemIndex }: CreditForm, index: number): ReactElement {
    const target = itemIndex === null ? undefined : form.items[itemIndex];
    const line = itemized?.creditLines[index];
    const description = line && describeLine(line, t);
    const targetText =
      target && `${t('customInvoice.credit.against')} ${getItemReference(target, t)}`;
    return (
      <EntryRow
        key={`credit-${index}`}
        badge={t('customInvoice.credit.title')}
        title={targetText ?? t('customInvoice.credit.withoutTarget')}
        detail={joinParts([description?.reference, description?.detail])}
        amountCents={line?.amountCents ?? null}
        errorText={describeFirstError(selectErrors(errors, `credits.${index}`), t)}
        list="credits"
        index={index}
        onOpen={onOpen}
      />
    );
  }

  function renderCap({ itemIndexes }: { itemIndexes: number[] }, index: number): ReactElement {
    const line = itemized?.capLines[index];
    return (
      <EntryRow
        key={`cap-${index}`}
        badge={t('customInvoice.cap.title')}
        title={listItemReferences(form.items, itemIndexes, t) || t('customInvoice.cap.provision')}
        detail={line ? describeLine(line, t).detail : itemized && t('customInvoice.cap.notReached')}
        amountCents={itemized && (line?.amountCents ?? 0)}
        errorText={describeFirstError(selectErrors(errors, `caps.${index}`), t)}
        list="caps"
        index={index}
        onOpen={onOpen}
      />
    );
  }

  return (
    <Card>
      <CardHeader
        title={t('customInvoice.fees')}
        action={<HelpButton helpId="customInvoice" subject={t('customInvoice.fees')} />}
      />
      {form.items.map((item, index) => (
        <ItemRow
          key={index}
          item={item}
          index={index}
          payer={form.payer}
          clientCount={form.clientCount}
          options={options}
          onOpen={onOpen}
        />
      ))}
      {form.credits.map(renderCredit)}
      {form.caps.map(renderCap)}
      <AddEntryRow
        label={t('customInvoice.addFee')}
        list="items"
        entryCount={form.items.length}
        onPress={onPickFee}
      />
      {listCreditTargets(form, options.lawVersion).length > 0 && (
        <AddEntryRow
          label={t('customInvoice.addCredit')}
          list="credits"
          entryCount={form.credits.length}
          onPress={addCredit}
        />
      )}
      {uncappedIndexes.length > 1 && (
        <AddEntryRow
          label={t('customInvoice.addCap')}
          list="caps"
          entryCount={form.caps.length}
          onPress={addCap}
        />
      )}
    </Card>
  );
});
