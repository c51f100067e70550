import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function CivilScreen(): ReactElement {
  return <Screen title="Civil">{null}</Screen>;
}
