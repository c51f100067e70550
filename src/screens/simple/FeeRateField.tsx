import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChipGroup } from '../../components/ChipGroup';
import { StepperRow } from '../../components/StepperRow';
import { SPACING } from '../../context/theme/tokens';
import { MAXIMUM_FEE_RATE, MINIMUM_FEE_RATE } from '../../utils/fees/inputSchemas';
import { findFieldValue } from '../../utils/forms/fieldText';
import type { FieldError } from '../../utils/forms/formResult';
import type { SimpleForm } from '../../utils/forms/simpleForm';
import { formatFeeRate } from '../../utils/money/formatting';

const RATE_OPTIONS = [0.3, 0.5, 0.65, 1, 1.2, 1.3, 1.5, 2.5].map(rate => ({
  value: rate,
  label: formatFeeRate(rate),
}));

type Props = {
  text: string;
  error?: FieldError;
  updateForm: (changes: Partial<SimpleForm>) => void;
};

export function FeeRateField({ text, error, updateForm }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <StepperRow
        kind="rate"
        minimum={MINIMUM_FEE_RATE}
        maximum={MAXIMUM_FEE_RATE}
        label={t('simple.feeRate')}
        helpId="feeRate"
        text={text}
        onChangeText={feeRate => updateForm({ feeRate })}
        error={error}
      />
      <ChipGroup
        label={t('simple.commonRates')}
        columnCount={4}
        options={RATE_OPTIONS}
        selectedValue={findFieldValue('rate', text)}
        onSelect={rate => updateForm({ feeRate: formatFeeRate(rate) })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: SPACING.large },
});
