import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AmountRow } from '../../components/AmountRow';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { Disclosure } from '../../components/Disclosure';
import { FieldLabel } from '../../components/FieldLabel';
import { HelpButton } from '../../components/HelpButton';
import { LinkRow } from '../../components/LinkRow';
import { Text } from '../../components/Text';
import { SPACING } from '../../context/theme/tokens';
import type { StageDescription } from '../../utils/sharing/allocationDescription';
import { CostRuleSheet } from './CostRuleSheet';
import { StepRows } from './StepRows';

type Props = {
  stage: StageDescription;
  /** The stage belongs to the civil draft, so its rule can be changed. */
  isDraft: boolean;
  /** Shows the steps only on request. */
  isCollapsible: boolean;
};

/** The cost rule of one court stage and its equalisation (§ 106 ZPO). */
export function StageCard({ stage, isDraft, isCollapsible }: Props): ReactElement {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const ruleTitle = t('allocation.rule.title');
  const steps = stage.steps.map(step => <StepRows key={step.title} step={step} />);
  return (
    <>
      <Card testID={`allocation-${stage.id}`}>
        <CardHeader
          title={stage.title}
          action={<HelpButton helpId="costOrder" subject={t('allocation.step.title')} />}
        />
        <View style={styles.rule}>
          {isDraft ? (
            <LinkRow
              label={ruleTitle}
              value={stage.ruleLabel}
              helpId="costRule"
              onPress={() => setIsEditing(true)}
            />
          ) : (
            <FieldLabel label={ruleTitle} helpId="costRule" />
          )}
          <Text variant={isDraft ? 'caption' : 'body'} color={isDraft ? 'textMuted' : 'text'}>
            {stage.ruleExplanation}
          </Text>
        </View>
        {isCollapsible ? (
          <Disclosure label={t('allocation.step.showSteps')} setCount={0}>
            {steps}
          </Disclosure>
        ) : (
          steps
        )}
        <AmountRow {...stage.balance} />
      </Card>
      {isEditing && <CostRuleSheet stage={stage} onClose={() => setIsEditing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  rule: { paddingBottom: SPACING.medium },
});
