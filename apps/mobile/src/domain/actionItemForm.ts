import { z } from 'zod';

import type { ActionItem } from '@/types/api';
import { LIMITS } from '@/types/limits.generated';

import { commitAssigneeText } from './assignees';
import { createTextSchema } from './fieldSchemas';
import { normalizeLine, truncateText } from './text';

const assigneeListSchema = z.object({
  entries: z.array(z.object({ email: z.string(), name: z.string().nullable() })),
  text: z.string(),
});

/** The shape of the form's values, which need not be valid yet. */
const formValuesSchema = z.object({
  title: z.string(),
  description: z.string(),
  assignees: assigneeListSchema,
  dueDate: z.string().nullable(),
  reportId: z.string().nullable(),
});

export const actionItemFormSchema = formValuesSchema.extend({
  title: createTextSchema({
    maxLength: LIMITS.ActionItemCreate.title.maxLength,
    requiredMessage: 'Say what needs to be done.',
  }),
  description: createTextSchema({
    maxLength: LIMITS.ActionItemCreate.description.maxLength,
    isMultiline: true,
  }),
  // An address that is typed but not yet a chip counts too.
  assignees: assigneeListSchema.transform((assigneeList, context) => {
    const { list, error } = commitAssigneeText(assigneeList);
    if (error !== undefined || list.entries.length === 0) {
      context.addIssue(error ?? 'Add at least one email address.');
    }
    return list.entries;
  }),
});

export type ActionItemFormValues = z.input<typeof actionItemFormSchema>;
export type ActionItemFields = z.output<typeof actionItemFormSchema>;

export function getTitleFromIdea(ideaText: string): string {
  return truncateText(normalizeLine(ideaText), LIMITS.ActionItemCreate.title.maxLength);
}

/** An idea that is too long for the title also fills the description, so that none of it is lost. */
export function createActionItemFields(
  ideaText: string,
  reportId: string | null,
): ActionItemFields {
  const title = getTitleFromIdea(ideaText);
  const description = title === normalizeLine(ideaText) ? '' : ideaText;
  return { title, description, dueDate: null, reportId, assignees: [] };
}

export function getActionItemFields(item: ActionItem): ActionItemFields {
  const { title, description, dueDate, reportId, assignments } = item;
  const assignees = assignments.map(({ email, name }) => ({ email, name }));
  return { title, description, dueDate, reportId, assignees };
}

export function toFormValues(fields: ActionItemFields): ActionItemFormValues {
  return { ...fields, assignees: { entries: fields.assignees, text: '' } };
}

export function pickChangedFields<Fields extends object>(
  initial: Fields,
  current: Fields,
): Partial<Fields> {
  const changes: Partial<Fields> = {};
  for (const key in current) {
    if (JSON.stringify(current[key]) !== JSON.stringify(initial[key])) changes[key] = current[key];
  }
  return changes;
}

/** A draft holds only the changed fields, so it cannot undo later edits to the others. */
export function serializeDraft(
  initialValues: ActionItemFormValues,
  values: ActionItemFormValues,
): string {
  const changes = pickChangedFields(initialValues, values);
  return Object.keys(changes).length > 0 ? JSON.stringify(changes) : '';
}

export function parseDraft(draft: string): Partial<ActionItemFormValues> {
  if (draft === '') return {};
  return formValuesSchema.partial().safeParse(JSON.parse(draft)).data ?? {};
}
