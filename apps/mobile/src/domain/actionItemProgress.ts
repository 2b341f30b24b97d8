import type { ActionItem } from '@/types/api';

import { formatCount } from './text';

export function countDoneItems(actionItems: readonly ActionItem[]): number {
  return actionItems.filter(({ status }) => status === 'done').length;
}

export function formatActionItemProgress(actionItems: readonly ActionItem[]): string {
  return `${countDoneItems(actionItems)} of ${formatCount(actionItems.length, 'action item')} done`;
}
