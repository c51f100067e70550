import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { SPACING } from '../../context/theme/tokens';
import { getHelpArticle } from '../../utils/help/helpArticles';
import { findHelpProFeature, getHelpTopic } from '../../utils/help/helpTopics';
import type { ScreenProps } from '../navigation/routes';
import { useProGate } from '../paywall/useProGate';
import { ArticleBody } from './ArticleBody';
import { LineComputation } from './LineComputation';
import { useHelpLanguage } from './useHelpLanguage';

export function HelpScreen({ route }: ScreenProps<'Help'>): ReactElement {
  const { t } = useTranslation();
  const gate = useProGate();
  const { helpId, line } = route.params;
  const article = getHelpArticle(useHelpLanguage(), helpId);
  const proFeature = findHelpProFeature(helpId);
  return (
    <Screen title={t('common.help')} scrollKey={helpId}>
      {line && <LineComputation line={line} />}
      <View style={line && styles.titleBelowLine}>
        <Text variant="captionMedium" color="textMuted">
          {t(`help.topic.${getHelpTopic(helpId)}`)}
        </Text>
        <Text role="heading" variant="title">
          {article.title}
        </Text>
      </View>
      {gate.isLocked && proFeature !== undefined ? (
        <EmptyState
          icon="lock-outline"
          title={t('help.lockedTitle')}
          message={t('help.lockedMessage')}
        >
          <Button label={t('pro.unlock')} onPress={() => gate.openPaywall(proFeature)} />
        </EmptyState>
      ) : (
        <ArticleBody article={article} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  titleBelowLine: { marginTop: SPACING.large },
});
