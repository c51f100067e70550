import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow } from '../../components/AmountRow';
import { Button } from '../../components/Button';
import { ChoiceField } from '../../components/ChoiceField';
import { Divider } from '../../components/Divider';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useCalculator } from '../../context/useCalculator';
import { getPlaintiffSide } from '../../utils/fees/civil/procedureFacts';
import { civilFormDefinition } from '../../utils/forms/civil/civilFormDefinition';
import {
  changeStageCostRule,
  convertToCostRuleForm,
  COST_RULE_MODES,
  createCostRuleFields,
  getStageCostRule,
} from '../../utils/forms/civil/costRuleFormFields';
import {
  describeRuleEffect,
  type StageDescription,
} from '../../utils/sharing/allocationDescription';
import { getPartyName } from '../../utils/sharing/allocationLabels';
import { QuotaFields } from './QuotaFields';

type Props = { stage: StageDescription; onClose: () => void };

/**
 * Edits the cost rule of one stage of the civil draft. Closing it in any way applies a valid rule.
 * Nothing is written earlier, as the 15 on the way to an invalid 150 % would stay in the draft.
 */
export function CostRuleSheet({ stage, onClose }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { form, options, calculation, updateForm } = useCalculator('civil');
  const [initialFields] = useState(() =>
    createCostRuleFields(getStageCostRule(form, stage.instanceIndex)),
  );
  const [fields, setFields] = useState(initialFields);
  if (!calculation) {
    return null;
  }

  const editedForm = changeStageCostRule(form, stage.instanceIndex, convertToCostRuleForm(fields));
  const edited = civilFormDefinition.parseForm(editedForm, options);
  const effect = edited.calculation && describeRuleEffect(edited.calculation, stage.id, t);
  // The draft is valid, so any error comes from these fields.
  const [error] = Object.values(edited.errors);
  const plaintiffName = getPartyName(calculation.input, getPlaintiffSide(calculation.input), t);

  function applyAndClose(): void {
    if (effect && fields !== initialFields) {
      updateForm(editedForm);
    }
    onClose();
  }

  return (
    <Sheet
      title={t('allocation.rule.title')}
      onClose={applyAndClose}
      footer={
        <>
          <Divider />
          <AmountRow
            isTotal
            label={effect?.burden.label ?? t('allocation.burden.title')}
            amountCents={effect?.burden.amountCents ?? null}
          />
          <Button label={t('common.done')} isDisabled={!effect} onPress={applyAndClose} />
        </>
      }
    >
      <ChoiceField
        label={stage.title}
        columnCount={3}
        options={COST_RULE_MODES.map(mode => ({
          value: mode,
          label: t(`allocation.editor.mode.${mode}`),
        }))}
        selectedValue={fields.mode}
        onSelect={mode => setFields({ ...fields, mode })}
      />
      {(fields.mode === 'percent' || fields.mode === 'fraction') && (
        <QuotaFields
          label={t('allocation.editor.share', { party: plaintiffName })}
          fields={fields}
          error={error}
          onChange={setFields}
        />
      )}
      <Notice message={effect?.ruleExplanation ?? t('allocation.editor.shareMissing')} />
    </Sheet>
  );
}
