import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { Icon, type IconName } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { getReadingMinutes, type Article, type ArticleId } from '@/content/articles';
import { usePreference } from '@/hooks/usePreference';
import type { Tone } from '@/theme/colors';

export const ARTICLE_ICONS: Record<ArticleId, { icon: IconName; tone: Tone }> = {
  'what-brainstorming-is': { icon: 'bulb-outline', tone: 'primary' },
  'no-idea-is-criticized': { icon: 'heart-outline', tone: 'success' },
  'framing-the-problem': { icon: 'scan-outline', tone: 'danger' },
  'involving-everyone': { icon: 'people-outline', tone: 'warning' },
  'grouping-ideas': { icon: 'shapes-outline', tone: 'primary' },
  'choosing-what-to-try': { icon: 'flask-outline', tone: 'success' },
  'from-ideas-to-action': { icon: 'albums-outline', tone: 'warning' },
};

interface ArticleRowProps {
  article: Article;
  onPress: () => void;
}

export function ArticleRow({ article, onPress }: ArticleRowProps): ReactElement {
  const [readArticleIds] = usePreference('readArticleIds');
  const isRead = readArticleIds.includes(article.id);
  return (
    <Card isPadded={false}>
      <ListRow
        {...ARTICLE_ICONS[article.id]}
        title={article.title}
        subtitle={isRead ? 'Finished' : `${getReadingMinutes(article)} min read`}
        trailing={isRead ? <Icon name="checkmark-circle" color="success" /> : undefined}
        onPress={onPress}
      />
    </Card>
  );
}
