import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useIsHeightLimited } from '../../components/useIsHeightLimited';
import { useHasPro } from '../../context/storeHooks';
import { type Calculator, useCalculator } from '../../context/useCalculator';
import { compareSettlement } from '../../utils/fees/settlementCheck/compareSettlement';
import { describeError } from '../../utils/forms/errorText';
import { type FieldError, type FieldErrors, selectErrors } from '../../utils/forms/formResult';
import { CalculatorMenu } from '../calculator/CalculatorMenu';
import { DraftNotices } from '../calculator/DraftNotices';
import { LockedScreen } from '../paywall/LockedScreen';
import { SaveButton } from '../saved/SaveButton';
import { CaseSummary } from './CaseSummary';
import { CheckFields } from './CheckFields';
import { ComparisonDetails } from './ComparisonDetails';
import { MoreFields } from './MoreFields';
import { VerdictCard } from './VerdictCard';

/** A changed value or law version can conflict with a part of the case that has no field here. */
function findCaseError(errors: FieldErrors): FieldError | undefined {
  const caseErrors = selectErrors(errors, 'civil');
  return caseErrors.disputeValueCents ? undefined : Object.values(caseErrors)[0];
}

function getHint({ problem, errors }: Calculator<'settlementCheck'>, t: TFunction): string {
  if (problem === null) {
    return t('settlementCheck.enterOffer');
  }
  return errors['civil.disputeValueCents']?.code === 'required'
    ? t('settlementCheck.enterValue')
    : t(`common.problem.${problem}`);
}

export function SettlementCheckScreen(): ReactElement {
  const { t } = useTranslation();
  const hasPro = useHasPro();
  const isHeightLimited = useIsHeightLimited();
  const calculator = useCalculator('settlementCheck');
  const title = t('pro.feature.settlementCheck');
  if (!hasPro) {
    return <LockedScreen title={title} feature="settlementCheck" />;
  }
  const { form, errors, options, calculation } = calculator;
  const comparison = calculation && compareSettlement(calculation.input, calculation);
  const caseError = findCaseError(errors);
  return (
    <Screen
      title={title}
      actions={
        <>
          <SaveButton calculator={calculator} />
          <CalculatorMenu calculator={calculator} />
        </>
      }
      pinned={
        <VerdictCard
          comparison={comparison}
          clientRole={form.civil.clientRole}
          hint={getHint(calculator, t)}
          isCompact={isHeightLimited}
        />
      }
    >
      <DraftNotices calculator={calculator} />
      <CheckFields calculator={calculator} />
      <MoreFields calculator={calculator} />
      {caseError && (
        <Notice
          tone="error"
          title={t('settlementCheck.case.problem')}
          message={[describeError(caseError, t), t('settlementCheck.case.problemRemedy')].join(' ')}
        />
      )}
      {calculation && comparison && (
        <ComparisonDetails
          comparison={comparison}
          winProbabilityPercent={calculation.input.winProbabilityPercent}
        />
      )}
      <CaseSummary form={form.civil} options={options} />
      <Text variant="caption" color="textMuted">
        {t('settlementCheck.exclusions')}
      </Text>
    </Screen>
  );
}
