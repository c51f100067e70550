import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function ValueTablesScreen(): ReactElement {
  return <Screen title="ValueTables">{null}</Screen>;
}
