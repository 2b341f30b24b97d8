import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { getCardStates, getFailedEmailJobIds } from '@/domain/cardSummary';
import { useEnqueueMutation } from '@/hooks/useEnqueueMutation';
import { useToast } from '@/hooks/useToast';
import { type Tone, tones } from '@/theme/colors';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/layout';
import { useTheme } from '@/theme/useTheme';
import type { ActionItem } from '@/types/api';

interface ShortcutProps {
  label: string;
  icon: IconName;
  tone: Tone;
  onPress: () => Promise<unknown>;
}

function Shortcut({ label, icon, tone, onPress }: ShortcutProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <Touchable
      aria-label={label}
      onPress={() => void onPress()}
      style={[styles.shortcut, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={16} color={foreground} />
      <Text variant="label" color={foreground} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** The actions that a card is waiting for, one tap away at its foot. */
export function CardShortcuts({ item }: { item: ActionItem }): ReactElement {
  const enqueueMutation = useEnqueueMutation();
  const showToast = useToast();
  const actionItemId = item.id;
  const failedEmailJobIds = getFailedEmailJobIds(item);

  async function resendEmails(): Promise<void> {
    const results = await Promise.all(
      failedEmailJobIds.map((emailJobId) =>
        enqueueMutation({ type: 'actionItem/resendEmail', actionItemId, emailJobId }),
      ),
    );
    if (results.every(Boolean)) showToast({ message: 'The email will be sent again.' });
  }

  return (
    <>
      {getCardStates(item).includes('receiptConfirmed') && (
        <Shortcut
          label="Mark acknowledged"
          icon="checkmark-circle"
          tone="primary"
          onPress={() => enqueueMutation({ type: 'actionItem/acknowledge', actionItemId })}
        />
      )}
      {failedEmailJobIds.length > 0 && (
        <Shortcut
          label="Email not delivered – resend"
          icon="alert-circle"
          tone="danger"
          onPress={resendEmails}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
  },
  label: { flexShrink: 1 },
});
