import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow } from '../../components/AmountRow';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import type { DisputeValue, ValueTerm } from '../../utils/fees/disputeValue/calculateDisputeValue';
import { formatCents, formatNumber } from '../../utils/money/formatting';

function describeTerm(term: ValueTerm, t: TFunction): string | undefined {
  if (!term.isCounted) {
    return t('valueHelper.notCounted', { amount: formatCents(term.amountCents) });
  }
  return term.type === 'months'
    ? `${formatNumber(term.quantity)} × ${formatCents(term.unitCents)}`
    : undefined;
}

/** The summands of a value, then the value with its provision. */
export function ValueTerms({ value }: { value: DisputeValue }): ReactElement {
  const { t } = useTranslation();
  const hasCounterclaim = value.terms.some(term => term.type === 'counterclaim');
  return (
    <>
      <Card>
        {value.terms.map((term, index) => (
          <AmountRow
            key={index}
            label={t(
              `valueHelper.term.${
                hasCounterclaim && term.type === 'claim' ? 'mainClaim' : term.type
              }`,
            )}
            description={describeTerm(term, t)}
            amountCents={term.isCounted ? term.amountCents : null}
          />
        ))}
        <AmountRow
          isTotal
          label={t('common.disputeValue')}
          description={value.provision}
          amountCents={value.valueCents}
        />
      </Card>
      {value.isCapped && <Notice message={t('errors.valueAboveMaximum')} />}
    </>
  );
}
