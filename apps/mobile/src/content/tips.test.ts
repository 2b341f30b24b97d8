import { getFeaturedTip, TIPS } from './tips';

describe('getFeaturedTip', () => {
  it('returns the same tip for a whole local day', () => {
    expect(getFeaturedTip(new Date(2027, 2, 1, 0, 0))).toBe(
      getFeaturedTip(new Date(2027, 2, 1, 23, 59)),
    );
  });

  it('returns every tip once before it repeats one', () => {
    const featuredTips = TIPS.map((_, dayOffset) =>
      getFeaturedTip(new Date(2027, 11, 20 + dayOffset)),
    );

    expect(new Set(featuredTips)).toEqual(new Set(TIPS));
  });
});
