import { getTileLayout } from './tileLayout';

it('shows twelve tiles without scrolling in a window of 667 points', () => {
  expect(getTileLayout(12, { width: 343, height: 667 })).toMatchObject({
    columnCount: 6,
    visibleColumnCount: 6,
  });
});

it('uses one scrolling row when the keyboard leaves 400 points', () => {
  expect(getTileLayout(12, { width: 343, height: 400 })).toMatchObject({
    columnCount: 12,
    visibleColumnCount: 6,
  });
});
