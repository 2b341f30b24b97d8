import { FULL_PALETTE } from '@/domain/colors';

import { createUniqueEmail, type ActionItemDefinition } from '../../../dev/api/actionItems';
import type { ReportDefinition } from '../../../dev/api/reports';

const SENTENCE =
  'Before the night shift hands over, walk the whole line together and write down every fault. ';
const FIRST_NAMES = ['Maximiliana', 'Bo', 'Konstantinos', 'Zoë', 'Oluwaseun', 'Priya'];
const LAST_NAMES = ['Featherstonehaugh-Cholmondeley', 'Li', 'de la Cruz', 'Nguyễn', 'Okonkwo'];

const NAMES = LAST_NAMES.flatMap((last) => FIRST_NAMES.map((first) => `${first} ${last}`));

const createText = (length: number) => SENTENCE.repeat(25).slice(0, length).trim();

export const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Torre';

export const LONG_REPORT = {
  title: createText(120),
  problem: createText(400),
  facilitatorName: LONG_NAME,
  sections: ['Machines and their upkeep', 'Methods', 'Materials', 'People', 'Measures', 'Space'],
  participants: Object.fromEntries(NAMES.map((name, index) => [name, FULL_PALETTE[index]!.name])),
  ideas: [
    [NAMES[0]!, createText(300), 'Machines and their upkeep'],
    [NAMES[1]!, `https://example.com/${'maintenance'.repeat(9)}`],
    [NAMES[2]!, 'Öl → prüfen, gap <b>2</b> & 5'],
    ...NAMES.slice(3).map((name): [string, string] => [name, `An idea from ${name}`]),
  ],
} satisfies ReportDefinition;

export function createLongActionItem(reportId: string) {
  return {
    title: createText(120),
    description: createText(400),
    dueDate: '2020-12-24',
    reportId,
    assignees: NAMES.slice(0, 10).map((name, index) => ({
      email: createUniqueEmail('quality.assurance.night.shift'),
      name: index % 2 === 0 ? name : null,
    })),
    comments: [...Array.from({ length: 7 }, () => createText(40)), createText(300)],
  } satisfies ActionItemDefinition;
}
