import type { ReportDefinition } from '../api/reports';
import { DEV, JO, LENA, MAYA, SARA, TOM } from './people';

export interface SeedReport extends ReportDefinition {
  ageDays: number;
}

export const LOADING_DOCK_REPORT: SeedReport = {
  title: 'A safer loading dock',
  problem: 'Forklifts and people share one doorway. How do we keep them apart?',
  ageDays: 27,
  isComplete: true,
  participants: { [TOM.name]: 'Amber', [LENA.name]: 'Green', [SARA.name]: 'Purple' },
  ideas: [
    [TOM.name, 'Paint a walkway from the office to the dock'],
    [LENA.name, 'Hang a convex mirror at door 2'],
    [SARA.name, 'Reopen the side door for people on foot'],
    [TOM.name, 'Blue warning lights on every forklift'],
    [SARA.name, 'Let drivers wait in a room with coffee, not on the dock'],
    [LENA.name, 'No forklift traffic during the shift change'],
    [TOM.name, 'Move the empty pallets away from the corner'],
    [SARA.name, 'A box for near misses, with no names asked'],
    [LENA.name, 'Everyone rides along once to see the blind spots'],
  ],
};

export const PICKING_REPORT: SeedReport = {
  title: 'Fewer picking errors',
  problem: 'One order in 40 ships with a wrong item. What would make the wrong pick hard to do?',
  ageDays: 9,
  isComplete: true,
  sections: ['Layout', 'Training', 'Checks'],
  participants: {
    [SARA.name]: 'Purple',
    [JO.name]: 'Teal',
    [DEV.name]: 'Blue',
    [MAYA.name]: 'Red',
    [LENA.name]: 'Green',
  },
  ideas: [
    [SARA.name, 'Move look-alike parts two aisles apart', 'Layout'],
    [JO.name, 'A photo of the part on every bin', 'Layout'],
    [DEV.name, 'Put the scanner next to packing', 'Layout'],
    [MAYA.name, 'Pair new pickers for their first week', 'Training'],
    [LENA.name, 'Weigh each box and compare it with the order', 'Checks'],
    [SARA.name, 'Brighter lights over the bottom shelves', 'Layout'],
    [JO.name, 'Print the pick list in walking order', 'Layout'],
    [DEV.name, 'Show yesterday’s wrong picks at the morning meeting', 'Training'],
    [SARA.name, 'One tote per order, each in its own color', 'Checks'],
    [LENA.name, 'Let pickers spend a day on returns', 'Training'],
    [JO.name, 'Make the last three digits of the part number bigger', 'Layout'],
    [MAYA.name, 'Ask the supplier to bag bolts in tens', 'Checks'],
    [SARA.name, 'A bin lid that opens only for the right barcode', 'Checks'],
    [DEV.name, 'No phone calls to pickers in mid-order', 'Training'],
  ],
};

export const CHANGEOVER_REPORT: SeedReport = {
  title: 'Shorter changeovers on line 3',
  problem: 'Why does a changeover take 48 minutes?',
  ageDays: 2,
  participants: {
    [MAYA.name]: 'Red',
    [DEV.name]: 'Blue',
    [LENA.name]: 'Green',
    [TOM.name]: 'Amber',
  },
  ideas: [
    [LENA.name, 'Stage the next die before the line stops'],
    [MAYA.name, 'Swap bolts for quick-release clamps'],
    [DEV.name, 'Film one changeover and watch it together on Friday'],
    [TOM.name, 'A shadow board next to the press'],
    [LENA.name, 'Two people, one checklist each'],
    [MAYA.name, 'Pre-heat the mold overnight'],
    [DEV.name, 'Mark the settings for each product on the dials'],
    [TOM.name, 'Give every die the same height'],
    [LENA.name, 'Run light colors before dark ones, so we clean less'],
    [DEV.name, 'Invite a racing pit crew to watch us'],
    [LENA.name, 'Keep a second cart just for the die coming out'],
  ],
};

export const SEED_REPORTS = [LOADING_DOCK_REPORT, PICKING_REPORT, CHANGEOVER_REPORT];
