import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../context/theme/tokens';
import type { HelpId } from '../utils/help/helpIds';
import { ChipGroup, type ChipGroupProps } from './ChipGroup';
import { FieldLabel } from './FieldLabel';
import { FieldMessage } from './FieldMessage';

type Props<Value> = ChipGroupProps<Value> & { helpId?: HelpId; hint?: string };

/** A labelled group of chips, as a row of a card. */
export function ChoiceField<Value>({
  helpId,
  hint,
  ...chipGroupProps
}: Props<Value>): ReactElement {
  return (
    <View style={styles.container}>
      <FieldLabel label={chipGroupProps.label} helpId={helpId} />
      <ChipGroup {...chipGroupProps} />
      <FieldMessage hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: SPACING.large },
});
