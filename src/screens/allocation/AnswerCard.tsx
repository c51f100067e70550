import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AmountRow } from '../../components/AmountRow';
import { Card } from '../../components/Card';
import { FieldLabel } from '../../components/FieldLabel';
import { HelpButton } from '../../components/HelpButton';
import { Text } from '../../components/Text';
import { SPACING } from '../../context/theme/tokens';
import { formatCents } from '../../utils/money/formatting';
import type { AllocationDescription } from '../../utils/sharing/allocationDescription';
import type { AllocationStep } from '../../utils/sharing/allocationSteps';

/** Keeps the longest amount on one line, as in the result card. */
const MAXIMUM_AMOUNT_SCALE = 1.2;

function OutcomeColumns({ outcomes }: { outcomes: AllocationStep }): ReactElement {
  return (
    <View style={styles.block}>
      <FieldLabel label={outcomes.title} />
      <View style={styles.columns}>
        {outcomes.rows.map(({ label, amountCents }) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}, ${formatCents(amountCents)}`}
            style={styles.column}
          >
            <Text variant="captionMedium">{label}</Text>
            <Text variant="bodyStrong">{formatCents(amountCents)}</Text>
          </View>
        ))}
      </View>
      {outcomes.remarks.map(remark => (
        <Text key={remark} variant="caption" color="textMuted">
          {remark}
        </Text>
      ))}
    </View>
  );
}

type Props = {
  allocation: AllocationDescription;
  /** Rows after the answers. */
  children?: ReactNode;
};

/** The client's questions: what remains, what is due now, and what each outcome costs. */
export function AnswerCard({ allocation, children }: Props): ReactElement {
  const { burden, advance, outcomes } = allocation;
  const burdenText = formatCents(burden.amountCents);
  return (
    <Card testID="allocation-answers">
      <View style={styles.block}>
        <FieldLabel label={burden.label} helpId="costAllocation" />
        <Text
          testID="client-burden"
          variant="title"
          maxFontSizeMultiplier={MAXIMUM_AMOUNT_SCALE}
          style={styles.burden}
        >
          {burdenText}
        </Text>
        <Text variant="caption" color="textMuted">
          {burden.description}
        </Text>
      </View>
      {advance && (
        <View style={styles.advance}>
          <View style={styles.advanceRow}>
            <AmountRow isTotal {...advance} />
          </View>
          <HelpButton helpId="courtAdvance" subject={advance.label} />
        </View>
      )}
      {outcomes && <OutcomeColumns outcomes={outcomes} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  block: { paddingBottom: SPACING.medium },
  burden: { marginTop: -SPACING.small },
  advance: { flexDirection: 'row', alignItems: 'center' },
  advanceRow: { flex: 1 },
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.small,
    paddingBottom: SPACING.small,
  },
  column: { flexGrow: 1, minWidth: '28%', maxWidth: '100%' },
});
