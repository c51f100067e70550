import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function ImprintScreen(): ReactElement {
  return <Screen title="Imprint">{null}</Screen>;
}
