import { buildPdfFileName } from './fileName';

describe('buildPdfFileName', () => {
  it.each([
    ['Line 3/4: why?', 'Line 3 4 why 2027-03-01.pdf'],
    ['../100% "on-time" #1', '100 on-time 1 2027-03-01.pdf'],
    ['Maya’s Öl 检查', 'Mayas Öl 检查 2027-03-01.pdf'],
    ['🔧❤️', 'Brainstorm 2027-03-01.pdf'],
  ])('names the title %j %j', (title, expectedName) => {
    expect(buildPdfFileName({ title, sessionDate: '2027-03-01' })).toBe(expectedName);
  });

  it('stays under 255 bytes for a title of 120 four-byte letters', () => {
    const fileName = buildPdfFileName({ title: '𠮷'.repeat(120), sessionDate: '2027-03-01' });
    expect(new TextEncoder().encode(fileName).length).toBeLessThan(255);
  });
});
