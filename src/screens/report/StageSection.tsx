import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AmountRow } from '../../components/AmountRow';
import { Icon } from '../../components/Icon';
import { TitleWithAmount } from '../../components/TitleWithAmount';
import { Touchable } from '../../components/Touchable';
import { SIZES, SPACING } from '../../context/theme/tokens';
import type { Calculation } from '../../utils/fees/calculation';
import type { Stage } from '../../utils/fees/invoice/costReport';
import type { Invoice } from '../../utils/fees/invoice/invoice';
import { formatCents } from '../../utils/money/formatting';
import { getInvoiceTitle, getStageTitle } from '../../utils/sharing/reportLabels';
import { EditAsInvoiceButton } from '../customInvoice/EditAsInvoiceButton';
import { InvoiceCard } from './InvoiceCard';

type Props = {
  stage: Stage;
  calculation: Calculation;
  shouldNameLaw: boolean;
  isInitiallyExpanded: boolean;
};

export function StageSection({
  stage,
  calculation,
  shouldNameLaw,
  isInitiallyExpanded,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const title = getStageTitle(stage, t);
  const totalText = formatCents(stage.totalCents);

  function renderInvoice(invoice: Invoice, differenceCents?: number): ReactElement {
    const isCopyable = invoice.party === 'own' && stage.type !== 'customInvoice';
    return (
      <InvoiceCard
        testID={`invoice-${stage.id}-${invoice.party}-${invoice.role}-${invoice.payer}`}
        title={getInvoiceTitle(invoice, calculation.kind, t)}
        invoice={invoice}
        shouldNameLaw={shouldNameLaw}
        action={
          isCopyable && <EditAsInvoiceButton invoice={invoice} vatRate={calculation.vatRate} />
        }
      >
        {differenceCents !== undefined && (
          <AmountRow label={t('report.legalAidDifference')} amountCents={differenceCents} />
        )}
      </InvoiceCard>
    );
  }

  return (
    <View style={styles.section}>
      <Touchable
        aria-expanded={isExpanded}
        aria-label={`${title}, ${totalText}`}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <TitleWithAmount title={title} amountCents={stage.totalCents} />
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          color="textMuted"
          size={SIZES.smallIcon}
        />
      </Touchable>
      {isExpanded &&
        stage.invoices.map(invoice => (
          <Fragment key={`${invoice.party}-${invoice.role}`}>
            {renderInvoice(invoice)}
            {invoice.legalAid &&
              renderInvoice(invoice.legalAid.treasuryInvoice, invoice.legalAid.differenceCents)}
          </Fragment>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.medium },
  header: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    marginVertical: -SPACING.tiny,
  },
});
