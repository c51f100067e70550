import type { ReactElement } from 'react';
import type { Calculation } from '../../utils/fees/calculation';
import { CivilResult } from '../allocation/CivilResult';
import { CriminalResult } from '../criminal/CriminalResult';
import { CustomInvoiceResult } from '../customInvoice/CustomInvoiceResult';
import { SettlementCheckResult } from '../settlementCheck/SettlementCheckResult';
import { SimpleResult } from '../simple/SimpleResult';

type Props = {
  calculation: Calculation;
  /** The calculation is its calculator's draft, so the result may offer to change it. */
  isDraft: boolean;
};

/** The full result of any calculation, as the content of a Screen. */
export function CalculationResult({ calculation, isDraft }: Props): ReactElement {
  switch (calculation.kind) {
    case 'simple':
      return <SimpleResult calculation={calculation} />;
    case 'civil':
      return <CivilResult calculation={calculation} isDraft={isDraft} />;
    case 'criminal':
      return <CriminalResult calculation={calculation} />;
    case 'settlementCheck':
      return <SettlementCheckResult calculation={calculation} />;
    case 'customInvoice':
      return <CustomInvoiceResult calculation={calculation} />;
  }
}
