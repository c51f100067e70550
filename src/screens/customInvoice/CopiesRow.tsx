import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldPair } from '../../components/FieldPair';
import { LinkRow } from '../../components/LinkRow';
import { NumberField } from '../../components/NumberField';
import { SwitchRow } from '../../components/SwitchRow';
import { type CopiesForm, INITIAL_COPIES_FORM } from '../../utils/forms/copiesForm';
import { previewCopies } from '../../utils/forms/customInvoice/entryPreviews';
import type { LawVersion } from '../../utils/law/lawVersions';
import { formatCents } from '../../utils/money/formatting';
import { EntrySheet } from './EntrySheet';

type Props = {
  copies: CopiesForm | null;
  lawVersion: LawVersion;
  onChange: (copies: CopiesForm | null) => void;
};

/** Shows the net costs of copies and file shipping, and opens their editor. */
export function CopiesRow({ copies, lawVersion, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [isOpen, setIsOpen] = useState(false);
  const form = copies ?? INITIAL_COPIES_FORM;
  const { amountCents, errors } = previewCopies(form, lawVersion);
  const amountText =
    amountCents === null ? t('customInvoice.copies.invalid') : formatCents(amountCents);
  const updateCopies = (changes: Partial<CopiesForm>): void => onChange({ ...form, ...changes });
  return (
    <>
      <LinkRow
        label={t('customInvoice.copies.title')}
        value={amountCents === 0 ? t('customInvoice.copies.none') : amountText}
        helpId="fileInspection"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && isFocused && (
        <EntrySheet
          title={t('customInvoice.copies.title')}
          helpId="fileInspection"
          subtotal={{ label: t('customInvoice.copies.subtotal'), amountCents }}
          onRemove={() => onChange(null)}
          onClose={() => setIsOpen(false)}
        >
          <FieldPair>
            <NumberField
              kind="count"
              label={t('customInvoice.copies.pageCount')}
              text={form.pageCount}
              onChangeText={pageCount => updateCopies({ pageCount })}
              error={errors.pageCount}
            />
            <NumberField
              kind="count"
              label={t('customInvoice.copies.colorPageCount')}
              text={form.colorPageCount}
              onChangeText={colorPageCount => updateCopies({ colorPageCount })}
              error={errors.colorPageCount}
            />
          </FieldPair>
          <SwitchRow
            label={t('customInvoice.copies.shipping')}
            description={t('customInvoice.copies.shippingDescription')}
            isOn={form.hasShippingFee}
            onChange={hasShippingFee => updateCopies({ hasShippingFee })}
          />
        </EntrySheet>
      )}
    </>
  );
}
