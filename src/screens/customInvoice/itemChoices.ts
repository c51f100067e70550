import type { TFunction } from 'i18next';
import type { Calculator } from '../../context/useCalculator';
import { NO_CODE } from '../../utils/fees/customInvoice/feePricing';
import { previewItem } from '../../utils/forms/customInvoice/entryPreviews';
import { formatCents } from '../../utils/money/formatting';
import { joinParts } from '../../utils/sharing/lineDescription';
import { getItemReference, getItemTitle } from './itemLabels';

type ItemChoice = { value: number; label: string; description: string };

/** The items at `indexes` as options. Their position tells two items with one number apart. */
export function listItemChoices(
  { form, options }: Calculator<'customInvoice'>,
  indexes: number[],
  t: TFunction,
): ItemChoice[] {
  return form.items.flatMap((item, index) =>
    indexes.includes(index)
      ? {
          value: index,
          label: `${index + 1}. ${getItemReference(item, t)}`,
          description: joinParts([
            formatCents(previewItem(item, form, options).amountCents),
            item.code !== NO_CODE && getItemTitle(item, t),
          ]),
        }
      : [],
  );
}
