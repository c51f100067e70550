import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useHasPro, useShowMessage } from '../../context/storeHooks';
import { useCalculator } from '../../context/useCalculator';
import { calculateCriminalCosts } from '../../utils/fees/criminal/calculateCriminalCosts';
import {
  listAdjustableFees,
  listFineLevels,
  listPossibleLevels,
  shouldAskForCourt,
} from '../../utils/forms/criminal/applicability';
import { listInvalidLevels } from '../../utils/forms/criminal/stageErrors';
import { selectErrors } from '../../utils/forms/formResult';
import { getDefenceStageName } from '../../utils/sharing/criminalText';
import { CalculatorMenu } from '../calculator/CalculatorMenu';
import { CalculatorTotalBar } from '../calculator/CalculatorTotalBar';
import { DraftNotices } from '../calculator/DraftNotices';
import { findStageTotalCents } from '../calculator/findStageTotalCents';
import { LawVersionButton } from '../calculator/LawVersionButton';
import { LockedScreen } from '../paywall/LockedScreen';
import { CaseChoices } from './CaseChoices';
import { FeeLevelCard } from './FeeLevelCard';
import { FineField } from './FineField';
import { OncePerCaseCard } from './OncePerCaseCard';
import { StageCard } from './StageCard';

export function CriminalScreen(): ReactElement {
  const { t } = useTranslation();
  const hasPro = useHasPro();
  const showMessage = useShowMessage();
  const calculator = useCalculator('criminal');
  if (!hasPro) {
    return <LockedScreen title={t('criminal.title')} feature="criminal" />;
  }

  const { form, errors, options, calculation, updateForm } = calculator;
  const report = calculation && calculateCriminalCosts(calculation.input, calculation);
  const fees = listAdjustableFees(form, options.lawVersion);

  /** The field at fault can be far outside the viewport, so a message names its section. */
  function showProblem(): void {
    const sections = [
      errors.fineCents && t('criminal.fine'),
      errors.stages && t('criminal.stages'),
      ...listInvalidLevels(form, errors, fees).map(level =>
        getDefenceStageName(form.procedureType, level, t),
      ),
      errors.midpointPercent && t('criminal.percent.title'),
      Object.keys(selectErrors(errors, 'fileInspection')).length > 0 &&
        t('criminal.fileInspection'),
    ];
    showMessage(t('criminal.checkSections', { sections: sections.filter(Boolean).join(', ') }));
  }

  return (
    <Screen
      title={t('criminal.title')}
      actions={
        <>
          <LawVersionButton lawVersion={options.lawVersion} onSelect={calculator.setLawVersion} />
          <CalculatorMenu calculator={calculator} />
        </>
      }
      hasTotalBar
      footer={
        <CalculatorTotalBar
          calculator={calculator}
          caption={t('criminal.total')}
          totalCents={report?.totalCents ?? null}
          onShowProblem={showProblem}
        />
      }
    >
      <DraftNotices calculator={calculator} />
      <Card>
        <View>
          <CaseChoices
            procedureType={form.procedureType}
            isAppointed={form.isAppointed}
            court={shouldAskForCourt(form) ? form.court : null}
            updateForm={updateForm}
          />
          {listFineLevels(form).length > 0 && <FineField calculator={calculator} />}
        </View>
      </Card>
      {errors.stages && <Notice tone="error" message={t('errors.defenceStageRequired')} />}
      {listPossibleLevels(form.procedureType).map(level => (
        <StageCard
          key={level}
          calculator={calculator}
          level={level}
          fees={fees.filter(fee => fee.stage === level)}
          totalCents={findStageTotalCents(report, level)}
        />
      ))}
      {!form.isAppointed && <FeeLevelCard calculator={calculator} fees={fees} />}
      <OncePerCaseCard calculator={calculator} />
    </Screen>
  );
}
