import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow } from '../../components/AmountRow';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import type { Calculation } from '../../utils/fees/calculation';
import type { CostReport } from '../../utils/fees/invoice/costReport';
import { describeAppliedLaws } from '../../utils/sharing/lawLabels';
import { PARTY_ORDER } from '../../utils/sharing/reportLabels';
import { hasMixedLawVersions } from '../../utils/sharing/reportText';
import { StageSection } from './StageSection';

/** A longer report opens as an overview of its stages. */
const MAXIMUM_EXPANDED_STAGE_COUNT = 5;

type Props = {
  calculation: Calculation;
  report: CostReport;
  /** Defaults to "Gesamtkosten". */
  totalLabel?: string;
};

/** Every stage with its invoices, then the totals, the notes and the law applied. */
export function ReportLines({ calculation, report, totalLabel }: Props): ReactElement {
  const { t } = useTranslation();
  const parties = PARTY_ORDER.filter(party => report.partyCents[party] !== 0);
  const shouldNameLaw = hasMixedLawVersions(report);
  return (
    <>
      {report.stages.map(stage => (
        <StageSection
          key={stage.id}
          stage={stage}
          calculation={calculation}
          shouldNameLaw={shouldNameLaw}
          isInitiallyExpanded={report.stages.length <= MAXIMUM_EXPANDED_STAGE_COUNT}
        />
      ))}
      <Card testID="report-totals">
        {parties.length > 1 &&
          parties.map(party => (
            <AmountRow
              key={party}
              label={t(`report.party.${party}`)}
              amountCents={report.partyCents[party]}
            />
          ))}
        <AmountRow
          isTotal
          label={totalLabel ?? t('report.total')}
          amountCents={report.totalCents}
        />
        <AmountRow label={t('report.includedVat')} amountCents={report.vatCents} />
      </Card>
      {report.notes.map(note => (
        <Notice key={note} message={t(`report.note.${note}`)} />
      ))}
      <Text variant="caption" color="textMuted">
        {describeAppliedLaws(calculation, t)}
      </Text>
    </>
  );
}
