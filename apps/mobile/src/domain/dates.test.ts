import { formatTimestamp, getDueLabel } from './dates';

const now = new Date(2027, 2, 1, 17, 0);

it.each([
  ['2027-02-27', '2 days late', 'overdue'],
  ['2027-02-28', '1 day late', 'overdue'],
  ['2027-03-01', 'Today', 'today'],
  ['2027-03-02', 'Tomorrow', 'upcoming'],
  ['2027-03-14', '14 Mar', 'upcoming'],
  ['2028-01-14', '14 Jan 2028', 'upcoming'],
])('labels dueDate=%s as %s', (dueDate, text, urgency) => {
  expect(getDueLabel(dueDate, now)).toEqual({ text, urgency });
});

it('becomes overdue at local midnight', () => {
  expect(getDueLabel('2027-03-01', new Date(2027, 2, 1, 23, 59)).urgency).toBe('today');
  expect(getDueLabel('2027-03-01', new Date(2027, 2, 2, 0, 0)).urgency).toBe('overdue');
});

it.each([
  [new Date(2027, 2, 1, 9, 5), 'Today, 09:05'],
  [new Date(2027, 1, 28, 23, 40), 'Yesterday, 23:40'],
  [new Date(2027, 0, 14, 9, 5), '14 Jan, 09:05'],
  [new Date(2026, 11, 31, 9, 5), '31 Dec 2026, 09:05'],
])('formats the timestamp %s as %s', (date, expectedText) => {
  expect(formatTimestamp(date.toISOString(), now)).toBe(expectedText);
});
