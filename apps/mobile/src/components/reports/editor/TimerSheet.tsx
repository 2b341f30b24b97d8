import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/components/common/BottomSheet';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import {
  extendCountdown,
  formatRemainingTime,
  startCountdown,
  toggleCountdown,
  type Countdown,
} from '@/domain/countdown';
import { useRemainingTime } from '@/hooks/useRemainingTime';
import { spacing } from '@/theme/layout';
import { COMPACT_FONT_SCALE } from '@/theme/typography';

const DURATIONS_IN_MINUTES = [2, 5, 10, 15, 20, 30];

interface TimerSheetProps {
  countdown: Countdown | undefined;
  onChange: (countdown: Countdown | undefined) => void;
  onClose: () => void;
}

interface TimerControlsProps extends Pick<TimerSheetProps, 'onChange'> {
  countdown: Countdown;
}

function TimerControls({ countdown, onChange }: TimerControlsProps): ReactElement {
  const remainingMs = useRemainingTime(countdown);
  const isPaused = countdown.state === 'paused';
  return (
    <>
      <Text
        role="timer"
        variant="title"
        align="center"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.time}
      >
        {formatRemainingTime(remainingMs)}
      </Text>
      <View style={styles.grid}>
        <Button
          label="1 minute"
          aria-label="Add 1 minute"
          icon="add"
          variant="secondary"
          onPress={() => onChange(extendCountdown(countdown, millisecondsInMinute, Date.now()))}
          style={styles.cell}
        />
        <Button
          label={isPaused ? 'Resume' : 'Pause'}
          icon={isPaused ? 'play' : 'pause'}
          isDisabled={remainingMs === 0}
          onPress={() => onChange(toggleCountdown(countdown, Date.now()))}
          style={styles.cell}
        />
      </View>
      <Button label="Reset timer" variant="text" onPress={() => onChange(undefined)} />
    </>
  );
}

export function TimerSheet({ countdown, onChange, onClose }: TimerSheetProps): ReactElement {
  return (
    <BottomSheet isVisible title="Timer" onClose={onClose}>
      {countdown ? (
        <TimerControls countdown={countdown} onChange={onChange} />
      ) : (
        <>
          <Text variant="bodySmall" color="textSecondary">
            A short round keeps ideas coming. You can still add ideas when the time is up.
          </Text>
          <View style={styles.grid}>
            {DURATIONS_IN_MINUTES.map((minutes) => (
              <Button
                key={minutes}
                label={`${minutes} min`}
                variant="secondary"
                onPress={() => {
                  onChange(startCountdown(minutes * millisecondsInMinute, Date.now()));
                  onClose();
                }}
                style={styles.cell}
              />
            ))}
          </View>
        </>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  time: { fontSize: 56, lineHeight: 72 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexBasis: '30%', flexGrow: 1 },
});
