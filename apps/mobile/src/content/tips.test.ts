import { toCalendarDate } from '@/domain/dates';

import { getFeaturedTip, TIPS } from './tips';

describe('getFeaturedTip', () => {
  it('returns every tip once before it repeats one', () => {
    const featuredTips = TIPS.map((_, dayOffset) =>
      getFeaturedTip(toCalendarDate(new Date(2027, 11, 20 + dayOffset))),
    );

    expect(new Set(featuredTips)).toEqual(new Set(TIPS));
  });
});
