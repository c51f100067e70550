import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AmountRow } from '../../components/AmountRow';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SIZES, SPACING } from '../../context/theme/tokens';
import type { Stage } from '../../utils/fees/invoice/costReport';
import type { Invoice } from '../../utils/fees/invoice/invoice';
import { formatCents } from '../../utils/money/formatting';
import { getStageTitle } from '../../utils/sharing/reportLabels';
import { EditAsInvoiceButton } from '../customInvoice/EditAsInvoiceButton';
import { InvoiceCard } from './InvoiceCard';

type Props = {
  stage: Stage;
  vatRate: number;
  shouldNameLaw: boolean;
  isInitiallyExpanded: boolean;
};

export function StageSection({
  stage,
  vatRate,
  shouldNameLaw,
  isInitiallyExpanded,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const title = getStageTitle(stage, t);
  const totalText = formatCents(stage.totalCents);

  function renderInvoice(invoice: Invoice, differenceCents?: number): ReactElement {
    const canCopy = invoice.party === 'own' && stage.type !== 'customInvoice';
    return (
      <InvoiceCard
        testID={`invoice-${stage.id}-${invoice.party}-${invoice.role}-${invoice.payer}`}
        invoice={invoice}
        shouldNameLaw={shouldNameLaw}
        action={canCopy && <EditAsInvoiceButton invoice={invoice} vatRate={vatRate} />}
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
        <Text variant="subheading" style={styles.title}>
          {title}
        </Text>
        <Text variant="bodyStrong">{totalText}</Text>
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
  title: { flex: 1 },
});
