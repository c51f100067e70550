import type { ComponentProps, ReactElement } from 'react';
import { SwitchRow } from '../../components/SwitchRow';
import type { ProFeature } from '../../utils/billing/proFeatures';
import { useProGate } from '../paywall/useProGate';

type Props = ComponentProps<typeof SwitchRow> & { feature: ProFeature };

/** Switching on needs PRO; switching off never does. */
export function ProSwitchRow({ feature, onChange, ...rowProps }: Props): ReactElement {
  const gate = useProGate();
  return (
    <SwitchRow
      {...rowProps}
      isLocked={gate.isLocked}
      onChange={isOn => gate.requirePro(isOn ? feature : undefined, () => onChange(isOn))}
    />
  );
}
