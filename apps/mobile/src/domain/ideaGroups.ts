import type { Idea, Participant, Report } from '@/types/api';

import { getFirstName } from './text';

export type IdeaGrouping = 'order' | 'person' | 'section';

export type IdeaAuthor = Pick<Participant, 'id' | 'name' | 'color'>;

export interface AttributedIdea {
  idea: Idea;
  author: IdeaAuthor;
  /** The 1-based index in the report's order, which is the same in every grouping. */
  ordinal: number;
}

export interface IdeaGroup {
  key: string;
  title: string;
  entries: AttributedIdea[];
}

export interface Contribution {
  participant: Participant;
  ideaCount: number;
}

// Keeps an idea visible even if its participant is missing from the cached report.
const UNKNOWN_AUTHOR: IdeaAuthor = { id: 'unknown', name: 'Unknown', color: '#64748B' };

export function getIdeaAuthor(participants: readonly Participant[], idea: Idea): IdeaAuthor {
  return participants.find(({ id }) => id === idea.participantId) ?? UNKNOWN_AUTHOR;
}

/** Returns the first name of `participant`, or the whole name when another participant shares it. */
export function getShortName(
  participants: readonly Participant[],
  participant: Participant,
): string {
  const firstName = getFirstName(participant.name);
  const isShared = participants.some(
    (other) => other.id !== participant.id && getFirstName(other.name) === firstName,
  );
  return isShared ? participant.name : firstName;
}

export function getContributions(report: Report): Contribution[] {
  return report.participants.map((participant) => ({
    participant,
    ideaCount: report.ideas.filter((idea) => idea.participantId === participant.id).length,
  }));
}

function groupByPerson(report: Report, entries: AttributedIdea[]): IdeaGroup[] {
  return [...report.participants, UNKNOWN_AUTHOR].map(({ id, name }) => ({
    key: `person:${id}`,
    title: name,
    entries: entries.filter(({ author }) => author.id === id),
  }));
}

function groupBySection(report: Report, entries: AttributedIdea[]): IdeaGroup[] {
  return [
    ...report.sections.map((label) => ({
      key: `section:${label}`,
      title: label,
      entries: entries.filter(({ idea }) => idea.sectionLabel === label),
    })),
    {
      key: 'no-section',
      title: 'No section',
      entries: entries.filter(({ idea }) => !report.sections.includes(idea.sectionLabel ?? '')),
    },
  ];
}

/** Returns the non-empty groups of `report.ideas`, each in the report's order. */
export function groupIdeas(report: Report, grouping: IdeaGrouping): IdeaGroup[] {
  const entries = report.ideas.map((idea, index) => ({
    idea,
    author: getIdeaAuthor(report.participants, idea),
    ordinal: index + 1,
  }));
  const buildGroups: Record<IdeaGrouping, () => IdeaGroup[]> = {
    order: () => [{ key: 'all', title: 'All ideas', entries }],
    person: () => groupByPerson(report, entries),
    section: () => groupBySection(report, entries),
  };
  return buildGroups[grouping]().filter((group) => group.entries.length > 0);
}
