import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow } from '../../components/AmountRow';
import { Card } from '../../components/Card';
import type { LineType } from '../../utils/fees/invoice/costLine';
import type { SimpleFee } from '../../utils/fees/simple/calculateSimpleFee';
import { formatVatRate } from '../../utils/money/formatting';

/** From the net fee to the gross amount. Each line opens its computation and help. */
export function GrossCard({ fee, vatRate }: { fee: SimpleFee; vatRate: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { lines, totalCents, legalAid } = fee.invoice;
  const labels: Partial<Record<LineType, string>> = {
    expenseAllowance: t('simple.allowance'),
    vat: t('simple.vat', { percent: formatVatRate(vatRate) }),
  };
  return (
    <Card>
      {lines.map(line => (
        <AmountRow
          key={line.type}
          label={labels[line.type] ?? t('simple.netFee')}
          amountCents={line.amountCents}
          onPress={() => navigation.navigate('Help', { helpId: line.helpId, line })}
        />
      ))}
      <AmountRow isTotal label={t('simple.grossRegular')} amountCents={totalCents} />
      {legalAid && (
        <AmountRow
          isTotal
          label={t('simple.grossLegalAid')}
          amountCents={legalAid.treasuryInvoice.totalCents}
        />
      )}
      <AmountRow
        label={t('simple.courtFee')}
        amountCents={fee.fullCourtFeeCents}
        onPress={() => navigation.navigate('Help', { helpId: 'courtFee' })}
      />
    </Card>
  );
}
