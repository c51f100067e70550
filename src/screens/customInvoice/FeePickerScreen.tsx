import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardSlice } from '../../components/CardSlice';
import { EmptyState } from '../../components/EmptyState';
import { LinkRow } from '../../components/LinkRow';
import { Screen } from '../../components/Screen';
import { SearchableList } from '../../components/SearchableList';
import { SearchField } from '../../components/SearchField';
import { SectionTitle } from '../../components/SectionTitle';
import { useHasPro } from '../../context/storeHooks';
import { SPACING } from '../../context/theme/tokens';
import { useCalculator } from '../../context/useCalculator';
import { isPickableCode, NO_CODE } from '../../utils/fees/customInvoice/feePricing';
import { appendItem } from '../../utils/forms/customInvoice/invoiceEdits';
import { listScheduleEntries } from '../../utils/schedules/scheduleEntries';
import { searchSchedule } from '../../utils/schedules/scheduleSearch';
import { foldText } from '../../utils/search/searchTerms';
import type { ScreenProps } from '../navigation/routes';
import { LockedScreen } from '../paywall/LockedScreen';
import { ScheduleEntryRow } from '../schedules/ScheduleEntryRow';

const COMMON_CODES = [
  '2300',
  '3100',
  '3104',
  '1000',
  '1003',
  '3309',
  '3310',
  '2302',
  '3102',
  '3106',
  '2500',
  '2501',
  '2503',
  '2508',
];

/** Parts of a folded query that ask for a fee under § 34 RVG. */
const CONSULTATION_PATTERN = /(^|\D)34(\D|$)|berat|gutacht|mediat|vereinbar|honorar|consult/;

/** Adds the chosen entry to the custom invoice and returns to it. */
export function FeePickerScreen({ navigation }: ScreenProps<'FeePicker'>): ReactElement {
  const { t } = useTranslation();
  const hasPro = useHasPro();
  const { form, options, updateForm } = useCalculator('customInvoice');
  const [query, setQuery] = useState('');
  if (!hasPro) {
    return <LockedScreen title={t('customInvoice.picker.title')} feature="customInvoice" />;
  }
  const isSearching = query.trim() !== '';
  // An empty query is searched too, which builds the index before the first keystroke.
  const matches = searchSchedule('VV', options.lawVersion, query);
  const entries = isSearching
    ? matches.filter(entry => isPickableCode(entry.code))
    : listScheduleEntries('VV', COMMON_CODES, options.lawVersion);
  const hasConsultation = !isSearching || CONSULTATION_PATTERN.test(foldText(query));

  function pickFee(code: string, description?: string): void {
    // A second tap during the transition must neither add an item nor leave the invoice.
    if (navigation.isFocused()) {
      updateForm({ items: appendItem(form.items, code, description) });
      navigation.goBack();
    }
  }

  const header = (
    <View style={styles.header}>
      {hasConsultation && (
        <Card>
          <LinkRow
            icon="forum-outline"
            label={t('customInvoice.item.consultation')}
            description={t('customInvoice.picker.consultationDescription')}
            onPress={() => pickFee(NO_CODE, t('customInvoice.item.consultation'))}
          />
        </Card>
      )}
      {entries.length > 0 && (
        <SectionTitle
          title={
            isSearching
              ? t('customInvoice.picker.resultCount', { count: entries.length })
              : t('customInvoice.picker.common')
          }
        />
      )}
    </View>
  );
  const emptyState = (
    <EmptyState
      icon="magnify"
      title={t('customInvoice.picker.noResultsTitle')}
      message={t(
        `customInvoice.picker.${matches.length > 0 ? 'ownInputMessage' : 'noResultsMessage'}`,
      )}
    >
      <Button variant="outlined" label={t('common.clearSearch')} onPress={() => setQuery('')} />
    </EmptyState>
  );
  return (
    <Screen
      hasList
      title={t('customInvoice.picker.title')}
      pinned={
        <SearchField
          label={t('customInvoice.picker.search')}
          query={query}
          onChangeQuery={setQuery}
        />
      }
    >
      <SearchableList
        scrollKey={query}
        data={entries}
        keyExtractor={entry => entry.code}
        renderItem={({ item: entry, index }) => (
          <CardSlice isFirst={index === 0} isLast={index === entries.length - 1}>
            <ScheduleEntryRow entry={entry} query={query} onPress={() => pickFee(entry.code)} />
          </CardSlice>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={hasConsultation ? undefined : emptyState}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACING.small,
    paddingHorizontal: SPACING.large,
    paddingTop: SPACING.tiny,
    paddingBottom: SPACING.medium,
  },
});
