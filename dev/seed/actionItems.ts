import type { ActionItemDefinition } from '../api/actionItems';
import { DEV, JO, LENA, MAYA, SARA, TOM, UNREACHABLE_ASSIGNEE } from './people';
import { CHANGEOVER_REPORT, LOADING_DOCK_REPORT, PICKING_REPORT, type SeedReport } from './reports';

export interface SeedActionItem extends ActionItemDefinition {
  ageDays: number;
  /** Negative when the item is overdue. */
  dueInDays?: number;
  report?: SeedReport;
  /** The assignee with a test login has tapped "Work finished". */
  isWorkFinished?: boolean;
  sendBackComment?: string;
}

export const FACILITATOR_ITEMS: SeedActionItem[] = [
  {
    title: 'Put a photo on every bin in aisle 4',
    description: 'Photograph each part on a white sheet, next to a ruler.',
    report: PICKING_REPORT,
    assignees: [JO, SARA],
    ageDays: 4,
    dueInDays: 4,
    isAcknowledged: true,
  },
  {
    title: 'Move the scanner next to packing',
    report: PICKING_REPORT,
    assignees: [DEV],
    ageDays: 8,
    dueInDays: -2,
    comments: ['Dev is away until Monday.', 'IT says the cable reaches bench 2.'],
  },
  {
    title: 'Order quick-release clamps',
    description: 'Four for the press on line 3. Get two quotes first.',
    report: CHANGEOVER_REPORT,
    assignees: [UNREACHABLE_ASSIGNEE],
    ageDays: 1,
    dueInDays: 12,
  },
  {
    title: 'Write the buddy checklist',
    report: PICKING_REPORT,
    assignees: [LENA],
    ageDays: 5,
    dueInDays: 19,
    isAcknowledged: true,
    comments: ['One page at most, with pictures.'],
  },
  {
    title: 'Film one changeover',
    description: 'Ask the crew first, and keep the clock in the picture.',
    report: CHANGEOVER_REPORT,
    assignees: [DEV, LENA],
    ageDays: 2,
    dueInDays: 0,
    status: 'in_progress',
  },
  {
    title: 'Try colored totes for one week',
    report: PICKING_REPORT,
    assignees: [SARA],
    ageDays: 8,
    dueInDays: 1,
    status: 'in_progress',
    isWorkFinished: true,
  },
  {
    title: 'Light the bottom shelves',
    report: PICKING_REPORT,
    assignees: [SARA],
    ageDays: 7,
    dueInDays: 6,
    status: 'in_review',
    sendBackComment: 'Aisles 1 to 3 look great. Aisle 4 is still dark at the far end.',
  },
  {
    title: 'Move look-alike parts two aisles apart',
    description: 'Start with the M6 and M8 bolts. Update the bin labels as you go.',
    report: PICKING_REPORT,
    assignees: [SARA],
    ageDays: 9,
    dueInDays: 8,
    status: 'in_review',
    isWorkFinished: true,
    comments: ['Check bins 14 and 15 on the next walk.'],
  },
  { title: 'Book the first-aid refresher', assignees: [JO], ageDays: 6, status: 'in_review' },
  {
    title: 'Paint the walkway to the dock',
    report: LOADING_DOCK_REPORT,
    assignees: [TOM],
    ageDays: 26,
    dueInDays: -14,
    status: 'done',
  },
  {
    title: 'Hang a convex mirror at door 2',
    report: LOADING_DOCK_REPORT,
    assignees: [LENA],
    ageDays: 25,
    dueInDays: -12,
    status: 'done',
  },
  {
    title: 'Set up the near-miss box',
    report: LOADING_DOCK_REPORT,
    assignees: [SARA],
    ageDays: 20,
    status: 'done',
    isWorkFinished: true,
  },
  {
    title: 'Print pick lists in walking order',
    report: PICKING_REPORT,
    assignees: [JO, DEV],
    ageDays: 9,
    dueInDays: -1,
    status: 'done',
  },
];

/** Created by the assignee's account, so that the facilitator's "Assigned to me" has an item. */
export const ASSIGNEE_ITEMS: SeedActionItem[] = [
  {
    title: 'Approve the budget for bin labels',
    description: 'The quote covers 600 labels and a spare printer ribbon.',
    assignees: [MAYA],
    ageDays: 3,
    dueInDays: 3,
    status: 'in_progress',
  },
];
