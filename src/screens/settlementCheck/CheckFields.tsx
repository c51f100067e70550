import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/ChipGroup';
import { FieldPair } from '../../components/FieldPair';
import { HelpButton } from '../../components/HelpButton';
import { NumberField } from '../../components/NumberField';
import { RowGroup } from '../../components/RowGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { SPACING } from '../../context/theme/tokens';
import type { Calculator } from '../../context/useCalculator';
import { type CivilForm, CLIENT_ROLES } from '../../utils/forms/civil/civilForm';
import { findFieldValue, formatFieldText } from '../../utils/forms/fieldText';
import { type FieldError, selectErrors } from '../../utils/forms/formResult';
import { findQuotaPercent } from '../../utils/forms/settlementCheck/ownCostQuota';
import { formatPercent } from '../../utils/money/formatting';
import { PercentSlider } from './PercentSlider';

/** The longest text that a field of half the card's width shows in full. */
const MAXIMUM_VISIBLE_LENGTH = 10;

function isLongAmount(text: string): boolean {
  return formatFieldText('amount', text).length > MAXIMUM_VISIBLE_LENGTH;
}

type UpdateForm = Calculator<'settlementCheck'>['updateForm'];

function CaseFields(props: {
  civil: CivilForm;
  offer: string;
  valueError?: FieldError;
  offerError?: FieldError;
  updateForm: UpdateForm;
}): ReactElement {
  const { t } = useTranslation();
  const { civil, updateForm } = props;
  return (
    <View>
      <View style={styles.roleRow}>
        <View style={styles.roles}>
          <ChipGroup
            label={t('settlementCheck.role')}
            options={CLIENT_ROLES.map(role => ({
              value: role,
              label: t(`settlementCheck.roles.${role}`),
            }))}
            selectedValue={civil.clientRole}
            onSelect={clientRole => updateForm({ civil: { ...civil, clientRole } })}
          />
        </View>
        <HelpButton helpId="clientRole" subject={t('settlementCheck.role')} />
      </View>
      <FieldPair isStacked={[civil.disputeValue, props.offer].some(isLongAmount)}>
        <NumberField
          label={t('common.disputeValue')}
          helpId="disputeValue"
          text={civil.disputeValue}
          onChangeText={disputeValue => updateForm({ civil: { ...civil, disputeValue } })}
          placeholder={t('common.valuePlaceholder')}
          error={props.valueError}
        />
        <NumberField
          label={t('settlementCheck.offer')}
          helpId="settlementOffer"
          text={props.offer}
          onChangeText={offer => updateForm({ offer })}
          placeholder={t('settlementCheck.offerPlaceholder')}
          error={props.offerError}
        />
      </FieldPair>
    </View>
  );
}

function WinProbabilityField(props: {
  text: string;
  error?: FieldError;
  updateForm: UpdateForm;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <PercentSlider
      label={t('settlementCheck.winProbability')}
      helpId="winProbability"
      text={props.text}
      percent={findFieldValue('decimal', props.text)}
      error={props.error}
      onChangeText={winProbability => props.updateForm({ winProbability })}
    />
  );
}

function CostRuleFields(props: {
  quotaText: string;
  isEachBearingOwnCosts: boolean;
  error?: FieldError;
  updateForm: UpdateForm;
}): ReactElement {
  const { t } = useTranslation();
  const percent = findQuotaPercent(props.quotaText);
  const isFraction = percent !== null && findFieldValue('decimal', props.quotaText) === null;
  return (
    <RowGroup>
      {!props.isEachBearingOwnCosts && (
        <PercentSlider
          label={t('settlementCheck.ownCostQuota')}
          helpId="costRule"
          text={props.quotaText}
          percent={percent}
          description={
            isFraction
              ? t('settlementCheck.fraction', { percent: formatPercent(percent) })
              : undefined
          }
          error={props.error}
          onChangeText={ownCostQuota => props.updateForm({ ownCostQuota })}
        />
      )}
      <SwitchRow
        label={t('settlementCheck.eachBearsOwnCosts')}
        helpId="costRule"
        isOn={props.isEachBearingOwnCosts}
        onChange={isEachBearingOwnCosts => props.updateForm({ isEachBearingOwnCosts })}
      />
    </RowGroup>
  );
}

/** The common inputs of a settlement check. */
export function CheckFields({
  calculator,
}: {
  calculator: Calculator<'settlementCheck'>;
}): ReactElement {
  const { form, errors, updateForm } = calculator;
  const [quotaError] = Object.values(selectErrors(errors, 'settlementCostRule'));
  return (
    <Card>
      <CaseFields
        civil={form.civil}
        offer={form.offer}
        valueError={errors['civil.disputeValueCents']}
        offerError={errors.offerCents}
        updateForm={updateForm}
      />
      <WinProbabilityField
        text={form.winProbability}
        error={errors.winProbabilityPercent}
        updateForm={updateForm}
      />
      <CostRuleFields
        quotaText={form.ownCostQuota}
        isEachBearingOwnCosts={form.isEachBearingOwnCosts}
        error={quotaError}
        updateForm={updateForm}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  roleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    paddingTop: SPACING.medium,
  },
  roles: { flex: 1 },
});
