import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function FeePickerScreen(): ReactElement {
  return <Screen title="FeePicker">{null}</Screen>;
}
