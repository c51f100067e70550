import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AmountRow } from '../../components/AmountRow';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Divider';
import { IconButton } from '../../components/IconButton';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { StepperRow } from '../../components/StepperRow';
import { SPACING } from '../../context/theme/tokens';
import type { Calculator } from '../../context/useCalculator';
import type { RangeFee } from '../../utils/fees/criminal/rangeFees';
import { getHearingCount } from '../../utils/forms/criminal/applicability';
import { listDayErrors } from '../../utils/forms/criminal/typedAmounts';
import { getDefenceStageName } from '../../utils/sharing/criminalText';
import { DayErrorNotice } from './DayErrorNotice';
import { RangeFeeField } from './RangeFeeField';

/** Only this many sliders are mounted, however long the trial is. */
const DAYS_PER_PAGE = 5;

type Props = {
  calculator: Calculator<'criminal'>;
  fee: RangeFee;
  initialDayNumber: number;
  stageTotalCents: number | null;
  onClose: () => void;
};

/** An amount per day. Every keystroke goes into the draft, so closing the sheet loses nothing. */
export function DayFeesSheet({
  calculator,
  fee,
  initialDayNumber,
  stageTotalCents,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { form, errors } = calculator;
  const isPaged = fee.quantity > DAYS_PER_PAGE;
  const [firstDayText, setFirstDayText] = useState(String(initialDayNumber));
  const clampDayNumber = (dayNumber: number): number =>
    Math.min(Math.max(dayNumber, 1), fee.quantity);
  const showDay = (dayNumber: number): void => setFirstDayText(String(clampDayNumber(dayNumber)));

  const firstDayNumber = isPaged ? clampDayNumber(getHearingCount(firstDayText)) : 1;
  const dayNumbers = Array.from(
    { length: DAYS_PER_PAGE },
    (_, index) => firstDayNumber + index,
  ).filter(dayNumber => dayNumber <= fee.quantity);
  const offPageError = listDayErrors(form.amounts, errors, fee).find(
    ({ dayNumber }) => !dayNumbers.includes(dayNumber),
  );

  return (
    <Sheet
      title={t('criminal.days.title')}
      onClose={onClose}
      footer={
        <>
          <Divider />
          <AmountRow
            isTotal
            label={getDefenceStageName(form.procedureType, fee.stage, t)}
            amountCents={stageTotalCents}
          />
          <View style={styles.actions}>
            {isPaged && (
              <IconButton
                icon="chevron-left"
                label={t('criminal.days.previous')}
                isDisabled={firstDayNumber === 1}
                onPress={() => showDay(firstDayNumber - DAYS_PER_PAGE)}
              />
            )}
            <View style={styles.done}>
              <Button label={t('common.done')} onPress={onClose} />
            </View>
            {isPaged && (
              <IconButton
                icon="chevron-right"
                label={t('criminal.days.next')}
                isDisabled={dayNumbers.includes(fee.quantity)}
                onPress={() => showDay(firstDayNumber + DAYS_PER_PAGE)}
              />
            )}
          </View>
        </>
      }
    >
      {offPageError && <DayErrorNotice dayError={offPageError} onShowDay={showDay} />}
      <RowGroup>
        {isPaged && (
          <StepperRow
            kind="count"
            minimum={1}
            maximum={fee.quantity}
            label={t('criminal.days.firstDay')}
            description={t('criminal.days.dayCount', { dayCount: fee.quantity })}
            text={firstDayText}
            onChangeText={setFirstDayText}
          />
        )}
        {dayNumbers.map(dayNumber => (
          <RangeFeeField
            key={dayNumber}
            calculator={calculator}
            fee={fee}
            dayNumber={dayNumber}
            label={t('criminal.days.day', { dayNumber })}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  done: { flex: 1 },
});
