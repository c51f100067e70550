import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AmountRow } from '../../components/AmountRow';
import { Card } from '../../components/Card';
import { CostLineRow } from '../../components/CostLineRow';
import { PartyMarker } from '../../components/PartyMarker';
import { Text } from '../../components/Text';
import { SIZES, SPACING } from '../../context/theme/tokens';
import type { Invoice } from '../../utils/fees/invoice/invoice';
import { describeLawVersion } from '../../utils/sharing/lawLabels';
import { describeLine } from '../../utils/sharing/lineDescription';

/** From 10,000 € a line's number, label and amount no longer fit side by side on a phone. */
const MINIMUM_STACKED_AMOUNT_CENTS = 1_000_000;

type Props = {
  title: string;
  invoice: Invoice;
  shouldNameLaw: boolean;
  testID: string;
  /** An icon button in the header. */
  action?: ReactNode;
  /** Rows after the sum. */
  children?: ReactNode;
};

export function InvoiceCard({
  title,
  invoice,
  shouldNameLaw,
  testID,
  action,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shouldStackLines = invoice.lines.some(
    line => Math.abs(line.amountCents) >= MINIMUM_STACKED_AMOUNT_CENTS,
  );
  return (
    <Card testID={testID}>
      <View style={styles.header}>
        <PartyMarker color={invoice.party} />
        <View style={styles.titles}>
          <Text role="heading" variant="bodyStrong">
            {title}
          </Text>
          {shouldNameLaw && (
            <Text variant="caption" color="textMuted">
              {describeLawVersion(invoice.lawVersion, t)}
            </Text>
          )}
        </View>
        {action ? <View style={styles.action}>{action}</View> : null}
      </View>
      {invoice.lines.map((line, index) => (
        <CostLineRow
          key={index}
          {...describeLine(line, t)}
          amountCents={line.amountCents}
          shouldStack={shouldStackLines}
          onPress={() => navigation.navigate('Help', { helpId: line.helpId, line })}
        />
      ))}
      <AmountRow isTotal label={t('report.subtotal')} amountCents={invoice.totalCents} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
  },
  titles: { flex: 1, paddingVertical: SPACING.small },
  action: { marginRight: -SPACING.medium },
});
