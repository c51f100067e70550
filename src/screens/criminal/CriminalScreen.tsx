import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function CriminalScreen(): ReactElement {
  return <Screen title="Criminal">{null}</Screen>;
}
