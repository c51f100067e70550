import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '../../components/LinkRow';
import type { Calculator } from '../../context/useCalculator';
import type { RangeFee } from '../../utils/fees/criminal/rangeFees';
import { listDayErrors, listTypedDayNumbers } from '../../utils/forms/criminal/typedAmounts';
import { DayErrorNotice } from './DayErrorNotice';
import { DayFeesSheet } from './DayFeesSheet';

const MAXIMUM_LISTED_DAY_COUNT = 12;

function formatDayNumbers(dayNumbers: number[]): string {
  const text = dayNumbers.slice(0, MAXIMUM_LISTED_DAY_COUNT).join(', ');
  return dayNumbers.length > MAXIMUM_LISTED_DAY_COUNT ? `${text} …` : text;
}

type Props = { calculator: Calculator<'criminal'>; fee: RangeFee; stageTotalCents: number | null };

/** Names the days that have an amount of their own, and opens their editor. */
export function DayFeesRow({ calculator, fee, stageTotalCents }: Props): ReactElement {
  const { t } = useTranslation();
  const [openDayNumber, setOpenDayNumber] = useState<number | null>(null);
  const { form, errors } = calculator;
  const dayNumbers = listTypedDayNumbers(form.amounts, fee);
  const [dayError] = listDayErrors(form.amounts, errors, fee);
  return (
    <>
      <LinkRow
        label={t('criminal.days.title')}
        description={
          dayNumbers.length === 0
            ? t('criminal.days.allEqual')
            : t('criminal.days.typedDays', { dayNumbers: formatDayNumbers(dayNumbers) })
        }
        onPress={() => setOpenDayNumber(1)}
      />
      {openDayNumber === null ? (
        dayError && <DayErrorNotice dayError={dayError} onShowDay={setOpenDayNumber} />
      ) : (
        <DayFeesSheet
          calculator={calculator}
          fee={fee}
          initialDayNumber={openDayNumber}
          stageTotalCents={stageTotalCents}
          onClose={() => setOpenDayNumber(null)}
        />
      )}
    </>
  );
}
