import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/SegmentedControl';
import { calculateCivilCosts } from '../../utils/fees/civil/calculateCivilCosts';
import type { CivilCalculation } from '../../utils/fees/civil/civilInput';
import { formatCompactCents } from '../../utils/money/formatting';
import { ReportLines } from '../report/ReportLines';
import { ReportSummary } from '../report/ReportSummary';
import { AllocationView } from './AllocationView';

const VIEWS = ['lines', 'allocation'] as const;

type Props = {
  calculation: CivilCalculation;
  /** The calculation is the civil draft, so its cost rules can be changed. */
  isDraft?: boolean;
};

/** The total of a civil case, then either its invoices or who pays them. */
export function CivilResult({ calculation, isDraft = false }: Props): ReactElement {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('lines');
  const report = calculateCivilCosts(calculation.input, calculation);
  const value = formatCompactCents(calculation.input.disputeValueCents);
  return (
    <>
      <ReportSummary caption={t('report.totalWithValue', { value })} report={report} />
      <SegmentedControl
        options={VIEWS.map(option => ({ value: option, label: t(`allocation.view.${option}`) }))}
        selectedValue={view}
        onSelect={setView}
      />
      {view === 'lines' ? (
        <ReportLines calculation={calculation} report={report} />
      ) : (
        <AllocationView calculation={calculation} isDraft={isDraft} />
      )}
    </>
  );
}
