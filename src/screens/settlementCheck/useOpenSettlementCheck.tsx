import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { CivilCalculation } from '../../utils/fees/civil/civilInput';

type SettlementCheckOpener = {
  openSettlementCheck(civil: CivilCalculation | null): void;
  sheet: ReactElement | null;
};

export function useOpenSettlementCheck(): SettlementCheckOpener {
  const navigation = useNavigation();
  return { openSettlementCheck: () => navigation.navigate('SettlementCheck'), sheet: null };
}
