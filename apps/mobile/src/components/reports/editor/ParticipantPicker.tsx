import { memo, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { getShortName } from '@/domain/ideaGroups';
import { MAX_CONTENT_WIDTH, SCREEN_PADDING, spacing } from '@/theme/layout';
import type { Participant } from '@/types/api';

import { ParticipantChip } from './ParticipantChip';

const MAX_PILL_COUNT = 4;
const MIN_TILE_WIDTH = 54;
// On a shorter window, a second row and the keyboard would cover the whole idea list.
const MIN_TWO_ROW_WINDOW_HEIGHT = 740;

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
  const window = useWindowDimensions();
  const availableWidth = Math.min(window.width, MAX_CONTENT_WIDTH) - 2 * SCREEN_PADDING;
  const fittingCount = Math.floor(availableWidth / MIN_TILE_WIDTH);
  const hasTiles = participants.length > MAX_PILL_COUNT;
  const rowCount =
    participants.length > fittingCount && window.height >= MIN_TWO_ROW_WINDOW_HEIGHT ? 2 : 1;
  const columnCount = Math.max(fittingCount, Math.ceil(participants.length / rowCount));
  // A partly visible tile shows that the row scrolls.
  const visibleCount = columnCount > fittingCount ? fittingCount + 0.25 : fittingCount;
  const tileWidth = hasTiles ? Math.floor(availableWidth / visibleCount) : undefined;

  function revealSelectedTile(): void {
    const columnIndex = participants.findIndex(({ id }) => id === selectedId) % columnCount;
    if (tileWidth && columnIndex >= fittingCount) {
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
