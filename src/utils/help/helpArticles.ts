import type { Language } from '../i18n/createI18n';
import { ENGLISH_ARTICLES } from './englishArticles';
import { GERMAN_ARTICLES } from './germanArticles';
import type { HelpId } from './helpIds';

export type HelpArticle = {
  title: string;
  summary: string;
  /** Paragraphs. */
  details: string[];
  /** The last row is the result. */
  example: { text: string; rows: { label: string; value: string }[] };
  provisions: string[];
  /** Search terms that the title does not contain. */
  keywords: string[];
  relatedIds: HelpId[];
};

/** Evaluates the articles of `language` at the first call, and never those of the other one. */
export function getHelpArticle(language: Language, helpId: HelpId): HelpArticle {
  const articles = language === 'de' ? GERMAN_ARTICLES : ENGLISH_ARTICLES;
  // JSON types `relatedIds` as plain strings; a test checks that each one is a HelpId.
  return articles[helpId] as HelpArticle;
}
