import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text';
import type { CalculationOf } from '../../utils/fees/calculation';
import { compareSettlement } from '../../utils/fees/settlementCheck/compareSettlement';
import { describeAppliedLaws } from '../../utils/sharing/lawLabels';
import { listCaseEntries, listCheckEntries } from '../../utils/sharing/settlementCheckEntries';
import { ComparisonDetails } from './ComparisonDetails';
import { EntryCard } from './EntryCard';
import { VerdictCard } from './VerdictCard';

export function SettlementCheckResult({
  calculation,
}: {
  calculation: CalculationOf<'settlementCheck'>;
}): ReactElement {
  const { t } = useTranslation();
  const { input } = calculation;
  const comparison = compareSettlement(input, calculation);
  return (
    <>
      <VerdictCard
        comparison={comparison}
        clientRole={input.civil.clientRole}
        hint={t('settlementCheck.withoutOffer')}
      />
      <EntryCard title={t('settlementCheck.entries')} entries={listCheckEntries(input, t)} />
      <ComparisonDetails
        comparison={comparison}
        winProbabilityPercent={input.winProbabilityPercent}
      />
      <EntryCard
        title={t('settlementCheck.case.title')}
        entries={listCaseEntries(input.civil, t)}
        isStacked
      />
      <Text variant="caption" color="textMuted">
        {t('settlementCheck.exclusions')}
      </Text>
      <Text variant="caption" color="textMuted">
        {describeAppliedLaws(calculation, t)}
      </Text>
    </>
  );
}
