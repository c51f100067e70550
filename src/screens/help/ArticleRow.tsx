import type { ReactElement } from 'react';
import { LinkRow } from '../../components/LinkRow';
import type { HelpId } from '../../utils/help/helpIds';
import { useArticleLink } from './useArticleLink';

export function ArticleRow({ helpId }: { helpId: HelpId }): ReactElement {
  const { article, isLocked, openArticle } = useArticleLink(helpId);
  return <LinkRow label={article.title} isLocked={isLocked} onPress={openArticle} />;
}
