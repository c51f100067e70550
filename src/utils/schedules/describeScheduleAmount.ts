import type { TFunction } from 'i18next';
import { formatCents, formatCompactCents, formatPercent, formatRate } from '../money/formatting';
import type { ScheduleEntry } from './scheduleEntries';

/** The rate or amount of an entry in a few words, such as "1,3" or "48 € bis 432 €". */
export function describeScheduleAmount({ amount }: ScheduleEntry, t: TFunction): string {
  switch (amount.kind) {
    case 'rate':
      return formatRate(amount.rateThousandths);
    case 'rateRange':
      return t('schedules.amount.range', {
        minimum: formatRate(amount.minimumRateThousandths),
        maximum: formatRate(amount.maximumRateThousandths),
      });
    case 'fixed':
      return formatCents(amount.amountCents);
    case 'range':
      return t('schedules.amount.range', {
        minimum: formatCompactCents(amount.minimumCents),
        maximum: formatCompactCents(amount.maximumCents),
      });
    case 'appointedOnly':
      return formatCents(amount.appointedCents);
    case 'percentage':
      return formatPercent(amount.percent);
    case 'tiers':
    case 'actual':
    case 'derived':
      return t(`schedules.amount.${amount.kind}`);
  }
}
