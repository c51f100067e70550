import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function ValueHelperScreen(): ReactElement {
  return <Screen title="ValueHelper">{null}</Screen>;
}
