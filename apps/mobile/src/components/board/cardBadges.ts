import type { IconName } from '@/components/common/Icon';
import { type CardState, formatAssigneeNames, getCardStates } from '@/domain/cardSummary';
import type { Tone } from '@/theme/colors';
import type { ActionItem } from '@/types/api';

export interface CardBadge {
  label: string;
  tone: Tone;
  icon: IconName;
}

const STATE_BADGES: Record<CardState, CardBadge> = {
  notAcknowledged: { label: 'Not acknowledged', tone: 'warning', icon: 'time-outline' },
  receiptConfirmed: { label: '“I’ve got it”', tone: 'primary', icon: 'hand-left-outline' },
  acknowledged: { label: 'Acknowledged', tone: 'success', icon: 'checkmark' },
  workFinished: { label: 'Work finished', tone: 'success', icon: 'flag-outline' },
  sentBack: { label: 'Sent back', tone: 'warning', icon: 'arrow-undo-outline' },
  emailDelayed: { label: 'Email delayed', tone: 'warning', icon: 'mail-outline' },
};

const UNSYNCED_BADGE: CardBadge = {
  label: 'Waiting to sync',
  tone: 'neutral',
  icon: 'cloud-offline-outline',
};

export function getCardBadges(item: ActionItem, isUnsynced: boolean): CardBadge[] {
  const badges = getCardStates(item).map((state) => {
    const badge = STATE_BADGES[state];
    if (state !== 'receiptConfirmed') return badge;
    const confirmedAssignments = item.assignments.filter(
      (assignment) => assignment.receiptConfirmedAt,
    );
    return { ...badge, label: `${badge.label} from ${formatAssigneeNames(confirmedAssignments)}` };
  });
  return isUnsynced ? [...badges, UNSYNCED_BADGE] : badges;
}
