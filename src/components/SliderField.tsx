import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { createThemedStyles, useTheme } from '../context/theme/theme';
import { RADII, SIZES, SPACING } from '../context/theme/tokens';
import type { NumberKind } from '../utils/forms/fieldText';
import { type FieldError, getVisibleError } from '../utils/forms/formResult';
import type { HelpId } from '../utils/help/helpIds';
import { FieldMessage } from './FieldMessage';
import { HelpButton } from './HelpButton';
import { NumberInput } from './NumberInput';
import { RowLabel } from './RowLabel';
import { Text } from './Text';
import { useFieldFocus } from './useFieldFocus';

const AMOUNT_INPUT_WIDTH_DP = 68;
const PERCENT_INPUT_WIDTH_DP = 44;

type Props = {
  label: string;
  description?: string;
  /** `amount` is shown in euros, `decimal` in percent unless it is a fraction. */
  kind: Extract<NumberKind, 'amount' | 'decimal'>;
  text: string;
  onChangeText: (text: string) => void;
  placeholder?: string;
  slider: {
    value: number;
    minimum: number;
    maximum: number;
    step: number;
    onChange: (value: number) => void;
  };
  /** Spread evenly below the slider, such as minimum, midpoint and maximum. */
  scaleLabels?: string[];
  error?: FieldError;
  helpId?: HelpId;
};

function getUnit(kind: Props['kind'], text: string): string {
  if (kind === 'amount') {
    return '€';
  }
  return text.includes('/') ? '' : '%';
}

/** A slider whose value can also be typed. */
export function SliderField({ label, kind, slider, scaleLabels, ...props }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { containerRef, focus } = useFieldFocus();
  const error = getVisibleError(props.error, focus.isFocused);
  const inputWidth =
    (kind === 'amount' ? AMOUNT_INPUT_WIDTH_DP : PERCENT_INPUT_WIDTH_DP) * fontScale;
  return (
    <View ref={containerRef} collapsable={false} style={styles.container}>
      <View style={styles.row}>
        <RowLabel label={label} description={props.description} />
        <View style={[styles.box, focus.isFocused && styles.focused, error && styles.invalid]}>
          <NumberInput
            label={label}
            kind={kind}
            text={props.text}
            onChangeText={props.onChangeText}
            placeholder={props.placeholder}
            focus={focus}
            variant="bodyStrong"
            style={[styles.input, { width: inputWidth }]}
          />
          <Text aria-hidden variant="bodyStrong" color="textMuted">
            {getUnit(kind, props.text)}
          </Text>
        </View>
        {props.helpId && <HelpButton helpId={props.helpId} subject={label} />}
      </View>
      <Slider
        // The native slider does not read aria-label.
        accessibilityLabel={t('common.sliderFor', { subject: label })}
        aria-valuenow={slider.value}
        aria-valuemin={slider.minimum}
        aria-valuemax={slider.maximum}
        value={slider.value}
        minimumValue={slider.minimum}
        maximumValue={slider.maximum}
        step={slider.step}
        onValueChange={slider.onChange}
        tapToSeek
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.divider}
        thumbTintColor={colors.primary}
        style={styles.slider}
      />
      {scaleLabels && (
        <View style={styles.scale}>
          {scaleLabels.map(scaleLabel => (
            <Text key={scaleLabel} variant="caption" color="textMuted">
              {scaleLabel}
            </Text>
          ))}
        </View>
      )}
      <FieldMessage error={error} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { paddingBottom: SPACING.small },
  row: {
    minHeight: SIZES.touchTarget,
    paddingTop: SPACING.small,
    flexDirection: 'row',
    alignItems: 'center',
  },
  box: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    marginLeft: SPACING.small,
    paddingHorizontal: SPACING.small,
    borderRadius: RADII.chip,
    borderWidth: SIZES.focusBorder,
    borderColor: colors.surfaceVariant,
    backgroundColor: colors.surfaceVariant,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  input: { textAlign: 'right' },
  slider: { height: SIZES.touchTarget },
  scale: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginTop: -SPACING.small,
  },
}));
