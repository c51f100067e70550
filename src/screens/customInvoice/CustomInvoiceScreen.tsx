import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function CustomInvoiceScreen(): ReactElement {
  return <Screen title="CustomInvoice">{null}</Screen>;
}
