import { Fragment, memo, type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SectionTitle } from '../../components/SectionTitle';
import { useAnnouncement } from '../../components/useAnnouncement';
import { HELP_IDS_BY_TOPIC } from '../../utils/help/helpIds';
import { HELP_TOPICS } from '../../utils/help/helpTopics';
import { searchHelp } from '../../utils/help/searchHelp';
import { ArticleRow } from './ArticleRow';
import { SearchResultRow } from './SearchResultRow';
import { useHelpLanguage } from './useHelpLanguage';

const TopicList = memo(function TopicListContent(): ReactElement {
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
});

type SearchResultsProps = { query: string; onChangeQuery: (query: string) => void };

const SearchResults = memo(function SearchResultsContent({
  query,
  onChangeQuery,
}: SearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const helpIds = searchHelp(useHelpLanguage(), query);
  const countText = t('help.resultCount', { count: helpIds.length });
  useAnnouncement(countText);
  if (helpIds.length === 0) {
    return (
      <EmptyState
        icon="text-search"
        title={t('help.noResultTitle')}
        message={t('help.noResultMessage')}
      >
        <Button variant="outlined" label={t('help.showAll')} onPress={() => onChangeQuery('')} />
      </EmptyState>
    );
  }
  return (
    <>
      <SectionTitle title={countText} />
      <Card>
        {helpIds.map(helpId => (
          <SearchResultRow key={helpId} helpId={helpId} query={query} />
        ))}
      </Card>
    </>
  );
});

export function HelpLibraryScreen(): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  // A short query matches most articles; rendering their rows must not delay the next keystroke.
  const listedQuery = useDeferredValue(query.trim());
  return (
    <Screen
      title={t('help.libraryTitle')}
      pinned={<SearchField label={t('help.search')} query={query} onChangeQuery={setQuery} />}
      scrollKey={listedQuery}
    >
      {listedQuery === '' ? (
        <TopicList />
      ) : (
        <SearchResults query={listedQuery} onChangeQuery={setQuery} />
      )}
    </Screen>
  );
}
