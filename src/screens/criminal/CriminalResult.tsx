import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ResultCard } from '../../components/ResultCard';
import { ResultFigures } from '../../components/ResultFigures';
import { Text } from '../../components/Text';
import { type CalculationOf, calculateReport } from '../../utils/fees/calculation';
import { formatCents } from '../../utils/money/formatting';
import { describeComparison, describeCriminalCase } from '../../utils/sharing/criminalText';
import { ReportLines } from '../report/ReportLines';

export function CriminalResult({
  calculation,
}: {
  calculation: CalculationOf<'criminal'>;
}): ReactElement {
  const { t } = useTranslation();
  const report = calculateReport(calculation);
  const { figures, note } = describeComparison(calculation, t);
  return (
    <>
      <ResultCard caption={t('criminal.total')} headline={formatCents(report.totalCents)}>
        <Text variant="caption" color="onResultMuted">
          {describeCriminalCase(calculation.input, t)}
        </Text>
        <ResultFigures figures={figures} />
      </ResultCard>
      <Text variant="caption" color="textMuted">
        {note}
      </Text>
      <ReportLines
        calculation={calculation}
        report={report}
        totalLabel={t('criminal.grandTotal')}
      />
    </>
  );
}
