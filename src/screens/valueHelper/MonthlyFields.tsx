import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../components/ChoiceField';
import { NumberField } from '../../components/NumberField';
import { RowGroup } from '../../components/RowGroup';
import type { MonthlyMatter } from '../../utils/forms/valueHelper/valueHelperForm';
import type { MatterFieldProps } from './matterFieldProps';

const AREAS = ['civil', 'employment', 'publicLaw'] as const;

type Props = MatterFieldProps & { matter: MonthlyMatter };

/** The fields of a matter whose value is a number of monthly amounts. */
export function MonthlyFields({ matter, form, errors, updateForm }: Props): ReactElement {
  const { t } = useTranslation();
  const isRecurring = matter === 'recurringPayments';
  return (
    <RowGroup>
      <NumberField
        isLarge
        label={t(`valueHelper.monthly.${matter}`)}
        hint={matter === 'eviction' ? t('valueHelper.rentHint') : undefined}
        text={form.monthly}
        onChangeText={monthly => updateForm({ monthly })}
        error={errors.monthlyCents}
      />
      {isRecurring && (
        <ChoiceField
          label={t('valueHelper.areaLabel')}
          options={AREAS.map(area => ({ value: area, label: t(`valueHelper.area.${area}`) }))}
          selectedValue={form.area}
          onSelect={area => updateForm({ area })}
        />
      )}
      {isRecurring && (
        <NumberField
          label={t('valueHelper.arrears')}
          placeholder={t('valueHelper.optional')}
          text={form.arrears}
          onChangeText={arrears => updateForm({ arrears })}
          error={errors.arrearsCents}
        />
      )}
      <NumberField
        kind="count"
        label={t('valueHelper.monthCount')}
        placeholder={t('valueHelper.optional')}
        hint={t('valueHelper.monthCountHint')}
        text={form.disputedMonthCount}
        onChangeText={disputedMonthCount => updateForm({ disputedMonthCount })}
        error={errors.disputedMonthCount}
      />
    </RowGroup>
  );
}
