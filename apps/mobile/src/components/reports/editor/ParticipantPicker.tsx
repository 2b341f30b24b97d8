import { memo, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { getShortName } from '@/domain/ideaGroups';
import { MAX_CONTENT_WIDTH, SCREEN_PADDING, spacing } from '@/theme/layout';
import type { Participant } from '@/types/api';

import { ParticipantChip } from './ParticipantChip';
import { getTileLayout } from './tileLayout';

const MAX_PILL_COUNT = 4;

interface ParticipantPickerProps {
  participants: readonly Participant[];
  selectedId: string;
  onSelect: (participantId: string) => void;
}

/** Shows a few people as pills, and more as tiles, so that twelve are each one tap away. */
export const ParticipantPicker = memo(function ParticipantPicker({
  participants,
  selectedId,
  onSelect,
}: ParticipantPickerProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const { width, height } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const { columnCount, visibleColumnCount, ...layout } = getTileLayout(participants.length, {
    width: Math.min(width, MAX_CONTENT_WIDTH) - 2 * SCREEN_PADDING,
    height: height - keyboardHeight,
  });
  const tileWidth = participants.length > MAX_PILL_COUNT ? layout.tileWidth : undefined;

  function revealSelectedTile(): void {
    const columnIndex = participants.findIndex(({ id }) => id === selectedId) % columnCount;
    if (tileWidth && columnIndex >= visibleColumnCount) {
      scrollViewRef.current?.scrollTo({ x: (columnIndex - 1) * tileWidth, animated: false });
    }
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      onContentSizeChange={revealSelectedTile}
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <View
        role="radiogroup"
        aria-label="Whose idea"
        style={tileWidth ? [styles.tiles, { width: columnCount * tileWidth }] : styles.pills}
      >
        {participants.map((participant) => (
          <ParticipantChip
            key={participant.id}
            participant={participant}
            shortName={getShortName(participants, participant)}
            isSelected={participant.id === selectedId}
            tileWidth={tileWidth}
            onPress={() => onSelect(participant.id)}
          />
        ))}
      </View>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -SCREEN_PADDING },
  content: { paddingHorizontal: SCREEN_PADDING },
  pills: { flexDirection: 'row', gap: spacing.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap' },
});
