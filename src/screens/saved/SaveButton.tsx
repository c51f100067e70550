import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { useAppStores } from '../../context/storeHooks';
import type { Calculator } from '../../context/useCalculator';
import type { CalculationKind } from '../../utils/fees/calculation';
import type { SavedCalculation } from '../../utils/storage/savedCalculations';
import { SaveSheet } from './SaveSheet';

export function SaveButton<Kind extends CalculationKind>({
  calculator,
}: {
  calculator: Calculator<Kind>;
}): ReactElement {
  const { t } = useTranslation();
  const { savedCalculations } = useAppStores();
  const { calculation, draft } = calculator;
  const [request, setRequest] = useState<{ original: SavedCalculation | null } | null>(null);
  // Outlives the sheet, so that dismissing it by accident loses no text.
  const [typed, setTyped] = useState<{ originId?: string; title: string | null }>({ title: null });
  const originId = draft.origin?.id;

  async function openSheet(): Promise<void> {
    const { findRecord } = savedCalculations.getState();
    setRequest({ original: originId === undefined ? null : await findRecord(originId) });
  }

  return (
    <>
      <IconButton
        icon="bookmark-plus-outline"
        label={t('saved.save')}
        isDisabled={!calculation}
        onPress={openSheet}
      />
      {request && calculation && (
        <SaveSheet
          calculation={calculation}
          origin={draft.origin}
          original={request.original}
          typedTitle={typed.originId === originId ? typed.title : null}
          onChangeTypedTitle={title => setTyped({ originId, title })}
          onClose={() => setRequest(null)}
        />
      )}
    </>
  );
}
