import { moveBefore, UNASSIGNED_POSITION } from '@/domain/positions';
import type { Idea, Report } from '@/types/api';

import { appendIfAbsent, assignChanges, findById, removeById, updateById } from './collections';
import type { MutationOfType, ReportMutation } from './mutations';
import type { UserData } from './userData';

function createReport(mutation: MutationOfType<'report/create'>, ownerId: string): Report {
  return {
    id: mutation.reportId,
    ownerId,
    title: mutation.title,
    problem: mutation.problem,
    sessionDate: mutation.sessionDate,
    facilitatorName: mutation.facilitatorName,
    sections: mutation.sections,
    status: 'draft',
    shareUrl: null,
    contributionLink: null,
    revision: 0,
    createdAt: mutation.updatedAt,
    updatedAt: mutation.updatedAt,
    deletedAt: null,
    participants: [],
    ideas: [],
  };
}

/** Gives `idea` the section `label`, or none if the report has no such section. */
function assignSection(idea: Idea, label: string | null, sections: string[]): Idea {
  const sectionLabel = label !== null && sections.includes(label) ? label : null;
  return sectionLabel === idea.sectionLabel ? idea : { ...idea, sectionLabel };
}

function updateReport(report: Report, mutation: MutationOfType<'report/update'>): Report {
  const { sectionRenames = [], ...changes } = mutation.changes;
  const updatedReport = assignChanges(report, { ...changes, updatedAt: mutation.updatedAt });
  const { sections } = changes;
  if (!sections) return updatedReport;
  const ideas = report.ideas.map((idea) => {
    const rename = sectionRenames.find(({ from }) => from === idea.sectionLabel);
    return assignSection(idea, rename?.to ?? idea.sectionLabel, sections);
  });
  return { ...updatedReport, ideas };
}

function addIdea(report: Report, mutation: MutationOfType<'idea/create'>): Report {
  const { ideaId: id, participantId, text, sectionLabel, beforeId, updatedAt } = mutation;
  // Screens rely on every idea having a participant. The server rejects this write as well.
  if (findById(report.ideas, id) || !findById(report.participants, participantId)) return report;
  const idea: Idea = {
    id,
    reportId: report.id,
    participantId,
    text,
    sectionLabel: null,
    position: UNASSIGNED_POSITION,
    createdAt: updatedAt,
    updatedAt,
  };
  const ideas = report.ideas.concat(assignSection(idea, sectionLabel, report.sections));
  return { ...report, ideas: beforeId ? moveBefore(ideas, id, beforeId) : ideas };
}

function updateIdea(report: Report, mutation: MutationOfType<'idea/update'>): Report {
  const { ideaId, updatedAt } = mutation;
  const { beforeId, ...changes } = mutation.changes;
  if (changes.participantId && !findById(report.participants, changes.participantId)) return report;
  const ideas = updateById(report.ideas, ideaId, (idea) => {
    const updatedIdea = assignChanges(idea, { ...changes, updatedAt });
    return assignSection(updatedIdea, updatedIdea.sectionLabel, report.sections);
  });
  return { ...report, ideas: beforeId === undefined ? ideas : moveBefore(ideas, ideaId, beforeId) };
}

function changeReport(report: Report, mutation: ReportMutation): Report {
  const { updatedAt } = mutation;
  switch (mutation.type) {
    case 'report/create':
      return report;
    case 'report/update':
      return updateReport(report, mutation);
    case 'report/complete':
      return { ...report, status: 'complete', contributionLink: null, updatedAt };
    case 'report/delete':
      return { ...report, deletedAt: updatedAt, shareUrl: null, contributionLink: null, updatedAt };
    case 'report/restore':
      return { ...report, deletedAt: null, updatedAt };
    case 'participant/create': {
      const { participantId: id, name, color } = mutation;
      const participant = { id, reportId: report.id, name, color, updatedAt };
      return { ...report, participants: appendIfAbsent(report.participants, participant) };
    }
    case 'participant/update': {
      const participants = updateById(report.participants, mutation.participantId, (participant) =>
        assignChanges(participant, { ...mutation.changes, updatedAt }),
      );
      return { ...report, participants };
    }
    case 'participant/delete':
      return report.ideas.some((idea) => idea.participantId === mutation.participantId)
        ? report
        : { ...report, participants: removeById(report.participants, mutation.participantId) };
    case 'idea/create':
      return addIdea(report, mutation);
    case 'idea/update':
      return updateIdea(report, mutation);
    case 'idea/delete':
      return { ...report, ideas: removeById(report.ideas, mutation.ideaId) };
  }
}

export function applyReportMutation(data: UserData, mutation: ReportMutation): UserData {
  const { reportId } = mutation;
  if (mutation.type === 'report/create') {
    const report = createReport(mutation, data.user?.id ?? '');
    return { ...data, reports: appendIfAbsent(data.reports, report) };
  }
  const reports = updateById(data.reports, reportId, (report) => changeReport(report, mutation));
  if (mutation.type !== 'report/delete') return { ...data, reports };
  const actionItems = data.actionItems.map((item) =>
    item.reportId === reportId ? { ...item, reportId: null } : item,
  );
  return { ...data, reports, actionItems };
}
