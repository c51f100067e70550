import type { ReactElement } from 'react';
import type { CalculationOf } from '../../utils/fees/calculation';
import { calculateSimpleFee } from '../../utils/fees/simple/calculateSimpleFee';
import { ReportLines } from '../report/ReportLines';
import { SimpleResultCard } from './SimpleResultCard';

export function SimpleResult({
  calculation,
}: {
  calculation: CalculationOf<'simple'>;
}): ReactElement {
  const { input } = calculation;
  const fee = calculateSimpleFee(input, calculation);
  return (
    <>
      <SimpleResultCard
        fee={fee}
        feeRate={input.feeRate}
        hasLegalAid={input.hasLegalAid}
        hasFigures
      />
      <ReportLines calculation={calculation} report={fee.report} />
    </>
  );
}
