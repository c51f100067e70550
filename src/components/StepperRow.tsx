import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { createThemedStyles } from '../context/theme/theme';
import { CONTROL_HIT_SLOP, RADII, SIZES, SPACING } from '../context/theme/tokens';
import { stepFieldText, type StepRange } from '../utils/forms/fieldText';
import { type FieldError, getVisibleError } from '../utils/forms/formResult';
import type { HelpId } from '../utils/help/helpIds';
import { HelpButton } from './HelpButton';
import { Icon } from './Icon';
import { NumberInput } from './NumberInput';
import { RowLabel } from './RowLabel';
import { RowMessage } from './RowMessage';
import { Touchable } from './Touchable';
import { useFieldFocus } from './useFieldFocus';

const INPUT_WIDTH_DP = 40;
const MINIMUM_LABEL_WIDTH_DP = 88;
/** An upper estimate for body text. */
const CHARACTER_WIDTH_DP = 8;

/** The stepper moves below a label whose longest word would not fit beside it. */
function estimateLabelWidthDp(label: string, description = ''): number {
  const longestWordLength = Math.max(
    ...`${label} ${description}`.split(' ').map(word => word.length),
  );
  return Math.max(longestWordLength * CHARACTER_WIDTH_DP, MINIMUM_LABEL_WIDTH_DP);
}

type Props = StepRange & {
  label: string;
  text: string;
  onChangeText: (text: string) => void;
  description?: string;
  error?: FieldError;
  hint?: string;
  helpId?: HelpId;
};

/** A count or a fee rate that can be typed, or stepped by 1 or 0.1. */
export function StepperRow({
  label,
  text,
  onChangeText,
  kind,
  minimum,
  maximum,
  ...props
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { containerRef, focus } = useFieldFocus();
  // An empty stepper has no placeholder, so it names the missing value once the focus leaves.
  const error = focus.isFocused ? getVisibleError(props.error, true) : props.error;

  function renderButton(direction: 1 | -1): ReactElement {
    return (
      <Touchable
        aria-label={t(direction === 1 ? 'common.increase' : 'common.decrease', { subject: label })}
        onPress={() => onChangeText(stepFieldText(text, direction, { kind, minimum, maximum }))}
        style={styles.button}
      >
        <Icon name={direction === 1 ? 'plus' : 'minus'} size={SIZES.smallIcon} />
      </Touchable>
    );
  }

  return (
    <View ref={containerRef} collapsable={false}>
      <View style={styles.row}>
        <View
          style={[
            styles.label,
            { flexBasis: estimateLabelWidthDp(label, props.description) * fontScale },
          ]}
        >
          <RowLabel label={label} description={props.description} />
        </View>
        <View style={styles.controls}>
          <View style={styles.stepper}>
            <View
              style={[styles.frame, focus.isFocused && styles.focused, error && styles.invalid]}
            />
            {renderButton(-1)}
            <NumberInput
              label={label}
              kind={kind}
              text={text}
              onChangeText={onChangeText}
              focus={focus}
              variant="bodyStrong"
              style={[styles.input, { width: INPUT_WIDTH_DP * fontScale }]}
            />
            {renderButton(1)}
          </View>
          {props.helpId && <HelpButton helpId={props.helpId} subject={label} />}
        </View>
      </View>
      <RowMessage error={error} hint={props.hint} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  label: { flexGrow: 1, flexDirection: 'row', paddingRight: SPACING.tiny },
  controls: { minHeight: SIZES.row, flexDirection: 'row', alignItems: 'center' },
  // A touch target ends at its parent's bounds, so the visible frame lies inside a larger box.
  stepper: { minHeight: SIZES.touchTarget, flexDirection: 'row', margin: -CONTROL_HIT_SLOP },
  frame: {
    position: 'absolute',
    inset: CONTROL_HIT_SLOP,
    borderRadius: RADII.chip,
    borderWidth: SIZES.focusBorder,
    borderColor: colors.surfaceVariant,
    backgroundColor: colors.surfaceVariant,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  button: {
    width: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.chip,
  },
  input: { position: 'relative', textAlign: 'center' },
}));
