import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function ScheduleEntryScreen(): ReactElement {
  return <Screen title="ScheduleEntry">{null}</Screen>;
}
