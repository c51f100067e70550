import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../context/theme/tokens';
import type { FieldError } from '../utils/forms/formResult';
import { FieldMessage } from './FieldMessage';

/** An error or a hint below a row of a card. It stays mounted, so that a new error is announced. */
export function RowMessage({ error, hint }: { error?: FieldError; hint?: string }): ReactElement {
  return (
    <View style={(error !== undefined || hint !== undefined) && styles.message}>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  message: { marginTop: -SPACING.small, paddingBottom: SPACING.medium },
});
