import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { IconButton } from '../../components/IconButton';
import { SIZES, SPACING } from '../../context/theme/tokens';
import type { Calculator } from '../../context/useCalculator';
import type { StageLevel } from '../../utils/fees/criminal/feeCodes';
import type { RangeFee } from '../../utils/fees/criminal/rangeFees';
import { getStageQuestions } from '../../utils/forms/criminal/applicability';
import type { StageForm } from '../../utils/forms/criminal/criminalForm';
import { selectStageErrors, splitStageErrors } from '../../utils/forms/criminal/stageErrors';
import { getDefenceStageName } from '../../utils/sharing/criminalText';
import { StageFees } from './StageFees';
import { StageOptions } from './StageOptions';
import { StageRows } from './StageRows';

type Props = {
  calculator: Calculator<'criminal'>;
  level: StageLevel;
  /** The stage's adjustable fees. */
  fees: RangeFee[];
  totalCents: number | null;
};

/** One stage, or the button that adds it. A removed stage keeps its answers. */
export function StageCard({ calculator, level, fees, totalCents }: Props): ReactElement {
  const { t } = useTranslation();
  const { form, errors, updateForm } = calculator;
  const stage = form[level];
  const name = getDefenceStageName(form.procedureType, level, t);
  const updateStage = (changes: Partial<StageForm>): void =>
    updateForm({ [level]: { ...stage, ...changes } });

  if (!stage.isActive) {
    return (
      <Button
        variant="outlined"
        icon="plus"
        label={t('criminal.addStage', { stage: name })}
        onPress={() => updateStage({ isActive: true })}
      />
    );
  }

  const questions = getStageQuestions(form, level, stage);
  const { countError, optionErrors } = splitStageErrors(
    selectStageErrors(form, errors, level),
    questions.trialDays,
  );
  return (
    <Card testID={`stage-${level}`}>
      <CardHeader
        title={name}
        amountCents={totalCents}
        action={
          <IconButton
            icon="trash-can-outline"
            color="textMuted"
            iconSize={SIZES.smallIcon}
            label={t('criminal.removeStage', { stage: name })}
            onPress={() => updateStage({ isActive: false })}
            style={styles.removeButton}
          />
        }
      />
      <StageRows
        stage={stage}
        hasTrial={questions.trialDays}
        isDetentionPossible={questions.detention}
        countError={countError}
        updateStage={updateStage}
      />
      {fees.length > 0 && (
        <StageFees calculator={calculator} fees={fees} stageTotalCents={totalCents} />
      )}
      <StageOptions
        calculator={calculator}
        level={level}
        questions={questions}
        errors={optionErrors}
        updateStage={updateStage}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  removeButton: { marginRight: -SPACING.medium, marginLeft: -SPACING.tiny },
});
