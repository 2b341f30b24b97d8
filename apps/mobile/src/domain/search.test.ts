import { createSearchIndex } from './search';

it('reads the text of an entity once for any number of queries', () => {
  const getText = jest.fn(({ title }: { title: string }) => title);
  const index = createSearchIndex(getText);
  const entity = { title: 'Café tables' };

  const results = ['cafe', 'tables CAFÉ', 'chairs'].map((query) =>
    index.createMatcher(query)(entity),
  );

  expect(results).toEqual([true, true, false]);
  expect(getText).toHaveBeenCalledTimes(1);
});
