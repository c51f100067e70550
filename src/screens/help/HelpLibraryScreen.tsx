import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardSlice } from '../../components/CardSlice';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SearchableList } from '../../components/SearchableList';
import { SearchField } from '../../components/SearchField';
import { SectionTitle } from '../../components/SectionTitle';
import { useAnnouncement } from '../../components/useAnnouncement';
import { SPACING } from '../../context/theme/tokens';
import { HELP_IDS_BY_TOPIC } from '../../utils/help/helpIds';
import { HELP_TOPICS } from '../../utils/help/helpTopics';
import { searchHelp } from '../../utils/help/searchHelp';
import { ArticleRow } from './ArticleRow';
import { SearchResultRow } from './SearchResultRow';
import { useHelpLanguage } from './useHelpLanguage';

function TopicList(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {HELP_TOPICS.map(topic => (
        <Fragment key={topic}>
          <SectionTitle title={t(`help.topic.${topic}`)} />
          <Card>
            {HELP_IDS_BY_TOPIC[topic].map(helpId => (
              <ArticleRow key={helpId} helpId={helpId} />
            ))}
          </Card>
        </Fragment>
      ))}
    </>
  );
}

export function HelpLibraryScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useHelpLanguage();
  const [queryText, setQueryText] = useState('');
  const query = queryText.trim();
  const helpIds = query === '' ? [] : searchHelp(language, query);
  const countText = t('help.resultCount', { count: helpIds.length });
  useAnnouncement(query === '' ? null : countText);
  return (
    <Screen
      title={t('help.libraryTitle')}
      pinned={
        <SearchField label={t('help.search')} query={queryText} onChangeQuery={setQueryText} />
      }
      hasList={helpIds.length > 0}
    >
      {query === '' && <TopicList />}
      {query !== '' && helpIds.length === 0 && (
        <EmptyState
          icon="text-search"
          title={t('help.noResultTitle')}
          message={t('help.noResultMessage')}
        >
          <Button variant="outlined" label={t('help.showAll')} onPress={() => setQueryText('')} />
        </EmptyState>
      )}
      {helpIds.length > 0 && (
        <SearchableList
          scrollKey={query}
          data={helpIds}
          renderItem={({ item: helpId, index }) => (
            <CardSlice isFirst={index === 0} isLast={index === helpIds.length - 1}>
              <SearchResultRow helpId={helpId} query={query} />
            </CardSlice>
          )}
          ListHeaderComponent={
            <View style={styles.header}>
              <SectionTitle title={countText} />
            </View>
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.large, paddingBottom: SPACING.medium },
});
