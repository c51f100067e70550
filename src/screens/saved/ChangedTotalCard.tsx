import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow } from '../../components/AmountRow';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { calculateTotalCents } from '../../utils/fees/calculation';
import type { SavedCalculation } from '../../utils/storage/savedCalculations';

/** Both totals, if this release calculates another one than the stored one. */
export function ChangedTotalCard({ record }: { record: SavedCalculation }): ReactElement | null {
  const { t } = useTranslation();
  const totalCents = calculateTotalCents(record.calculation);
  if (totalCents === record.totalCents) {
    return null;
  }
  return (
    <>
      <Notice
        tone="warning"
        title={t('saved.changedTotalTitle')}
        message={t('saved.changedTotalMessage')}
      />
      <Card>
        <AmountRow label={t('saved.storedTotal')} amountCents={record.totalCents} />
        <AmountRow isTotal label={t('saved.recalculatedTotal')} amountCents={totalCents} />
      </Card>
    </>
  );
}
