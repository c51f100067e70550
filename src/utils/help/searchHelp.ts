import type { Language } from '../i18n/createI18n';
import { createTextSearch, type TextSearch } from '../search/textSearch';
import { getHelpArticle, type HelpArticle } from './helpArticles';
import type { HelpId } from './helpIds';
import { HELP_IDS } from './helpTopics';

type SearchItem = HelpArticle & { helpId: HelpId };

const searchByLanguage: Partial<Record<Language, TextSearch<SearchItem>>> = {};

function createHelpSearch(language: Language): TextSearch<SearchItem> {
  const items = HELP_IDS.map(helpId => ({ helpId, ...getHelpArticle(language, helpId) }));
  return createTextSearch(items, [
    { getText: item => item.title, weight: 12 },
    { getText: item => item.keywords.join(' '), weight: 6 },
    { getText: item => item.provisions.join(' '), weight: 4 },
    { getText: item => item.summary, weight: 2 },
    { getText: item => item.details.join(' '), weight: 1 },
  ]);
}

/** The matching articles, best first. The index of a language is built at its first search. */
export function searchHelp(language: Language, query: string): HelpId[] {
  const search = (searchByLanguage[language] ??= createHelpSearch(language));
  // The articles cite "VV 7002", which users also type as "Nr. 7002 VV".
  return search(query.replace(/\bnr\b/gi, '')).map(item => item.helpId);
}
