import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { DropTarget } from '@/components/drag/DropTarget';
import { type DropState, useDropState } from '@/components/drag/useDropState';
import { formatCount } from '@/domain/text';
import { STATUS_LABELS } from '@/domain/transitions';
import { type Tone, tones } from '@/theme/colors';
import { radii } from '@/theme/layout';
import { COMPACT_FONT_SCALE } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';
import type { ActionItemStatus } from '@/types/api';

import { StatusDot } from './StatusDot';

interface StatusTileProps {
  status: ActionItemStatus;
  itemCount: number;
  isSelected: boolean;
  onPress: () => void;
}

function getTone(dropState: DropState, isSelected: boolean): Tone {
  if (dropState === 'allowed') return 'success';
  return dropState === 'idle' && isSelected ? 'primary' : 'neutral';
}

/** Switches to its column on tap, and is a drop target during a drag. */
export function StatusTile({
  status,
  itemCount,
  isSelected,
  onPress,
}: StatusTileProps): ReactElement {
  const { colors } = useTheme();
  const dropState = useDropState(status);
  const { foreground, background } = tones[getTone(dropState, isSelected)];
  const isAllowed = dropState === 'allowed';
  const isRefused = dropState === 'refused';
  return (
    <DropTarget listId={status} style={styles.target}>
      <Touchable
        role="tab"
        aria-label={`${STATUS_LABELS[status]}, ${formatCount(itemCount, 'item')}`}
        aria-selected={isSelected}
        onPress={onPress}
        style={[
          styles.tile,
          {
            backgroundColor: colors[background],
            borderColor: colors[isAllowed ? foreground : background],
          },
          isRefused && styles.refusedTile,
        ]}
      >
        <View style={styles.countRow}>
          {isAllowed || isRefused ? (
            <Icon
              name={isAllowed ? 'arrow-down-circle' : 'lock-closed'}
              size={isAllowed ? 20 : 16}
              color={foreground}
            />
          ) : (
            <>
              <StatusDot status={status} />
              <Text variant="subheading" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {itemCount}
              </Text>
            </>
          )}
        </View>
        <Text
          variant="caption"
          weight="medium"
          color={foreground}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.label}
        >
          {STATUS_LABELS[status]}
        </Text>
      </Touchable>
    </DropTarget>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1 },
  tile: {
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.control,
  },
  refusedTile: { opacity: 0.55 },
  countRow: { minHeight: 22, flexDirection: 'row', alignItems: 'center', gap: 5 },
  label: { fontSize: 11, letterSpacing: -0.2 },
});
