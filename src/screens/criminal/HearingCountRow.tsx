import type { ComponentProps, ReactElement } from 'react';
import { StepperRow } from '../../components/StepperRow';
import { MAXIMUM_REPETITION_COUNT } from '../../utils/fees/inputSchemas';

type Props = Omit<ComponentProps<typeof StepperRow>, 'kind' | 'minimum' | 'maximum'>;

export function HearingCountRow(props: Props): ReactElement {
  return <StepperRow kind="count" minimum={0} maximum={MAXIMUM_REPETITION_COUNT} {...props} />;
}
