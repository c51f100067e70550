import * as v from 'valibot';
import { HELP_ID_BY_LINE_TYPE } from '../fees/invoice/costLine';
import { ENGLISH_ARTICLES } from './englishArticles';
import { GERMAN_ARTICLES } from './germanArticles';
import { getHelpArticle } from './helpArticles';
import { HELP_IDS } from './helpTopics';

const textSchema = v.pipe(v.string(), v.nonEmpty());
const textsSchema = v.pipe(v.array(textSchema), v.nonEmpty());

const articleSchema = v.strictObject({
  title: textSchema,
  summary: textSchema,
  details: textsSchema,
  example: v.strictObject({
    text: textSchema,
    rows: v.pipe(v.array(v.strictObject({ label: textSchema, value: textSchema })), v.minLength(2)),
  }),
  provisions: v.array(textSchema),
  keywords: textsSchema,
  relatedIds: textsSchema,
});

describe.each([
  ['de', GERMAN_ARTICLES],
  ['en', ENGLISH_ARTICLES],
] as const)('language %s', (language, articles) => {
  test('has an article for each help id and no other', () => {
    expect(Object.keys(articles).sort()).toEqual([...HELP_IDS].sort());
  });

  test.each(HELP_IDS)('article %s is complete', helpId => {
    expect(v.safeParse(articleSchema, getHelpArticle(language, helpId)).issues).toBeUndefined();
  });

  test.each(Object.entries(HELP_ID_BY_LINE_TYPE))(
    'the article of line type %s cites a provision',
    (_lineType, helpId) => {
      expect(getHelpArticle(language, helpId).provisions).not.toEqual([]);
    },
  );

  test('every related id names another article', () => {
    const brokenLinks = HELP_IDS.flatMap(helpId =>
      getHelpArticle(language, helpId)
        .relatedIds.filter(relatedId => relatedId === helpId || !HELP_IDS.includes(relatedId))
        .map(relatedId => `${helpId} -> ${relatedId}`),
    );
    expect(brokenLinks).toEqual([]);
  });
});

test.each(HELP_IDS)('article %s cites the same provisions in both languages', helpId => {
  expect(getHelpArticle('en', helpId).provisions).toEqual(getHelpArticle('de', helpId).provisions);
});
