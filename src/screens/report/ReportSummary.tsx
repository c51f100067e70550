import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PartyMarker } from '../../components/PartyMarker';
import { ResultCard } from '../../components/ResultCard';
import { Text } from '../../components/Text';
import { useTheme } from '../../context/theme/theme';
import { SIZES, SPACING } from '../../context/theme/tokens';
import type { CostReport } from '../../utils/fees/invoice/costReport';
import { formatCents } from '../../utils/money/formatting';
import { PARTY_ORDER } from '../../utils/sharing/reportLabels';

/** The total, split by party as a bar with its legend. */
export function ReportSummary({
  caption,
  report,
}: {
  caption: string;
  report: CostReport;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const parties = PARTY_ORDER.filter(party => report.partyCents[party] > 0);
  return (
    <ResultCard caption={caption} headline={formatCents(report.totalCents)}>
      <View aria-hidden style={styles.bar}>
        {parties.map(party => (
          <View
            key={party}
            style={[
              styles.segment,
              { flexGrow: report.partyCents[party], backgroundColor: colors[`${party}OnResult`] },
            ]}
          />
        ))}
      </View>
      <View style={styles.legend}>
        {parties.map(party => {
          const name = t(`report.party.${party}`);
          const amountText = formatCents(report.partyCents[party]);
          return (
            <View
              key={party}
              accessible
              role="group"
              aria-label={`${name}, ${amountText}`}
              style={styles.legendRow}
            >
              <PartyMarker color={`${party}OnResult`} />
              <Text variant="caption" color="onResultMuted" style={styles.name}>
                {name}
              </Text>
              <Text variant="captionStrong" color="onResult">
                {amountText}
              </Text>
            </View>
          );
        })}
      </View>
    </ResultCard>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: SPACING.hairline },
  segment: {
    flexBasis: 0,
    minWidth: SPACING.tiny,
    height: SIZES.marker,
    borderRadius: SIZES.marker / 3,
  },
  legend: { gap: SPACING.tiny },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  name: { flex: 1 },
});
