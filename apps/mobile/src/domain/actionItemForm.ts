import * as v from 'valibot';

import type { ActionItem } from '@/types/api';
import { LIMITS } from '@/types/limits.generated';

import { commitAssigneeText } from './assignees';
import { createTextSchema } from './fieldSchemas';
import { normalizeLine, truncateText } from './text';

const assigneeListSchema = v.object({
  entries: v.array(v.object({ email: v.string(), name: v.nullable(v.string()) })),
  text: v.string(),
});

/** The shape of the form's values, which need not be valid yet. */
const formValuesSchema = v.object({
  title: v.string(),
  description: v.string(),
  assignees: assigneeListSchema,
  dueDate: v.nullable(v.string()),
  reportId: v.nullable(v.string()),
});

export const actionItemFormSchema = v.object({
  ...formValuesSchema.entries,
  title: createTextSchema({
    maxLength: LIMITS.ActionItemCreate.title.maxLength,
    requiredMessage: 'Say what needs to be done.',
  }),
  description: createTextSchema({
    maxLength: LIMITS.ActionItemCreate.description.maxLength,
    isMultiline: true,
  }),
  // An address that is typed but not yet a chip counts too.
  assignees: v.pipe(
    assigneeListSchema,
    v.rawTransform(({ dataset, addIssue }) => {
      const { list, error } = commitAssigneeText(dataset.value);
      if (error !== undefined || list.entries.length === 0) {
        addIssue({ message: error ?? 'Add at least one email address.' });
      }
      return list.entries;
    }),
  ),
});

export type ActionItemFormValues = v.InferInput<typeof actionItemFormSchema>;
export type ActionItemFields = v.InferOutput<typeof actionItemFormSchema>;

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
  const result = v.safeParse(v.partial(formValuesSchema), JSON.parse(draft));
  return result.success ? result.output : {};
}
