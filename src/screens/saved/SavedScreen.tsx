import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function SavedScreen(): ReactElement {
  return <Screen title="Saved">{null}</Screen>;
}
