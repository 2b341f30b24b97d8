import { getPagerLayout } from './pagerLayout';

it('shows one column on a phone and ends the last page at the end of the content', () => {
  expect(getPagerLayout(390)).toEqual({
    pageWidth: 346,
    visibleColumnCount: 1,
    pageOffsets: [0, 346, 692, 1010],
  });
});

it('shows two columns on a tablet in portrait', () => {
  expect(getPagerLayout(768)).toEqual({
    pageWidth: 362,
    visibleColumnCount: 2,
    pageOffsets: [0, 362, 696],
  });
});

it('has a single page when all four columns fit', () => {
  expect(getPagerLayout(1180)).toEqual({ pageWidth: 291, visibleColumnCount: 4, pageOffsets: [0] });
});
