import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useHasPro } from '../../context/storeHooks';
import { SPACING } from '../../context/theme/tokens';
import { useDefaultLawVersion } from '../../context/useDefaultLawVersion';
import type { LawVersion } from '../../utils/law/lawVersions';
import type { Schedule } from '../../utils/law/scheduleAmount';
import { SCHEDULES } from '../../utils/schedules/scheduleEntries';
import {
  createEntryItems,
  createOutlineItems,
  listOutlineParts,
  type OutlinePart,
} from '../../utils/schedules/scheduleOutline';
import {
  findNamedSchedule,
  prepareScheduleSearch,
  removeCitationWords,
  type SearchAlternative,
  searchSchedule,
} from '../../utils/schedules/scheduleSearch';
import { LawVersionButton } from '../calculator/LawVersionButton';
import { LockedScreen } from '../paywall/LockedScreen';
import { NoScheduleResults } from './NoScheduleResults';
import { OutlineSheet } from './OutlineSheet';
import { ScheduleList, type ScheduleListRef } from './ScheduleList';
import { ScheduleListHeader } from './ScheduleListHeader';

export function SchedulesScreen(): ReactElement {
  const { t } = useTranslation();
  const hasPro = useHasPro();
  const defaultLawVersion = useDefaultLawVersion();
  const listRef = useRef<ScheduleListRef>(null);
  const [schedule, setSchedule] = useState<Schedule>('VV');
  const [selectedLawVersion, setLawVersion] = useState<LawVersion | null>(null);
  const [query, setQuery] = useState('');
  const [isOutlineOpen, setIsOutlineOpen] = useState(false);
  const lawVersion = selectedLawVersion ?? defaultLawVersion;
  const isSearching = removeCitationWords(query) !== '';

  const entries = searchSchedule(schedule, lawVersion, query);
  const items = isSearching ? createEntryItems(entries) : createOutlineItems(schedule, entries);
  const hasItems = items.length > 0;

  useEffect(prepareScheduleSearch, []);

  function changeQuery(nextQuery: string): void {
    setQuery(nextQuery);
    setSchedule(findNamedSchedule(nextQuery) ?? schedule);
  }

  function selectAlternative(alternative: SearchAlternative): void {
    setSchedule(alternative.schedule);
    setLawVersion(alternative.lawVersion);
  }

  function scrollToPart({ itemIndex }: OutlinePart): void {
    // Without the offset, rounding can leave the header of the previous section stuck on top.
    listRef.current?.scrollToIndex({
      index: itemIndex,
      viewOffset: SPACING.hairline,
      animated: false,
    });
  }

  if (!hasPro) {
    return <LockedScreen title={t('schedules.title')} feature="schedules" />;
  }
  return (
    <Screen
      title={t('schedules.title')}
      hasList={hasItems}
      actions={
        <View style={styles.actions}>
          <LawVersionButton lawVersion={lawVersion} onSelect={setLawVersion} />
        </View>
      }
      pinned={
        <>
          <SegmentedControl
            options={SCHEDULES.map(value => ({ value, label: t(`schedules.tab.${value}`) }))}
            selectedValue={schedule}
            onSelect={setSchedule}
          />
          <View style={styles.searchRow}>
            <View style={styles.searchField}>
              <SearchField
                label={t('schedules.search')}
                query={query}
                onChangeQuery={changeQuery}
              />
            </View>
            {hasItems && !isSearching && (
              <IconButton
                icon="format-list-numbered"
                color="primary"
                label={t('schedules.outline')}
                onPress={() => setIsOutlineOpen(true)}
              />
            )}
          </View>
        </>
      }
    >
      {hasItems ? (
        <ScheduleList
          listRef={listRef}
          scrollKey={`${schedule} ${query}`}
          items={items}
          query={query}
          header={
            <ScheduleListHeader
              lawVersion={lawVersion}
              hitCount={isSearching ? items.length : null}
            />
          }
        />
      ) : (
        <NoScheduleResults
          schedule={schedule}
          lawVersion={lawVersion}
          query={query}
          onSelectAlternative={selectAlternative}
        />
      )}
      {isOutlineOpen && (
        <OutlineSheet
          parts={listOutlineParts(items)}
          onSelect={scrollToPart}
          onClose={() => setIsOutlineOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { marginRight: SPACING.medium },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
  searchField: { flex: 1 },
});
