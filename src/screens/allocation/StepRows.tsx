import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AmountRow } from '../../components/AmountRow';
import { Text } from '../../components/Text';
import { SPACING } from '../../context/theme/tokens';
import type { AllocationStep } from '../../utils/sharing/allocationSteps';

/** One step of the equalisation, as a block of a card. */
export function StepRows({ step }: { step: AllocationStep }): ReactElement {
  return (
    <View style={styles.step}>
      <Text role="heading" variant="captionStrong" color="primary" style={styles.text}>
        {step.title}
      </Text>
      {step.rows.map((row, index) => (
        <AmountRow key={index} {...row} />
      ))}
      {step.remarks.map(remark => (
        <Text key={remark} variant="caption" color="textMuted" style={styles.text}>
          {remark}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { paddingVertical: SPACING.small },
  text: { paddingVertical: SPACING.tiny },
});
