import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NO_CODE } from '../../utils/fees/customInvoice/feePricing';
import type { CalculationOptions } from '../../utils/fees/inputSchemas';
import type {
  CustomInvoiceForm,
  ItemForm,
} from '../../utils/forms/customInvoice/customInvoiceForm';
import { previewItem } from '../../utils/forms/customInvoice/entryPreviews';
import type { EntryLocation } from '../../utils/forms/customInvoice/invoiceEdits';
import { describeFirstError } from '../../utils/forms/errorText';
import { describeLine, joinParts } from '../../utils/sharing/lineDescription';
import { EntryRow } from './EntryRow';
import { getItemReference, getItemTitle } from './itemLabels';

type Props = Pick<CustomInvoiceForm, 'payer' | 'clientCount'> & {
  item: ItemForm;
  index: number;
  options: CalculationOptions;
  onOpen: (location: EntryLocation) => void;
};

/** Memoized, so that a keystroke prices one of up to 100 items. */
export const ItemRow = memo(function ItemRowContent({
  item,
  index,
  payer,
  clientCount,
  options,
  onOpen,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { amountCents, errors, lines } = previewItem(item, { payer, clientCount }, options);
  const [feeLine, increaseLine] = lines;
  const title = getItemTitle(item, t);
  const feeDetail = feeLine && describeLine(feeLine, t).detail;
  return (
    <EntryRow
      badge={item.code === NO_CODE ? t('customInvoice.item.noCode') : getItemReference(item, t)}
      title={title}
      detail={joinParts([
        feeDetail !== title && feeDetail,
        increaseLine && t('customInvoice.item.withIncrease'),
      ])}
      amountCents={amountCents}
      errorText={describeFirstError(errors, t)}
      list="items"
      index={index}
      onOpen={onOpen}
    />
  );
});
