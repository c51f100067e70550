import type { ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import type { Calculator } from '../../context/useCalculator';
import type { CalculationKind } from '../../utils/fees/calculation';

export function SaveButton<Kind extends CalculationKind>({
  calculator,
}: {
  calculator: Calculator<Kind>;
}): ReactElement {
  return (
    <IconButton
      icon="bookmark-plus-outline"
      label="Speichern"
      isDisabled={!calculator.calculation}
      onPress={() => {}}
    />
  );
}
