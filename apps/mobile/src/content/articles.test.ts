import { ARTICLES, countWords } from './articles';

describe('ARTICLES', () => {
  it.each(ARTICLES)('"$title" has 300 to 500 words', ({ body }) => {
    expect(countWords(body)).toBeGreaterThanOrEqual(300);
    expect(countWords(body)).toBeLessThanOrEqual(500);
  });
});

describe('countWords', () => {
  it('ignores Markdown markers', () => {
    expect(countWords('## Two words\n\n1. **Three** more\n- words')).toBe(5);
  });
});
