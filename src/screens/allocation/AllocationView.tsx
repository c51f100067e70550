import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionTitle } from '../../components/SectionTitle';
import type { CivilCalculation } from '../../utils/fees/civil/civilInput';
import { describeAllocation } from '../../utils/sharing/allocationDescription';
import { AnswerCard } from './AnswerCard';
import { SettlementCheckRow } from './SettlementCheckRow';
import { StageCard } from './StageCard';
import { SummaryCard } from './SummaryCard';

/** A longer case opens as an overview of its rules and balances. */
const MAXIMUM_EXPANDED_STAGE_COUNT = 2;

type Props = { calculation: CivilCalculation; isDraft: boolean };

/** Kostenverteilung: who pays what. */
export function AllocationView({ calculation, isDraft }: Props): ReactElement {
  const { t } = useTranslation();
  const allocation = describeAllocation(calculation, t);
  return (
    <>
      <AnswerCard allocation={allocation}>
        {isDraft && allocation.outcomes && <SettlementCheckRow calculation={calculation} />}
      </AnswerCard>
      {allocation.stages.length > 0 && <SectionTitle title={t('allocation.step.title')} />}
      {allocation.stages.map(stage => (
        <StageCard
          key={stage.id}
          stage={stage}
          isDraft={isDraft}
          isCollapsible={allocation.stages.length > MAXIMUM_EXPANDED_STAGE_COUNT}
        />
      ))}
      {allocation.summaries.map(summary => (
        <SummaryCard key={summary.title} summary={summary} />
      ))}
    </>
  );
}
