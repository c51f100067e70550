import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../components/Notice';
import { SPACING } from '../../context/theme/tokens';
import type { DayError } from '../../utils/forms/criminal/typedAmounts';
import { describeError } from '../../utils/forms/errorText';

type Props = { dayError: DayError; onShowDay: (dayNumber: number) => void };

/** The error of a day whose field is not on screen. */
export function DayErrorNotice({ dayError, onShowDay }: Props): ReactElement {
  const { t } = useTranslation();
  const { dayNumber, error } = dayError;
  return (
    <View style={styles.container}>
      <Notice
        tone="error"
        title={t('criminal.days.day', { dayNumber })}
        message={describeError(error, t)}
        actions={[
          { label: t('criminal.days.showDay', { dayNumber }), onPress: () => onShowDay(dayNumber) },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: SPACING.medium },
});
