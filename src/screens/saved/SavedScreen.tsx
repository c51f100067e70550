import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LoadingIndicator } from '../../components/LoadingIndicator';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useAppStores } from '../../context/storeHooks';
import type { SortOrder } from '../../utils/saved/entries';
import type { SavedCalculation } from '../../utils/storage/savedCalculations';
import { RenameSheet } from './RenameSheet';
import { SavedList } from './SavedList';
import { SortButton } from './SortButton';
import { UndoBar } from './UndoBar';
import { UnreadableNotices } from './UnreadableNotices';
import { useSavedList } from './useSavedList';

export function SavedScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, loadRecords } = useStore(useAppStores().savedCalculations);
  const [query, setQuery] = useState('');
  const [order, setOrder] = useState<SortOrder>('date');
  // The sheet belongs to the screen: its keyboard shrinks the list, which can unmount the row.
  const [recordToRename, setRecordToRename] = useState<SavedCalculation | null>(null);
  const { items, recordCount } = useSavedList(query, order);
  const hasRecords = status === 'ready' && recordCount > 0;
  useAnnouncement(query === '' ? null : t('saved.matchCount', { count: items.length }));

  useEffect(() => {
    loadRecords();
  }, [loadRecords]);

  function renderContent(): ReactElement {
    if (status === 'loading') {
      return <LoadingIndicator />;
    }
    if (status === 'failed') {
      return (
        <EmptyState
          icon="alert-circle-outline"
          title={t('saved.loadFailedTitle')}
          message={t('saved.loadFailedMessage')}
        >
          <Button label={t('common.retry')} onPress={loadRecords} />
        </EmptyState>
      );
    }
    if (recordCount === 0) {
      return (
        <>
          <UnreadableNotices />
          <EmptyState
            icon="bookmark-plus-outline"
            title={t('saved.emptyTitle')}
            message={t('saved.emptyMessage')}
          >
            <Button
              label={t('saved.startCalculation')}
              onPress={() => navigation.navigate('Tabs', { screen: 'Simple' })}
            />
          </EmptyState>
        </>
      );
    }
    if (items.length === 0) {
      return (
        <EmptyState
          icon="magnify"
          title={t('saved.noMatchTitle')}
          message={t('saved.noMatchMessage')}
        >
          <Button variant="outlined" label={t('saved.showAll')} onPress={() => setQuery('')} />
        </EmptyState>
      );
    }
    return (
      <SavedList
        items={items}
        header={<UnreadableNotices />}
        scrollKey={`${order} ${query}`}
        onRename={setRecordToRename}
      />
    );
  }

  return (
    <>
      <Screen
        title={t('common.tab.Saved')}
        actions={hasRecords && <SortButton order={order} onSelect={setOrder} />}
        pinned={
          hasRecords && (
            <SearchField label={t('saved.search')} query={query} onChangeQuery={setQuery} />
          )
        }
        footer={<UndoBar />}
        hasList={hasRecords && items.length > 0}
      >
        {renderContent()}
      </Screen>
      {recordToRename && (
        <RenameSheet record={recordToRename} onClose={() => setRecordToRename(null)} />
      )}
    </>
  );
}
