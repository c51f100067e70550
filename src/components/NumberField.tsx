import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../context/theme/tokens';
import { MAXIMUM_VALUE_CENTS } from '../utils/fees/inputSchemas';
import { createAmountText, type NumberKind } from '../utils/forms/fieldText';
import { type FieldError, getVisibleError } from '../utils/forms/formResult';
import type { HelpId } from '../utils/help/helpIds';
import { Button } from './Button';
import { FieldFrame } from './FieldFrame';
import { FieldLabel } from './FieldLabel';
import { FieldMessage } from './FieldMessage';
import { NumberInput } from './NumberInput';
import { Text } from './Text';
import { useFieldFocus } from './useFieldFocus';

type Props = {
  label: string;
  text: string;
  onChangeText: (text: string) => void;
  kind?: NumberKind;
  /** An amount is always in €. */
  unit?: string;
  error?: FieldError;
  hint?: string;
  placeholder?: string;
  helpId?: HelpId;
  labelAccessory?: ReactNode;
  /** For the main value of a screen. */
  isLarge?: boolean;
};

export function NumberField({ kind = 'amount', ...props }: Props): ReactElement {
  const { t } = useTranslation();
  const { containerRef, focus } = useFieldFocus();
  const error = getVisibleError(props.error, focus.isFocused);
  const unit = kind === 'amount' ? '€' : props.unit;
  const variant = props.isLarge ? 'largeField' : 'field';
  return (
    <View ref={containerRef} collapsable={false} style={styles.container}>
      <FieldLabel label={props.label} helpId={props.helpId} accessory={props.labelAccessory} />
      <FieldFrame isFocused={focus.isFocused} hasError={error !== undefined}>
        <NumberInput
          label={props.label}
          kind={kind}
          text={props.text}
          onChangeText={props.onChangeText}
          placeholder={props.placeholder}
          focus={focus}
          variant={variant}
          style={styles.input}
        />
        {unit !== undefined && (
          <Text aria-hidden variant={variant} color="textMuted">
            {unit}
          </Text>
        )}
      </FieldFrame>
      <FieldMessage error={error} hint={props.hint} />
      {error?.code === 'valueAboveMaximum' && (
        <View style={styles.action}>
          <Button
            variant="outlined"
            label={t('common.useMaximumValue')}
            onPress={() => props.onChangeText(createAmountText(MAXIMUM_VALUE_CENTS))}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: SPACING.large },
  input: { flex: 1 },
  action: { marginTop: SPACING.small },
});
