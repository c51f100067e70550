import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { CodeBadge } from '../../components/CodeBadge';
import { Text } from '../../components/Text';
import { SPACING } from '../../context/theme/tokens';
import type { HelpArticle } from '../../utils/help/helpArticles';
import { ArticleRow } from './ArticleRow';
import { FigureTable } from './FigureTable';

function ArticleSection({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="subheading">
        {title}
      </Text>
      {children}
    </View>
  );
}

/** Everything below the title. */
export function ArticleBody({ article }: { article: HelpArticle }): ReactElement {
  const { t } = useTranslation();
  const { summary, details, example, provisions, relatedIds } = article;
  const isLegalArticle = provisions.length > 0;
  return (
    <>
      <Text selectable variant="bodyMedium">
        {summary}
      </Text>
      <ArticleSection title={t('help.details')}>
        {details.map(paragraph => (
          <Text key={paragraph} selectable>
            {paragraph}
          </Text>
        ))}
      </ArticleSection>
      <ArticleSection title={t('help.example')}>
        <Card layout="content">
          <Text color="textMuted">{example.text}</Text>
          <FigureTable rows={example.rows} />
        </Card>
        {isLegalArticle && (
          <Text variant="caption" color="textMuted">
            {t('help.exampleBasis')}
          </Text>
        )}
      </ArticleSection>
      {isLegalArticle && (
        <ArticleSection title={t('help.provisions')}>
          <View style={styles.provisions}>
            {provisions.map(provision => (
              <CodeBadge key={provision} text={provision} />
            ))}
          </View>
        </ArticleSection>
      )}
      <ArticleSection title={t('help.related')}>
        <Card>
          {relatedIds.map(helpId => (
            <ArticleRow key={helpId} helpId={helpId} />
          ))}
        </Card>
      </ArticleSection>
    </>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: SPACING.medium, gap: SPACING.small },
  provisions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
});
