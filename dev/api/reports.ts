import { randomUUID } from 'node:crypto';

import { FULL_PALETTE } from '@/domain/colors';
import { getToday } from '@/domain/dates';

import { getData, type ApiClient, type Schemas } from './client';

export interface ReportDefinition extends Partial<Omit<Schemas['ReportCreate'], 'id'>> {
  /** Palette color names, such as `Red`, by participant name. */
  participants?: Record<string, string>;
  ideas?: [participantName: string, text: string, sectionLabel?: string][];
  isComplete?: boolean;
}

function getPaletteHex(colorName: string): string {
  const color = FULL_PALETTE.find(({ name }) => name === colorName);
  if (!color) throw new Error(`colorName=${colorName} is not in the palette`);
  return color.hex;
}

export async function createReport(
  api: ApiClient,
  { participants = {}, ideas = [], isComplete, ...fields }: ReportDefinition = {},
): Promise<Schemas['Report']> {
  const id = randomUUID();
  const params = { path: { report_id: id } };
  await api.POST('/reports', {
    body: { id, title: 'Fewer picking errors', sessionDate: getToday(), ...fields },
  });

  const participantIds = new Map<string, string>();
  for (const [name, colorName] of Object.entries(participants)) {
    const body = { id: randomUUID(), name, color: getPaletteHex(colorName) };
    await api.POST('/reports/{report_id}/participants', { params, body });
    participantIds.set(name, body.id);
  }
  for (const [participantName, text, sectionLabel] of ideas) {
    const participantId = participantIds.get(participantName);
    if (!participantId) throw new Error(`participantName=${participantName} is not a participant`);
    const body = { id: randomUUID(), participantId, text, sectionLabel };
    await api.POST('/reports/{report_id}/ideas', { params, body });
  }

  if (isComplete) await api.POST('/reports/{report_id}/complete', { params });
  return getReport(api, id);
}

export function getReport(api: ApiClient, id: string): Promise<Schemas['Report']> {
  return getData(api.GET('/reports/{report_id}', { params: { path: { report_id: id } } }));
}
