import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../components/ChoiceField';
import { FieldPair } from '../../components/FieldPair';
import { NumberField } from '../../components/NumberField';
import {
  convertToCostRuleForm,
  type CostRuleFields,
  createCostRuleFields,
  isDenominatorError,
} from '../../utils/forms/civil/costRuleFormFields';
import type { FieldError } from '../../utils/forms/formResult';
import { formatPercent } from '../../utils/money/formatting';

const PERCENT_OPTIONS = [0, 25, 50, 75, 100].map(percent => ({
  value: String(percent),
  label: formatPercent(percent),
}));
const FRACTION_OPTIONS = ['1/4', '1/3', '1/2', '2/3', '3/4'].map(fraction => ({
  value: fraction,
  label: fraction,
}));

type Props = {
  /** Names the side whose share the fields hold. */
  label: string;
  fields: CostRuleFields;
  error: FieldError | undefined;
  onChange: (fields: CostRuleFields) => void;
};

/** The plaintiff's share as a percentage or a fraction, with the common ones to choose from. */
export function QuotaFields({ label, fields, error, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const isPercent = fields.mode === 'percent';
  const options = isPercent ? PERCENT_OPTIONS : FRACTION_OPTIONS;
  return (
    <>
      <ChoiceField
        label={label}
        options={options}
        columnCount={options.length}
        selectedValue={convertToCostRuleForm(fields).plaintiffQuota}
        onSelect={plaintiffQuota =>
          onChange(createCostRuleFields({ kind: 'quota', plaintiffQuota }))
        }
      />
      {isPercent ? (
        <NumberField
          kind="decimal"
          unit="%"
          label={t('allocation.editor.percent')}
          text={fields.percent}
          onChangeText={percent => onChange({ ...fields, percent })}
          error={error}
        />
      ) : (
        <FieldPair>
          <NumberField
            kind="count"
            label={t('allocation.editor.numerator')}
            text={fields.numerator}
            onChangeText={numerator => onChange({ ...fields, numerator })}
            error={isDenominatorError(fields, error) ? undefined : error}
          />
          <NumberField
            kind="count"
            label={t('allocation.editor.denominator')}
            text={fields.denominator}
            onChangeText={denominator => onChange({ ...fields, denominator })}
            error={isDenominatorError(fields, error) ? error : undefined}
          />
        </FieldPair>
      )}
    </>
  );
}
