import { StackActions, useNavigation } from '@react-navigation/native';
import { useHasPro } from '../../context/storeHooks';
import { getHelpArticle, type HelpArticle } from '../../utils/help/helpArticles';
import type { HelpId } from '../../utils/help/helpIds';
import { findHelpProFeature } from '../../utils/help/helpTopics';
import { useHelpLanguage } from './useHelpLanguage';

type ArticleLink = {
  article: HelpArticle;
  isLocked: boolean;
  /** Opens the article on top of the current screen, which may be another article. */
  openArticle: () => void;
};

export function useArticleLink(helpId: HelpId): ArticleLink {
  const navigation = useNavigation();
  const hasPro = useHasPro();
  return {
    article: getHelpArticle(useHelpLanguage(), helpId),
    isLocked: !hasPro && findHelpProFeature(helpId) !== undefined,
    openArticle: () => navigation.dispatch(StackActions.push('Help', { helpId })),
  };
}
