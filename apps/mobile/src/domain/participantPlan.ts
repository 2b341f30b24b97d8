import type { Report } from '@/types/api';

import { findFreeColor } from './colors';
import { getParticipantNames, includesName, MAX_PARTICIPANT_COUNT } from './reportRules';

export interface ParticipantCandidate {
  name: string;
  /** Kept when no other participant has it. */
  color?: string;
}

/** Returns the candidates that `report` lacks and has room for, each with a unique color. */
export function planNewParticipants(
  report: Report,
  candidates: readonly ParticipantCandidate[],
): Required<ParticipantCandidate>[] {
  const names = getParticipantNames(report);
  const usedColors = report.participants.map(({ color }) => color);
  const plannedParticipants = [];
  for (const { name, color: preferredColor } of candidates) {
    const color = findFreeColor(usedColors, preferredColor);
    if (color === undefined || names.length >= MAX_PARTICIPANT_COUNT) break;
    if (includesName(names, name)) continue;
    names.push(name);
    usedColors.push(color);
    plannedParticipants.push({ name, color });
  }
  return plannedParticipants;
}
