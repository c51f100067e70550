import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow } from '../../components/AmountRow';
import { Card } from '../../components/Card';
import { CostLineRow } from '../../components/CostLineRow';
import { Notice } from '../../components/Notice';
import { ResultCard } from '../../components/ResultCard';
import { ResultFigures } from '../../components/ResultFigures';
import { Text } from '../../components/Text';
import type { CalculationOf } from '../../utils/fees/calculation';
import { itemizeCustomInvoice } from '../../utils/fees/customInvoice/calculateCustomInvoice';
import { calculateInvoiceBalance } from '../../utils/fees/customInvoice/invoiceBalance';
import type { CostLine } from '../../utils/fees/invoice/costLine';
import { formatCents } from '../../utils/money/formatting';
import { describeAppliedLaws } from '../../utils/sharing/lawLabels';
import { describeLine } from '../../utils/sharing/lineDescription';

/** The invoice as a fee note: net total, VAT, invoice total, advances and balance. */
export function CustomInvoiceResult({
  calculation,
}: {
  calculation: CalculationOf<'customInvoice'>;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { invoice, notes } = itemizeCustomInvoice(calculation.input, calculation);
  const balance = calculateInvoiceBalance(invoice);
  const balanceLabel = t(`customInvoice.balance.${balance.status}`);
  const hasAdvances = balance.advanceLines.length > 0;
  const grossFigure = {
    label: t('customInvoice.balance.invoiced'),
    amountCents: balance.grossCents,
  };
  const netFigure = { label: t('customInvoice.netTotal'), amountCents: balance.taxableCents };
  const figures = hasAdvances
    ? [grossFigure, { label: t('customInvoice.advances'), amountCents: balance.advanceCents }]
    : [netFigure, { label: t('report.line.vat'), amountCents: invoice.vatCents }];

  function renderLine(line: CostLine, index: number): ReactElement {
    // Stacked, because the titles of the schedule are long.
    return (
      <CostLineRow
        key={index}
        {...describeLine(line, t)}
        amountCents={line.amountCents}
        shouldStack
        onPress={() => navigation.navigate('Help', { helpId: line.helpId, line })}
      />
    );
  }

  return (
    <>
      <ResultCard caption={balanceLabel} headline={formatCents(balance.balanceCents)}>
        <ResultFigures figures={figures} />
      </ResultCard>
      {invoice.payer === 'treasury' && <Notice message={t('customInvoice.paidByTreasury')} />}
      <Card>
        {balance.taxableLines.map(renderLine)}
        <AmountRow isTotal {...netFigure} />
        {balance.vatAndVatFreeLines.map(renderLine)}
        {hasAdvances && <AmountRow isTotal {...grossFigure} />}
        {balance.advanceLines.map(renderLine)}
        <AmountRow isTotal label={balanceLabel} amountCents={balance.balanceCents} />
      </Card>
      {notes.map(note => (
        <Notice key={note} message={t(`report.note.${note}`)} />
      ))}
      <Text variant="caption" color="textMuted">
        {describeAppliedLaws(calculation, t)}
      </Text>
    </>
  );
}
