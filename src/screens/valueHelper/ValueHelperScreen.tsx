import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/ChoiceField';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Screen } from '../../components/Screen';
import { TotalBar } from '../../components/TotalBar';
import { useCalculator } from '../../context/useCalculator';
import { calculateDisputeValue } from '../../utils/fees/disputeValue/calculateDisputeValue';
import { createAmountText } from '../../utils/forms/fieldText';
import { getFormProblem } from '../../utils/forms/formResult';
import {
  hasEnteredText,
  INITIAL_VALUE_HELPER_FORM,
  type Matter,
  parseValueHelperForm,
  type ValueHelperForm,
} from '../../utils/forms/valueHelper/valueHelperForm';
import type { ScreenProps } from '../navigation/routes';
import { CounterclaimFields } from './CounterclaimFields';
import type { MatterFieldProps } from './matterFieldProps';
import { MonthlyFields } from './MonthlyFields';
import { SeveralClaimsFields } from './SeveralClaimsFields';
import { ValueTerms } from './ValueTerms';

const MATTERS: Matter[] = [
  'eviction',
  'dismissal',
  'rentIncrease',
  'rentReduction',
  'severalClaims',
  'counterclaim',
  'recurringPayments',
];

function MatterFields(props: MatterFieldProps): ReactElement {
  const { matter } = props.form;
  switch (matter) {
    case 'severalClaims':
      return <SeveralClaimsFields {...props} />;
    case 'counterclaim':
      return <CounterclaimFields {...props} />;
    default:
      return <MonthlyFields matter={matter} {...props} />;
  }
}

export function ValueHelperScreen({ route, navigation }: ScreenProps<'ValueHelper'>): ReactElement {
  const { t } = useTranslation();
  const calculator = useCalculator(route.params.kind);
  const [form, setForm] = useState(INITIAL_VALUE_HELPER_FORM);
  const [pendingExit, setPendingExit] = useState<NavigationAction | null>(null);
  const isApplied = useRef(false);
  const { calculation: input, errors } = parseValueHelperForm(form);
  const value = input && calculateDisputeValue(input);
  const problem = getFormProblem(errors);

  usePreventRemove(hasEnteredText(form), ({ data }) => {
    if (isApplied.current) {
      navigation.dispatch(data.action);
    } else {
      setPendingExit(data.action);
    }
  });

  function updateForm(changes: Partial<ValueHelperForm>): void {
    setForm(previousForm => ({ ...previousForm, ...changes }));
  }

  function applyValue(): void {
    if (value) {
      calculator.updateForm({ disputeValue: createAmountText(value.valueCents) });
      isApplied.current = true;
      navigation.goBack();
    }
  }

  return (
    <Screen
      title={t('valueHelper.title')}
      hasTotalBar
      footer={
        <TotalBar
          caption={problem ? t(`common.problem.${problem}`) : t('common.disputeValue')}
          totalCents={value?.valueCents ?? null}
          action={{ label: t('valueHelper.apply'), onPress: applyValue, isDisabled: !value }}
        />
      }
    >
      <Card>
        <ChoiceField
          label={t('valueHelper.matterLabel')}
          helpId="valueHelper"
          options={MATTERS.map(matter => ({
            value: matter,
            label: t(`valueHelper.matter.${matter}`),
          }))}
          selectedValue={form.matter}
          onSelect={matter => updateForm({ matter })}
          hint={t(`valueHelper.rule.${form.matter}`)}
        />
        <MatterFields form={form} errors={errors} updateForm={updateForm} />
      </Card>
      {value && <ValueTerms value={value} />}
      {pendingExit && (
        <ConfirmSheet
          title={t('valueHelper.discardTitle')}
          message={t('valueHelper.discardMessage')}
          confirmLabel={t('common.discard')}
          onConfirm={() => navigation.dispatch(pendingExit)}
          onClose={() => setPendingExit(null)}
        />
      )}
    </Screen>
  );
}
