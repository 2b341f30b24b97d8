import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { Fragment, useRef, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { ErrorState } from '@/components/common/ErrorState';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { SectionHeading } from '@/components/common/SectionHeading';
import { CHAPTER_DURATION_SECONDS, TUTORIAL_CHAPTERS } from '@/content/tutorial';
import { darkColors } from '@/theme/colors';
import { radii } from '@/theme/layout';

import tutorialVideo from '../../../assets/tutorial.mp4';

/** Leaves the first chapter visible under the video. */
const VIDEO_HEIGHT_RATIO = 0.72;

export function TutorialPlayer({ onRetry }: { onRetry: () => void }): ReactElement {
  const player = useVideoPlayer(tutorialVideo, (newPlayer) => {
    // The video is silent, so it should not interrupt other audio.
    newPlayer.audioMixingMode = 'mixWithOthers';
    newPlayer.play();
  });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const videoHeight = useWindowDimensions().height * VIDEO_HEIGHT_RATIO;

  if (status === 'error') {
    return (
      <ErrorState
        title="Video unavailable offline"
        message="The tutorial didn’t load. Check your connection and try again."
        onRetry={onRetry}
      />
    );
  }

  const playChapter = (chapterIndex: number): void => {
    player.seekBy(chapterIndex * CHAPTER_DURATION_SECONDS - player.currentTime);
    player.play();
    scrollViewRef.current?.scrollTo({ y: 0 });
  };

  return (
    <ScreenScrollView ref={scrollViewRef}>
      <View style={styles.frame}>
        {/* Android clips a texture view to rounded corners, but not the default surface view. */}
        <VideoView
          player={player}
          surfaceType="textureView"
          playsInline
          style={{ width: '100%', height: videoHeight }}
        />
      </View>
      <SectionHeading title="Chapters" />
      <Card isPadded={false}>
        {TUTORIAL_CHAPTERS.map(({ id, title, caption }, index) => (
          <Fragment key={id}>
            {index > 0 && <Divider />}
            <ListRow
              title={`${index + 1}. ${title}`}
              subtitle={caption}
              trailing={<Icon name="play-circle" size={28} color="primary" />}
              onPress={() => playChapter(index)}
            />
          </Fragment>
        ))}
      </Card>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radii.dialog, backgroundColor: darkColors.muted },
});
