import type { Participant, Report } from '@/types/api';
import { LIMITS } from '@/types/limits.generated';

import { getTextError, TEXT_RULES, type TextRule } from './reportSchemas';
import { formatCount, normalizeText } from './text';

export const UNTITLED_REPORT_TITLE = 'Untitled brainstorm';
const MAX_IDEA_COUNT = LIMITS.Report.ideas.maxItems;
export const MAX_PARTICIPANT_COUNT = LIMITS.Report.participants.maxItems;
export const MAX_SECTION_COUNT = LIMITS.ReportCreate.sections.maxItems;

export const SECTION_SETS: readonly (readonly string[])[] = [
  ['People', 'Process', 'Equipment'],
  ['Safety', 'Quality', 'Delivery', 'Cost'],
  ['Start', 'Stop', 'Continue'],
  ['People', 'Machine', 'Method', 'Material'],
];

export function includesName(names: readonly string[], name: string): boolean {
  return names.some((otherName) => otherName.toLowerCase() === name.toLowerCase());
}

/** Returns `names` without repeats and without `existingNames`, ignoring letter case. */
export function filterNewNames(
  names: readonly string[],
  existingNames: readonly string[],
): string[] {
  return names.filter(
    (name, index) => !includesName([...existingNames, ...names.slice(0, index)], name),
  );
}

function getEntriesError(entries: readonly string[], rule: TextRule): string | undefined {
  if (entries.length <= 1) return getTextError(entries[0] ?? '', rule);
  const errors = entries.map((entry) => getTextError(entry, rule));
  const invalidIndex = errors.findIndex((error) => error !== undefined);
  return invalidIndex === -1 ? undefined : `Number ${invalidIndex + 1}: ${errors[invalidIndex]}`;
}

function getCapacityError(
  counts: { current: number; added: number; max: number },
  pluralNoun: string,
): string | undefined {
  const freeCount = counts.max - counts.current;
  if (counts.added <= freeCount) return undefined;
  const limitSentence = `A report holds up to ${counts.max} ${pluralNoun}.`;
  return freeCount > 0
    ? `${limitSentence} There is room for ${freeCount} more, and this list has ${counts.added}.`
    : `${limitSentence} This one is full.`;
}

export function getAddIdeasError(report: Report, texts: readonly string[]): string | undefined {
  const counts = { current: report.ideas.length, added: texts.length, max: MAX_IDEA_COUNT };
  return getCapacityError(counts, 'ideas') ?? getEntriesError(texts, TEXT_RULES.idea);
}

export function getParticipantNames(report: Report): string[] {
  return report.participants.map(({ name }) => name);
}

const DUPLICATE_PARTICIPANT_MESSAGE =
  'That name is already here. Add a last name or an initial to tell them apart.';

/** A list may repeat names that the report has; the caller skips them with `filterNewNames`. */
export function getAddParticipantsError(
  report: Report,
  names: readonly string[],
): string | undefined {
  const added = filterNewNames(names, getParticipantNames(report)).length;
  const counts = { current: report.participants.length, added, max: MAX_PARTICIPANT_COUNT };
  return (
    getEntriesError(names, TEXT_RULES.participantName) ??
    (added === 0 ? DUPLICATE_PARTICIPANT_MESSAGE : getCapacityError(counts, 'people'))
  );
}

export function getRenameParticipantError(
  otherParticipants: readonly Participant[],
  name: string,
): string | undefined {
  const otherNames = otherParticipants.map((participant) => participant.name);
  return includesName(otherNames, name) ? DUPLICATE_PARTICIPANT_MESSAGE : undefined;
}

export function getSectionLabelError(
  otherLabels: readonly string[],
  label: string,
): string | undefined {
  return includesName(otherLabels, label)
    ? 'This report already has that section.'
    : getTextError(label, TEXT_RULES.sectionLabel);
}

/** `pendingIdeaText` is typed into the add bar but not added yet. */
export function getCompleteRefusal(report: Report, pendingIdeaText: string): string | undefined {
  if (normalizeText(pendingIdeaText) !== '')
    return 'One idea is still being typed. Add it or clear it first.';
  return report.ideas.length === 0
    ? 'Add at least one idea before you mark the report complete.'
    : undefined;
}

export function getDeleteIdeaRefusal(report: Report): string | undefined {
  return report.status === 'complete' && report.ideas.length === 1
    ? 'A complete report keeps at least one idea, so this one can’t be deleted.'
    : undefined;
}

export function getDeleteParticipantRefusal(
  report: Report,
  participantId: string,
): string | undefined {
  const ideaCount = report.ideas.filter((idea) => idea.participantId === participantId).length;
  return ideaCount > 0
    ? `To remove this person, first delete their ${formatCount(ideaCount, 'idea')} or credit someone else.`
    : undefined;
}
