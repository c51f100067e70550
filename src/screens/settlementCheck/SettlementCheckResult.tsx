import type { ReactElement } from 'react';
import type { CalculationOf } from '../../utils/fees/calculation';

export function SettlementCheckResult(_props: {
  calculation: CalculationOf<'settlementCheck'>;
}): ReactElement {
  return <></>;
}
