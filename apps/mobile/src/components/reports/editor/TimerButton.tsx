import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { formatRemainingTime, type Countdown } from '@/domain/countdown';
import { usePreference } from '@/hooks/usePreference';
import { useRemainingTime } from '@/hooks/useRemainingTime';
import { useToast } from '@/hooks/useToast';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/layout';
import { COMPACT_FONT_SCALE } from '@/theme/typography';

import { TimerSheet } from './TimerSheet';

interface ActiveTimerButtonProps {
  countdown: Countdown;
  onPress: () => void;
}

function ActiveTimerButton({ countdown, onPress }: ActiveTimerButtonProps): ReactElement {
  const showToast = useToast();
  const remainingMs = useRemainingTime(countdown, () => {
    void notificationAsync(NotificationFeedbackType.Warning);
    showToast({ message: 'Time’s up. Any last ideas?' });
  });
  const time = formatRemainingTime(remainingMs);
  const isPaused = countdown.state === 'paused';
  const color = remainingMs === 0 ? 'danger' : 'success';
  return (
    <Touchable
      aria-label={`Timer, ${time} left${isPaused ? ', paused' : ''}`}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name={isPaused ? 'pause' : 'timer-outline'} size={16} color={color} />
      <Text
        variant="label"
        color={color}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.time}
      >
        {time}
      </Text>
    </Touchable>
  );
}

export function TimerButton({ reportId }: { reportId: string }): ReactElement {
  const [countdowns, setCountdowns] = usePreference('countdownsByReportId');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const countdown = countdowns[reportId];
  const openSheet = (): void => setIsSheetVisible(true);
  return (
    <>
      {countdown ? (
        <ActiveTimerButton countdown={countdown} onPress={openSheet} />
      ) : (
        <IconButton
          icon="timer-outline"
          label="Set a timer"
          color="success"
          size={20}
          onPress={openSheet}
        />
      )}
      {isSheetVisible && (
        <TimerSheet
          countdown={countdown}
          onChange={(nextCountdown) => setCountdowns({ ...countdowns, [reportId]: nextCountdown })}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  // Poppins has no tabular digits, so a minimum width keeps the icon from shifting each second.
  time: { minWidth: 40 },
});
