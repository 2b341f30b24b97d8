import { commitAssigneeText, filterSuggestions, isAssigneeTextComplete } from './assignees';

const commitText = (text: string) => commitAssigneeText({ entries: [], text });

describe('commitAssigneeText', () => {
  it('merges addresses that differ in case and surrounding spaces', () => {
    const { list } = commitText('Line.Lead@Example.com, \u00A0line.lead@example.com\u200B ');
    expect(list).toEqual({ entries: [{ email: 'line.lead@example.com', name: null }], text: '' });
  });

  it('reads a list with a name and mixed separators', () => {
    const { list } = commitText('Line Lead <lead@example.com>; qa@example.com, ops@example.com');
    expect(list.entries).toEqual([
      { email: 'lead@example.com', name: 'Line Lead' },
      { email: 'qa@example.com', name: null },
      { email: 'ops@example.com', name: null },
    ]);
  });

  it.each([
    ['"Novak, Sara" <sara@example.com>, tom@example.com', 'Novak, Sara'],
    ['Novak, Sara <sara@example.com>; tom@example.com;', 'Novak, Sara'],
    ['Sara Novak\tsara@example.com\r\n\r\ntom@example.com\r\n', 'Sara Novak'],
    ['Sara Novak (sara@example.com) tom@example.com.', 'Sara Novak'],
    ['- mailto:sara@example.com\n- tom@example.com', null],
    ['"sara@example.com" <sara@example.com>, <tom@example.com>', null],
  ])('reads two assignees from %j', (text, expectedName) => {
    expect(commitText(text).list).toEqual({
      entries: [
        { email: 'sara@example.com', name: expectedName },
        { email: 'tom@example.com', name: null },
      ],
      text: '',
    });
  });

  it('keeps invalid entries in the text and names the first', () => {
    const { list, error } = commitText('tom, qa@example.com, sara@example');
    expect(list).toEqual({
      entries: [{ email: 'qa@example.com', name: null }],
      text: 'tom; sara@example',
    });
    expect(error).toBe('“tom” is not an email address.');
  });

  it('keeps the eleventh address in the text', () => {
    const addresses = Array.from({ length: 11 }, (_, index) => `p${index}@example.com`);
    const { list, error } = commitText(addresses.join(' '));
    expect(list.entries).toHaveLength(10);
    expect(list.text).toBe('p10@example.com');
    expect(error).toBe('An action item can have up to 10 assignees.');
  });

  it('adds a name to an entry that has none', () => {
    const entries = [{ email: 'qa@example.com', name: null }];
    const { list } = commitAssigneeText({ entries, text: 'Jo <qa@example.com>' });
    expect(list.entries).toEqual([{ email: 'qa@example.com', name: 'Jo' }]);
  });
});

describe('isAssigneeTextComplete', () => {
  it.each([
    ['qa@example.com', 'qa@example.com,', true],
    ['', 'qa@example.com, ops@example.com', true],
    ['qa@example.c', 'qa@example.co', false],
    ['Sara', 'Sara ', false],
    ['qa@example, x', 'qa@example, ', false],
  ])('from %j to %j is %s', (previousText, text, expected) => {
    expect(isAssigneeTextComplete(previousText, text)).toBe(expected);
  });
});

describe('filterSuggestions', () => {
  const sara = { email: 'sn@example.com', name: 'Sara Novak' };
  const tom = { email: 'tom@example.com', name: null };

  it('matches the name in any case', () => {
    expect(filterSuggestions([sara, tom], { entries: [], text: ' NOVAK' })).toEqual([sara]);
  });

  it('omits assignees that are already entries', () => {
    expect(filterSuggestions([sara, tom], { entries: [sara], text: '' })).toEqual([tom]);
  });
});
