import type {
  ActionItem,
  AssignedItem,
  Assignment,
  Award,
  Comment,
  Idea,
  Participant,
  QuizAttempt,
  Report,
  User,
} from '@/types/api';

const USER_ID = 'user-1';
const TIMESTAMP = '2027-01-04T09:00:00.000Z';

let sequenceNumber = 0;

function createEntityId(entityName: string): string {
  return `${entityName}-${String(++sequenceNumber).padStart(6, '0')}`;
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: USER_ID,
    email: 'mei@example.com',
    displayName: 'Mei Tanaka',
    defaultColor: '#2563EB',
    emailVerifiedAt: null,
    remindersEnabled: false,
    timeZone: 'UTC',
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildReport(overrides: Partial<Report> = {}): Report {
  return {
    id: createEntityId('report'),
    ownerId: USER_ID,
    title: 'Reduce changeover time',
    problem: '',
    sessionDate: '2027-01-04',
    facilitatorName: 'Mei Tanaka',
    sections: [],
    status: 'draft',
    shareUrl: null,
    contributionLink: null,
    revision: 1,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    deletedAt: null,
    participants: [],
    ideas: [],
    ...overrides,
  };
}

export function buildParticipant(overrides: Partial<Participant> = {}): Participant {
  return {
    id: createEntityId('participant'),
    reportId: 'report',
    name: 'Ana Silva',
    color: '#DC2626',
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildIdea(overrides: Partial<Idea> = {}): Idea {
  return {
    id: createEntityId('idea'),
    reportId: 'report',
    participantId: 'participant',
    text: 'Stage the next die before the line stops',
    sectionLabel: null,
    position: sequenceNumber,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildAssignment(overrides: Partial<Assignment> = {}): Assignment {
  return {
    id: createEntityId('assignment'),
    actionItemId: 'actionItem',
    email: 'ana@example.com',
    name: null,
    lastEmailStatus: 'sent',
    lastEmailAt: TIMESTAMP,
    failedEmailJobId: null,
    isEmailDelayed: false,
    receiptConfirmedAt: null,
    workFinishedAt: null,
    ...overrides,
  };
}

export function buildComment(overrides: Partial<Comment> = {}): Comment {
  return {
    id: createEntityId('comment'),
    actionItemId: 'actionItem',
    authorId: USER_ID,
    text: 'The parts arrive on Friday',
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildActionItem(overrides: Partial<ActionItem> = {}): ActionItem {
  const id = overrides.id ?? createEntityId('actionItem');
  return {
    id,
    ownerId: USER_ID,
    reportId: null,
    title: 'Label the die cart',
    description: '',
    dueDate: null,
    status: 'todo',
    position: sequenceNumber,
    acknowledged: false,
    acknowledgedAt: null,
    workFinished: false,
    lastReminderAt: null,
    completedAt: null,
    revision: 1,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    deletedAt: null,
    assignments: [buildAssignment({ actionItemId: id })],
    comments: [],
    statusChanges: [],
    ...overrides,
  };
}

export function buildAssignedItem(overrides: Partial<AssignedItem> = {}): AssignedItem {
  return {
    id: createEntityId('assignedItem'),
    title: 'Check the belt tension',
    description: '',
    dueDate: null,
    status: 'in_progress',
    assignorName: 'Omar Haddad',
    assignorEmail: 'omar@example.com',
    workFinishedAt: null,
    createdAt: TIMESTAMP,
    comments: [],
    ...overrides,
  };
}

export function buildAward(overrides: Partial<Award> = {}): Award {
  return { code: 'first_report', earnedAt: null, progress: 0, threshold: 1, ...overrides };
}

export function buildQuizAttempt(overrides: Partial<QuizAttempt> = {}): QuizAttempt {
  return {
    id: createEntityId('quizAttempt'),
    score: 10,
    answers: [2, 0, 3, 1, 1, 3, 0, 2, 3, 0],
    takenAt: TIMESTAMP,
    ...overrides,
  };
}
