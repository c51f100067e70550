import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberField } from '../../components/NumberField';
import type { Calculator } from '../../context/useCalculator';
import { isConfiscationBelowThreshold } from '../../utils/fees/criminal/defenceFeeLines';
import type { StageLevel } from '../../utils/fees/criminal/feeCodes';
import { findFieldValue } from '../../utils/forms/fieldText';

type Props = { calculator: Calculator<'criminal'>; level: StageLevel };

/** The one confiscation value of the case, with the reason if it earns no fee in this stage. */
export function ConfiscationValueField({ calculator, level }: Props): ReactElement {
  const { t } = useTranslation();
  const { form, errors, options, updateForm } = calculator;

  function getHint(): string {
    const valueCents = findFieldValue('amount', form.confiscationValue);
    if (valueCents === null) {
      return t('criminal.confiscationValueMissing');
    }
    if (isConfiscationBelowThreshold(valueCents, form[level].lawVersion ?? options.lawVersion)) {
      return t('report.note.confiscationBelowThreshold');
    }
    const { isActive, hasConfiscationFee } = form.preliminary;
    return level === 'first' && isActive && hasConfiscationFee
      ? t('criminal.confiscationBilledOnce')
      : t('criminal.confiscationValueHint');
  }

  return (
    <NumberField
      label={t('criminal.confiscationValue')}
      text={form.confiscationValue}
      onChangeText={confiscationValue => updateForm({ confiscationValue })}
      error={errors.confiscationValueCents}
      hint={getHint()}
    />
  );
}
