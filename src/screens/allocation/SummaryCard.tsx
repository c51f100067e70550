import type { ReactElement } from 'react';
import { AmountRow } from '../../components/AmountRow';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { Notice } from '../../components/Notice';
import type { AllocationStep } from '../../utils/sharing/allocationSteps';

/** Amounts with their sum, and the remarks on them. */
export function SummaryCard({ summary }: { summary: AllocationStep }): ReactElement {
  return (
    <>
      <Card>
        <CardHeader title={summary.title} />
        {summary.rows.map((row, index) => (
          <AmountRow key={index} {...row} />
        ))}
      </Card>
      {summary.remarks.map(remark => (
        <Notice key={remark} message={remark} />
      ))}
    </>
  );
}
