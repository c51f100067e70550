import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type CalculationOf, calculateReport } from '../../utils/fees/calculation';
import { ReportLines } from '../report/ReportLines';
import { ReportSummary } from '../report/ReportSummary';

export function CustomInvoiceResult({
  calculation,
}: {
  calculation: CalculationOf<'customInvoice'>;
  isDraft?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const report = calculateReport(calculation);
  return (
    <>
      <ReportSummary caption={t('report.total')} report={report} />
      <ReportLines calculation={calculation} report={report} />
    </>
  );
}
