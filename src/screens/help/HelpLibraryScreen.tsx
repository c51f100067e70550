import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function HelpLibraryScreen(): ReactElement {
  return <Screen title="HelpLibrary">{null}</Screen>;
}
