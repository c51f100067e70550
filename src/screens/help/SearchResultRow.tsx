import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { appendProLabel, ProBadge } from '../../components/ProBadge';
import { Touchable } from '../../components/Touchable';
import { SIZES, SPACING } from '../../context/theme/tokens';
import type { HelpId } from '../../utils/help/helpIds';
import { getHelpTopic } from '../../utils/help/helpTopics';
import { containsMatch } from '../../utils/search/highlight';
import { joinParts } from '../../utils/sharing/lineDescription';
import { HighlightedText } from '../../components/HighlightedText';
import { useArticleLink } from './useArticleLink';

type Props = { helpId: HelpId; query: string };

/** An article's title and topic. Unless the title matches, adds a keyword or provision that does. */
export function SearchResultRow({ helpId, query }: Props): ReactElement {
  const { t } = useTranslation();
  const { article, isLocked, openArticle } = useArticleLink(helpId);
  const matchingTerm =
    !containsMatch(article.title, query) &&
    [...article.keywords, ...article.provisions].find(term => containsMatch(term, query));
  const description = joinParts([t(`help.topic.${getHelpTopic(helpId)}`), matchingTerm]);
  return (
    <Touchable
      aria-label={appendProLabel(article.title, isLocked)}
      accessibilityHint={description}
      onPress={openArticle}
      style={styles.row}
    >
      <View style={styles.texts}>
        <HighlightedText text={article.title} query={query} />
        <HighlightedText variant="caption" color="textMuted" text={description} query={query} />
      </View>
      {isLocked && <ProBadge />}
      <Icon name="chevron-right" color="textMuted" size={SIZES.smallIcon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.row, flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
  texts: { flex: 1, paddingVertical: SPACING.small },
});
