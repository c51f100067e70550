import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SIZES, SPACING } from '../../context/theme/tokens';
import { describeScheduleAmount } from '../../utils/schedules/describeScheduleAmount';
import { findMatchContext } from '../../utils/schedules/matchContext';
import type { ScheduleEntry } from '../../utils/schedules/scheduleEntries';
import { removeCitationWords } from '../../utils/schedules/scheduleSearch';
import { formatReference } from '../../utils/sharing/lineDescription';
import { HighlightedText } from '../../components/HighlightedText';

type Props = { entry: ScheduleEntry; query: string; onPress: () => void };

/** One entry of a list, read as one item. It has no horizontal padding, like a row of a Card. */
export function ScheduleEntryRow({ entry, query, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const reference = formatReference(entry.schedule, entry.code);
  const amountText = describeScheduleAmount(entry, t);
  const words = removeCitationWords(query);
  const matchContext = findMatchContext(entry, words);
  return (
    <Touchable
      aria-label={`${reference}, ${entry.title}, ${amountText}`}
      accessibilityLanguage="de"
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.header}>
        <HighlightedText text={reference} query={words} variant="captionStrong" color="primary" />
        <Text variant="captionMedium" color="textMuted">
          {amountText}
        </Text>
      </View>
      <HighlightedText text={entry.title} query={words} />
      {matchContext !== null && (
        <HighlightedText text={matchContext} query={words} variant="caption" color="textMuted" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.row, paddingVertical: SPACING.medium, gap: SPACING.hairline },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.small,
  },
});
