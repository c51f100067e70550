import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChipGroup } from '../../components/ChipGroup';
import { NumberField } from '../../components/NumberField';
import { StepperRow } from '../../components/StepperRow';
import { TextField } from '../../components/TextField';
import { SPACING } from '../../context/theme/tokens';
import {
  type FeePricing,
  FREE_RATE_BOUNDS,
  NO_CODE,
} from '../../utils/fees/customInvoice/feePricing';
import { MAXIMUM_REPETITION_COUNT } from '../../utils/fees/inputSchemas';
import type { ItemForm } from '../../utils/forms/customInvoice/customInvoiceForm';
import { createAmountText, createFieldText, findFieldValue } from '../../utils/forms/fieldText';
import type { FieldErrors } from '../../utils/forms/formResult';
import { formatCents, formatFeeRate } from '../../utils/money/formatting';
import { PricingChoice } from './PricingChoice';

type PricingOf<Kind extends FeePricing['kind']> = Extract<FeePricing, { kind: Kind }>;

type FieldProps = {
  item: ItemForm;
  errors: FieldErrors;
  onChange: (changes: Partial<ItemForm>) => void;
};

function describeScheduledRate(pricing: PricingOf<'rate'>, t: TFunction): string {
  const { defaultRate, minimumRate, maximumRate } = pricing;
  const isRange =
    minimumRate !== FREE_RATE_BOUNDS.minimumRate || maximumRate !== FREE_RATE_BOUNDS.maximumRate;
  return isRange
    ? t('customInvoice.item.rateRange', {
        minimum: formatFeeRate(minimumRate),
        maximum: formatFeeRate(maximumRate),
      })
    : t('customInvoice.item.scheduledRate', { rate: formatFeeRate(defaultRate) });
}

/** Without `pricing`, the schedule gives no rate. */
function ValueFields({
  item,
  errors,
  onChange,
  pricing,
}: FieldProps & { pricing?: PricingOf<'rate'> }): ReactElement {
  const { t } = useTranslation();
  const { minimumRate, maximumRate } = pricing ?? FREE_RATE_BOUNDS;
  return (
    <>
      <NumberField
        isLarge
        label={t('common.subjectValue')}
        placeholder={t('common.valuePlaceholder')}
        text={item.value}
        onChangeText={value => onChange({ value })}
        error={errors.valueCents}
      />
      <StepperRow
        kind="rate"
        minimum={minimumRate}
        maximum={maximumRate}
        label={t('customInvoice.item.rate')}
        description={pricing && describeScheduledRate(pricing, t)}
        text={item.rate ?? (pricing ? createFieldText('rate', pricing.defaultRate) : '')}
        onChangeText={rate => onChange({ rate })}
        error={errors.rate}
      />
    </>
  );
}

function RangeFields({
  item,
  errors,
  onChange,
  pricing,
}: FieldProps & { pricing: PricingOf<'range'> }): ReactElement {
  const { t } = useTranslation();
  const { minimumCents, midpointCents, maximumCents, defaultCents } = pricing;
  const text = item.amount ?? createAmountText(defaultCents);
  const defaultName = defaultCents === midpointCents ? 'midpoint' : 'threshold';
  return (
    <View style={styles.range}>
      <NumberField
        isLarge
        label={t('customInvoice.amount')}
        text={text}
        onChangeText={amount => onChange({ amount })}
        error={errors.amountCents}
        hint={t('report.detail.range', {
          minimum: formatCents(minimumCents),
          maximum: formatCents(maximumCents),
        })}
      />
      <ChipGroup
        label={t('customInvoice.item.rangeAmounts')}
        columnCount={3}
        options={[
          { value: minimumCents, label: t('customInvoice.item.minimum') },
          { value: defaultCents, label: t(`customInvoice.item.${defaultName}`) },
          { value: maximumCents, label: t('customInvoice.item.maximum') },
        ]}
        selectedValue={findFieldValue('amount', text)}
        onSelect={cents =>
          onChange({ amount: cents === defaultCents ? null : createAmountText(cents) })
        }
      />
    </View>
  );
}

function QuantityRow({ item, errors, onChange }: FieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StepperRow
      kind="count"
      minimum={1}
      maximum={MAXIMUM_REPETITION_COUNT}
      label={t('customInvoice.item.quantity')}
      text={item.quantity}
      onChangeText={quantity => onChange({ quantity })}
      error={errors.quantity}
    />
  );
}

function AmountFields({ item, errors, onChange }: FieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <NumberField
        isLarge
        label={t('customInvoice.netAmount')}
        text={item.amount ?? ''}
        onChangeText={amount => onChange({ amount })}
        error={errors.amountCents}
        hint={item.code === NO_CODE ? t('customInvoice.item.consultationHint') : undefined}
      />
      <TextField
        label={t('customInvoice.description')}
        text={item.description}
        onChangeText={description => onChange({ description })}
        error={errors.description}
      />
    </>
  );
}

/** The fields that `pricing` takes. */
export function ItemFields({
  pricing,
  ...props
}: FieldProps & { pricing: FeePricing }): ReactElement | null {
  switch (pricing.kind) {
    case 'rate':
      return <ValueFields {...props} pricing={pricing} />;
    case 'range':
      return (
        <>
          <RangeFields {...props} pricing={pricing} />
          <QuantityRow {...props} />
        </>
      );
    case 'fixed':
      return <QuantityRow {...props} />;
    case 'derived':
      return (
        <>
          <PricingChoice
            isByRate={props.item.isValueBased}
            onChange={isValueBased => props.onChange({ isValueBased })}
          />
          {props.item.isValueBased ? <ValueFields {...props} /> : <AmountFields {...props} />}
        </>
      );
    case 'actual':
      return <AmountFields {...props} />;
    case 'unavailable':
      return null;
  }
}

const styles = StyleSheet.create({
  range: { paddingBottom: SPACING.medium },
});
