import * as v from 'valibot';

import { LIMITS } from '@/types/limits.generated';

import { createTextSchema } from './fieldSchemas';

export interface TextRule {
  maxLength: number;
  schema: v.GenericSchema<string>;
}

function createTextRule(options: Parameters<typeof createTextSchema>[0]): TextRule {
  return { maxLength: options.maxLength, schema: createTextSchema(options) };
}

export const TEXT_RULES = {
  title: createTextRule({
    ...LIMITS.ReportCreate.title,
    requiredMessage: 'Give the report a title.',
  }),
  problem: createTextRule({ ...LIMITS.ReportCreate.problem, isMultiline: true }),
  facilitatorName: createTextRule(LIMITS.ReportCreate.facilitatorName),
  sectionLabel: createTextRule({
    ...LIMITS.ReportCreate.sections.items,
    requiredMessage: 'Type a name for the section.',
  }),
  participantName: createTextRule({
    ...LIMITS.ParticipantCreate.name,
    requiredMessage: 'Type a name.',
  }),
  idea: createTextRule({
    ...LIMITS.IdeaCreate.text,
    requiredMessage: 'Type the idea.',
    isMultiline: true,
  }),
};

export function getTextError(text: string, rule: TextRule): string | undefined {
  return v.safeParse(rule.schema, text).issues?.[0].message;
}
