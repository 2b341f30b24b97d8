import { ArticleScreen } from '@/screens/learn/ArticleScreen';
import { LearnScreen } from '@/screens/learn/LearnScreen';
import { QuizResultScreen } from '@/screens/learn/QuizResultScreen';
import { QuizScreen } from '@/screens/learn/QuizScreen';
import { TipsScreen } from '@/screens/learn/TipsScreen';
import { VideoScreen } from '@/screens/learn/VideoScreen';

import { Stack, Tab } from '../navigators';

export const learnTab = <Tab.Screen name="Learn" component={LearnScreen} />;

export const learnScreens = (
  <>
    <Stack.Screen name="Article" component={ArticleScreen} />
    <Stack.Screen name="Tips" component={TipsScreen} />
    <Stack.Screen name="Quiz" component={QuizScreen} />
    <Stack.Screen name="QuizResult" component={QuizResultScreen} />
    <Stack.Screen name="Video" component={VideoScreen} />
  </>
);
