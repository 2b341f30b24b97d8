import { buildParticipant, buildReport } from '@/testing/factories';

import { planNewParticipants } from './participantPlan';

const RED = '#DC2626';
const BLUE = '#2563EB';
const PURPLE = '#7C3AED';
const report = buildReport({ participants: [buildParticipant({ name: 'Maya', color: RED })] });

describe('planNewParticipants', () => {
  it('keeps a free color and replaces a used one', () => {
    const candidates = [
      { name: 'Dev', color: RED },
      { name: 'Lena', color: PURPLE },
    ];
    expect(planNewParticipants(report, candidates)).toEqual([
      { name: 'Dev', color: BLUE },
      { name: 'Lena', color: PURPLE },
    ]);
  });

  it('skips names that are present or repeated', () => {
    const candidates = [{ name: 'maya' }, { name: 'Dev' }, { name: 'DEV' }];
    expect(planNewParticipants(report, candidates)).toEqual([{ name: 'Dev', color: BLUE }]);
  });

  it('stops at 30 participants, all with distinct colors', () => {
    const candidates = Array.from({ length: 40 }, (_, index) => ({ name: `Person ${index}` }));
    const colors = planNewParticipants(report, candidates).map(({ color }) => color);
    expect(colors).toHaveLength(29);
    expect(new Set([RED, ...colors]).size).toBe(30);
  });
});
