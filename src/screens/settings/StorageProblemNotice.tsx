import type { ReactElement } from 'react';
import type { SingletonKey } from '../../utils/storage/singletonRecord';

export function StorageProblemNotice(_props: { recordKey: SingletonKey }): ReactElement | null {
  return null;
}
