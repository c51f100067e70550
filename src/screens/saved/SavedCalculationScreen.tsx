import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function SavedCalculationScreen(): ReactElement {
  return <Screen title="SavedCalculation">{null}</Screen>;
}
