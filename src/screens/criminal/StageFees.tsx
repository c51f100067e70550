import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Disclosure } from '../../components/Disclosure';
import type { Calculator } from '../../context/useCalculator';
import type { RangeFee } from '../../utils/fees/criminal/rangeFees';
import { listTypedDayNumbers, listTypedKeys } from '../../utils/forms/criminal/typedAmounts';
import { formatReference, joinParts } from '../../utils/sharing/lineDescription';
import { DayFeesRow } from './DayFeesRow';
import { RangeFeeField } from './RangeFeeField';

type Props = {
  calculator: Calculator<'criminal'>;
  fees: RangeFee[];
  stageTotalCents: number | null;
};

/** Private counsel's amounts for the range fees of one stage. */
export function StageFees({ calculator, fees, stageTotalCents }: Props): ReactElement {
  const { t } = useTranslation();
  const { form, errors } = calculator;
  const typedKeys = listTypedKeys(form.amounts, fees);

  function renderFee(fee: RangeFee): ReactElement {
    const isPerDay = fee.firstDayIndex !== null;
    // A day keeps its own amount when it becomes the only one, so it must stay editable.
    const hasDayRow =
      isPerDay && (fee.quantity > 1 || listTypedDayNumbers(form.amounts, fee).length > 0);
    return (
      <Fragment key={fee.lineType}>
        <RangeFeeField
          calculator={calculator}
          fee={fee}
          label={t(`criminal.fee.${fee.lineType}`)}
          description={joinParts([
            formatReference('VV', fee.code),
            fee.quantity > 1 && t(isPerDay ? 'criminal.perDay' : 'criminal.perThreeHearings'),
          ])}
        />
        {hasDayRow && (
          <DayFeesRow calculator={calculator} fee={fee} stageTotalCents={stageTotalCents} />
        )}
      </Fragment>
    );
  }

  return (
    <Disclosure
      label={t('criminal.adjustFees')}
      setCount={typedKeys.length}
      hasError={typedKeys.some(key => errors[key] !== undefined)}
    >
      {fees.map(renderFee)}
    </Disclosure>
  );
}
