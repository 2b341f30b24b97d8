import { parseListItems, parseNames } from './pastedList';

describe('parseListItems', () => {
  it('splits on CRLF, skips blank lines and removes markers', () => {
    const text = '- Label the bins\r\n\r\n• Move the scanner\r\n  1. Film a changeover\r\n';
    expect(parseListItems(text)).toEqual([
      'Label the bins',
      'Move the scanner',
      'Film a changeover',
    ]);
  });

  it.each(['* Oil', '12) Oil', '(3) Oil', '•Oil', '–\u00a0Oil', '- [ ] Oil', '\u200b-\tOil'])(
    'removes the marker of %j',
    (line) => {
      expect(parseListItems(line)).toEqual(['Oil']);
    },
  );

  it.each(['1.5 mm shims', '-5 °C storage', '5S audit', '2027. A new layout'])(
    'keeps %j whole',
    (line) => {
      expect(parseListItems(line)).toEqual([line]);
    },
  );

  it('skips lines that hold only a marker', () => {
    expect(parseListItems('-\n2.\nOil')).toEqual(['Oil']);
  });
});

describe('parseNames', () => {
  it('splits on lines, commas, semicolons and tabs', () => {
    expect(parseNames('1. Maya  Ortiz\r\nDev, Lena;Tom\tJo,')).toEqual([
      'Maya Ortiz',
      'Dev',
      'Lena',
      'Tom',
      'Jo',
    ]);
  });

  it('drops the addresses of a recipient line', () => {
    expect(parseNames('Dev Rao <dev@example.com>; Lena <lena@example.com>')).toEqual([
      'Dev Rao',
      'Lena',
    ]);
  });
});
