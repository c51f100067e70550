import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Notice } from '../../components/Notice';
import { SectionTitle } from '../../components/SectionTitle';
import { SliderField } from '../../components/SliderField';
import type { Calculator } from '../../context/useCalculator';
import { MAXIMUM_MIDPOINT_PERCENT } from '../../utils/fees/criminal/criminalInput';
import type { RangeFee } from '../../utils/fees/criminal/rangeFees';
import {
  getMidpointPercent,
  listTypedKeys,
  removeAmounts,
} from '../../utils/forms/criminal/typedAmounts';
import { createFieldText } from '../../utils/forms/fieldText';
import { formatPercent } from '../../utils/money/formatting';

const PERCENT_STEP = 5;

type Props = { calculator: Calculator<'criminal'>; fees: RangeFee[] };

/** Sets all range fees to a percentage of their midpoint. Typed amounts follow only on request. */
export function FeeLevelCard({ calculator, fees }: Props): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { form, errors, updateForm } = calculator;
  const percent = getMidpointPercent(form.midpointPercent);
  const typedKeys = listTypedKeys(form.amounts, fees);
  return (
    <>
      <SectionTitle title={t('criminal.percent.title')} />
      <Card>
        <SliderField
          kind="decimal"
          label={t('criminal.percent.label')}
          description={t('criminal.percent.description')}
          helpId="feeRange"
          text={form.midpointPercent}
          onChangeText={midpointPercent => updateForm({ midpointPercent })}
          placeholder="100"
          slider={{
            value: percent,
            minimum: 0,
            maximum: MAXIMUM_MIDPOINT_PERCENT,
            step: PERCENT_STEP,
            onChange: value => updateForm({ midpointPercent: createFieldText('decimal', value) }),
          }}
          scaleLabels={[
            t('criminal.comparison.minimumCents'),
            t('criminal.comparison.midpointCents'),
            t('criminal.comparison.maximumCents'),
          ]}
          error={errors.midpointPercent}
        />
      </Card>
      {typedKeys.length > 0 && (
        <Notice
          message={t('criminal.percent.typed', { count: typedKeys.length })}
          actions={[{ label: t('criminal.percent.apply'), onPress: () => setIsConfirming(true) }]}
        />
      )}
      {isConfirming && (
        <ConfirmSheet
          title={t('criminal.percent.confirmTitle')}
          message={t('criminal.percent.confirmMessage', { percent: formatPercent(percent) })}
          confirmLabel={t('criminal.percent.confirm')}
          onConfirm={() => updateForm({ amounts: removeAmounts(form.amounts, typedKeys) })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
