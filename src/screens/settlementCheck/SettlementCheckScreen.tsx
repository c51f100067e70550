import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function SettlementCheckScreen(): ReactElement {
  return <Screen title="SettlementCheck">{null}</Screen>;
}
