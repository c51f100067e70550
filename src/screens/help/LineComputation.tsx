import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { LinkRow } from '../../components/LinkRow';
import { ResultCard } from '../../components/ResultCard';
import { Text } from '../../components/Text';
import { useDefaultLawVersion } from '../../context/useDefaultLawVersion';
import type { CostLine } from '../../utils/fees/invoice/costLine';
import { findLineEntry } from '../../utils/help/lineEntry';
import { formatCents } from '../../utils/money/formatting';
import { describeLine, joinParts } from '../../utils/sharing/lineDescription';
import { explainLine } from '../../utils/sharing/lineExplanation';
import { useProGate } from '../paywall/useProGate';
import { FigureTable } from './FigureTable';

/** A line of the user's own calculation, with the steps that lead to its amount. */
export function LineComputation({ line }: { line: CostLine }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const gate = useProGate();
  const entry = findLineEntry(line, useDefaultLawVersion());
  const { reference, label, detail } = describeLine(line, t);
  const amountText = formatCents(line.amountCents);
  return (
    <>
      <ResultCard caption={joinParts([reference, label])} headline={amountText}>
        {detail !== null && (
          <Text variant="caption" color="onResultMuted">
            {detail}
          </Text>
        )}
      </ResultCard>
      <Card layout="content">
        <Text role="heading" variant="subheading">
          {t('help.computation')}
        </Text>
        <FigureTable
          rows={[...explainLine(line, t), { label: t('help.amount'), value: amountText }]}
        />
      </Card>
      {entry && (
        <Card>
          <LinkRow
            icon="book-open-outline"
            label={t('help.scheduleEntry', { reference })}
            isLocked={gate.isLocked}
            onPress={() =>
              gate.requirePro('schedules', () => navigation.navigate('ScheduleEntry', entry))
            }
          />
        </Card>
      )}
    </>
  );
}
