import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { LinkRow } from '../../components/LinkRow';
import { Screen } from '../../components/Screen';
import { MOTION_DURATION_MS, SPACING } from '../../context/theme/tokens';
import { useCalculator } from '../../context/useCalculator';
import { calculateCivilCosts } from '../../utils/fees/civil/calculateCivilCosts';
import {
  type CivilStep,
  findInstanceIndex,
  getStepOfPath,
  listInvalidSteps,
  listSteps,
} from '../../utils/forms/civil/civilSteps';
import { CalculatorMenu } from '../calculator/CalculatorMenu';
import { CalculatorTotalBar } from '../calculator/CalculatorTotalBar';
import { DraftNotices } from '../calculator/DraftNotices';
import { LawVersionButton } from '../calculator/LawVersionButton';
import { useProGate } from '../paywall/useProGate';
import { useOpenSettlementCheck } from '../settlementCheck/useOpenSettlementCheck';
import { InstancesStep } from './InstancesStep';
import { OutOfCourtStep } from './OutOfCourtStep';
import { PartiesStep } from './PartiesStep';
import { SettlementStep } from './SettlementStep';
import { StepTabs } from './StepTabs';
import { useAndroidBack } from './useAndroidBack';

const STEP_ANIMATION = FadeIn.duration(MOTION_DURATION_MS);

export function CivilScreen(): ReactElement {
  const { t } = useTranslation();
  const gate = useProGate();
  const calculator = useCalculator('civil');
  const { form, errors, options, calculation, lockedFeatures } = calculator;
  const report = calculation && calculateCivilCosts(calculation.input, calculation);
  const { openSettlementCheck, sheet } = useOpenSettlementCheck();

  const [selectedStep, setSelectedStep] = useState<CivilStep>('parties');
  const [expandedIndex, setExpandedIndex] = useState(Infinity);
  const steps = listSteps(form);
  const step = steps.includes(selectedStep) ? selectedStep : 'instances';
  const previousStep = steps[steps.indexOf(step) - 1];
  const nextStep = steps[steps.indexOf(step) + 1];

  // Memoized: a new handler would subscribe again and take precedence over an open sheet's.
  useAndroidBack(
    useMemo(() => (previousStep ? () => setSelectedStep(previousStep) : null), [previousStep]),
  );

  function selectStep(targetStep: CivilStep): void {
    Keyboard.dismiss();
    setSelectedStep(targetStep);
  }

  function showProblem(): void {
    const [path] = Object.keys(errors);
    if (path === undefined) {
      gate.openPaywall(lockedFeatures[0]);
      return;
    }
    selectStep(getStepOfPath(path));
    setExpandedIndex(findInstanceIndex(path) ?? expandedIndex);
  }

  return (
    <Screen
      title={t('civil.title')}
      scrollKey={step}
      actions={
        <>
          <LawVersionButton lawVersion={options.lawVersion} onSelect={calculator.setLawVersion} />
          <CalculatorMenu
            calculator={calculator}
            onReset={() => setSelectedStep('parties')}
            actions={[
              {
                icon: 'chart-line',
                label: t('pro.feature.settlementCheck'),
                isLocked: gate.isLocked,
                onPress: () => openSettlementCheck(calculation),
              },
            ]}
          />
        </>
      }
      pinned={
        <StepTabs
          steps={steps}
          currentStep={step}
          invalidSteps={listInvalidSteps(errors)}
          onSelect={selectStep}
        />
      }
      hasTotalBar
      footer={
        <CalculatorTotalBar
          calculator={calculator}
          caption={t('report.total')}
          totalCents={report?.totalCents ?? null}
          onShowProblem={showProblem}
        />
      }
    >
      <DraftNotices calculator={calculator} />
      <Animated.View entering={STEP_ANIMATION} style={styles.step}>
        {step === 'parties' && <PartiesStep calculator={calculator} />}
        {step === 'outOfCourt' && <OutOfCourtStep calculator={calculator} report={report} />}
        {step === 'instances' && (
          <InstancesStep
            calculator={calculator}
            report={report}
            expandedIndex={expandedIndex}
            onExpand={setExpandedIndex}
          />
        )}
        {step === 'settlement' && <SettlementStep calculator={calculator} report={report} />}
        {nextStep && (
          <Button
            label={t('civil.nextStep', { step: t(`civil.step.${nextStep}`) })}
            onPress={() => selectStep(nextStep)}
          />
        )}
        {step === 'parties' && (
          <Card>
            <LinkRow
              icon="chart-line"
              label={t('pro.feature.settlementCheck')}
              description={t('civil.settlementCheckDescription')}
              isLocked={gate.isLocked}
              onPress={() => openSettlementCheck(calculation)}
            />
          </Card>
        )}
      </Animated.View>
      {sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  step: { flexGrow: 1, gap: SPACING.medium },
});
