import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow } from '../../components/AmountRow';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { HelpButton } from '../../components/HelpButton';
import type { SettlementComparison } from '../../utils/fees/settlementCheck/settlementComparison';
import { listAmountSections } from '../../utils/sharing/settlementCheckAmounts';

/** A slider changes only some of the rows, and React Compiler caches a `map` only as a whole. */
const MemoizedAmountRow = memo(AmountRow);

/** The client's costs in each scenario and, with an offer, the net results. */
export function AmountCards({ comparison }: { comparison: SettlementComparison }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {listAmountSections(comparison, t).map(({ title, amounts }) => (
        <Card key={title}>
          <CardHeader
            title={title}
            action={<HelpButton helpId="settlementCheck" subject={title} />}
          />
          {amounts.map(amount => (
            <MemoizedAmountRow key={amount.label} {...amount} />
          ))}
        </Card>
      ))}
    </>
  );
}
