import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChoiceField } from '../../components/ChoiceField';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { SPACING } from '../../context/theme/tokens';
import { getEndingOptions, isOpponentDefaulting } from '../../utils/forms/civil/applicability';
import { SIDES } from '../../utils/forms/civil/civilForm';
import { DEFAULT_COST_RULE_FORM } from '../../utils/forms/civil/costRuleForm';
import type { InstanceProps } from './instanceProps';
import { OpponentLawyerRow } from './OpponentLawyerRow';

/** How an instance ends, and the questions that this ending raises. */
export function EndingRows({
  calculator,
  instance,
  questions,
  onChange,
}: InstanceProps): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ChoiceField
        label={t('civil.instance.ending')}
        helpId="instanceEnding"
        options={getEndingOptions(calculator.form, instance).map(ending => ({
          value: ending,
          label: t(`report.ending.${ending}`),
        }))}
        selectedValue={instance.ending}
        onSelect={ending => onChange({ ending })}
      />
      {instance.costRule.kind !== 'default' && (
        <View style={styles.notice}>
          <Notice
            message={t('civil.instance.ownCostRule')}
            actions={[
              {
                label: t('civil.instance.resetCostRule'),
                onPress: () => onChange({ costRule: DEFAULT_COST_RULE_FORM }),
              },
            ]}
          />
        </View>
      )}
      {questions.appellant && (
        <ChoiceField
          label={t('civil.instance.appellant')}
          helpId="appeal"
          options={SIDES.map(side => ({
            value: side,
            label: t(`civil.instance.appellantSide.${side}`),
          }))}
          selectedValue={instance.appellant}
          onSelect={appellant => onChange({ appellant })}
        />
      )}
      {questions.defaultingParty && (
        <ChoiceField
          label={t('civil.instance.defaultingParty')}
          helpId="defaultJudgment"
          options={SIDES.map(side => ({ value: side, label: t(`civil.side.${side}`) }))}
          selectedValue={instance.defaultingParty}
          onSelect={defaultingParty => onChange({ defaultingParty })}
        />
      )}
      {isOpponentDefaulting(calculator.form) && <OpponentLawyerRow calculator={calculator} />}
      {questions.terminationBeforeGrounds && (
        <SwitchRow
          label={t('civil.instance.beforeGrounds')}
          helpId="earlyTermination"
          isOn={instance.isTerminatedBeforeGrounds}
          onChange={isTerminatedBeforeGrounds => onChange({ isTerminatedBeforeGrounds })}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  notice: { paddingVertical: SPACING.medium },
});
