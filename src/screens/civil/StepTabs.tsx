import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles } from '../../context/theme/theme';
import { RADII, SIZES, SPACING } from '../../context/theme/tokens';
import type { CivilStep } from '../../utils/forms/civil/civilSteps';

const MAXIMUM_LABEL_SCALE = 1.3;

type Props = {
  steps: CivilStep[];
  currentStep: CivilStep;
  invalidSteps: CivilStep[];
  onSelect: (step: CivilStep) => void;
};

/** The progress through the steps; any of them can be tapped. */
export function StepTabs({ steps, currentStep, invalidSteps, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.row}>
      {steps.map((step, index) => {
        const label = t(`civil.step.${step}`);
        const isCurrent = step === currentStep;
        const isInvalid = invalidSteps.includes(step);
        const color = isCurrent ? 'text' : 'textMuted';
        return (
          <Touchable
            key={step}
            role="tab"
            aria-selected={isCurrent}
            aria-label={isInvalid ? `${label}, ${t('civil.needsCheck')}` : label}
            onPress={() => onSelect(step)}
            style={styles.tab}
          >
            <View
              style={[
                styles.bar,
                index <= steps.indexOf(currentStep) && styles.reachedBar,
                isInvalid && styles.invalidBar,
              ]}
            />
            <Text
              variant={isCurrent ? 'captionStrong' : 'caption'}
              color={isInvalid ? 'error' : color}
              maxFontSizeMultiplier={MAXIMUM_LABEL_SCALE}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.tiny,
    marginVertical: -SPACING.small,
  },
  tab: { flexGrow: 1, minHeight: SIZES.touchTarget, justifyContent: 'center', gap: SPACING.tiny },
  bar: { height: SPACING.tiny, borderRadius: RADII.round, backgroundColor: colors.divider },
  reachedBar: { backgroundColor: colors.primary },
  invalidBar: { backgroundColor: colors.error },
}));
