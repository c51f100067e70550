import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '../../components/LinkRow';
import type { CivilCalculation } from '../../utils/fees/civil/civilInput';
import { useProGate } from '../paywall/useProGate';
import { useOpenSettlementCheck } from '../settlementCheck/useOpenSettlementCheck';

export function SettlementCheckRow({
  calculation,
}: {
  calculation: CivilCalculation;
}): ReactElement {
  const { t } = useTranslation();
  const { isLocked } = useProGate();
  const { openSettlementCheck, sheet } = useOpenSettlementCheck();
  return (
    <>
      <LinkRow
        icon="scale-balance"
        label={t('allocation.settlementCheck')}
        description={t('allocation.settlementCheckDescription')}
        isLocked={isLocked}
        onPress={() => openSettlementCheck(calculation)}
      />
      {sheet}
    </>
  );
}
