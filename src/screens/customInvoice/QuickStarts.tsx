import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import type { IconName } from '../../components/Icon';
import { LinkRow } from '../../components/LinkRow';
import { NO_CODE } from '../../utils/fees/customInvoice/feePricing';
import type {
  CustomInvoiceForm,
  ItemForm,
} from '../../utils/forms/customInvoice/customInvoiceForm';
import { appendItem } from '../../utils/forms/customInvoice/invoiceEdits';
import type { EntryCardProps } from './editorProps';

type QuickStart = {
  name: 'enforcement' | 'consultation' | 'socialLaw' | 'adviceAid';
  icon: IconName;
  codes: string[];
  payer: CustomInvoiceForm['payer'];
  /** The first item has no amount until the user enters a value or an amount. */
  isInputRequired: boolean;
};

const QUICK_STARTS: QuickStart[] = [
  {
    name: 'enforcement',
    icon: 'cash-lock',
    codes: ['3309'],
    payer: 'client',
    isInputRequired: true,
  },
  {
    name: 'consultation',
    icon: 'forum-outline',
    codes: [NO_CODE],
    payer: 'client',
    isInputRequired: true,
  },
  {
    name: 'socialLaw',
    icon: 'account-heart-outline',
    codes: ['3102', '3106'],
    payer: 'client',
    isInputRequired: false,
  },
  {
    name: 'adviceAid',
    icon: 'hand-coin-outline',
    codes: ['2503'],
    payer: 'treasury',
    isInputRequired: false,
  },
];

/** The empty invoice: search for a fee, or start with those of a common matter. */
export function QuickStarts({ calculator, onOpen, onPickFee }: EntryCardProps): ReactElement {
  const { t } = useTranslation();

  function startInvoice({ name, codes, payer, isInputRequired }: QuickStart): void {
    const description = name === 'consultation' ? t('customInvoice.item.consultation') : '';
    const items = codes.reduce<ItemForm[]>(
      (previousItems, code) => appendItem(previousItems, code, description),
      [],
    );
    calculator.updateForm({ items, payer });
    onOpen(isInputRequired ? { list: 'items', index: 0 } : null);
  }

  return (
    <>
      <EmptyState
        icon="text-box-edit-outline"
        title={t('customInvoice.emptyTitle')}
        message={t('customInvoice.emptyMessage')}
      >
        <Button icon="plus" label={t('customInvoice.addFee')} onPress={onPickFee} />
      </EmptyState>
      <Card>
        {QUICK_STARTS.map(quickStart => (
          <LinkRow
            key={quickStart.name}
            icon={quickStart.icon}
            label={t(`customInvoice.quickStart.${quickStart.name}.label`)}
            description={t(`customInvoice.quickStart.${quickStart.name}.description`)}
            onPress={() => startInvoice(quickStart)}
          />
        ))}
      </Card>
    </>
  );
}
