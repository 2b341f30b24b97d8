import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type NativeScrollEvent } from 'react-native';

import { Button } from '@/components/common/Button';
import { IconTile } from '@/components/common/IconTile';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { SectionHeading } from '@/components/common/SectionHeading';
import { Text } from '@/components/common/Text';
import { ArticleBody } from '@/components/learn/ArticleBody';
import { ARTICLE_ICONS, ArticleRow } from '@/components/learn/ArticleRow';
import { ARTICLES, getReadingMinutes } from '@/content/articles';
import { usePreference } from '@/hooks/usePreference';
import type { RootScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme/layout';
import { COMPACT_FONT_SCALE } from '@/theme/typography';

/** About the height of the link to the next article, which follows the last paragraph. */
const END_THRESHOLD = 120;

function isScrolledToEnd({
  contentOffset,
  contentSize,
  layoutMeasurement,
}: NativeScrollEvent): boolean {
  return contentOffset.y + layoutMeasurement.height >= contentSize.height - END_THRESHOLD;
}

export function ArticleScreen({ route, navigation }: RootScreenProps<'Article'>): ReactElement {
  const [readArticleIds, setReadArticleIds] = usePreference('readArticleIds');
  const { height: windowHeight } = useWindowDimensions();
  const articleIndex = ARTICLES.findIndex(({ id }) => id === route.params.articleId);
  const article = ARTICLES[articleIndex];
  const nextArticle = ARTICLES[articleIndex + 1];
  if (!article) throw new Error(`articleId=${route.params.articleId} is not in ARTICLES`);

  const markRead = (): void => {
    if (!readArticleIds.includes(article.id)) setReadArticleIds([...readArticleIds, article.id]);
  };

  return (
    <Screen header={<ScreenHeader title="Learnings" hasBackButton />}>
      <ScreenScrollView
        // On a tablet the whole article can fit, and then it never scrolls.
        onContentSizeChange={(_, contentHeight) => {
          if (contentHeight <= windowHeight) markRead();
        }}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => {
          if (isScrolledToEnd(nativeEvent)) markRead();
        }}
      >
        <View style={styles.summary}>
          <IconTile {...ARTICLE_ICONS[article.id]} />
          <Text variant="label" color="textSecondary" style={styles.summaryText}>
            {articleIndex + 1} of {ARTICLES.length} · {getReadingMinutes(article)} min read
          </Text>
        </View>
        <Text role="heading" variant="title" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {article.title}
        </Text>
        <ArticleBody markdown={article.body} />
        <SectionHeading title="Next" />
        {nextArticle ? (
          <ArticleRow
            article={nextArticle}
            onPress={() => {
              markRead();
              navigation.replace('Article', { articleId: nextArticle.id });
            }}
          />
        ) : (
          <Button
            label="Take the quiz"
            onPress={() => {
              markRead();
              navigation.replace('Quiz');
            }}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summaryText: { flex: 1 },
});
