import { buildActionItem, buildReport } from '@/testing/factories';

import { listDeletedEntries } from './deletedEntries';

const now = new Date('2027-01-31T12:00:00Z');

describe('listDeletedEntries', () => {
  it('lists both kinds, most recently deleted first, with their remaining days', () => {
    const report = buildReport({ deletedAt: '2027-01-01T13:00:00Z' });
    const actionItem = buildActionItem({ deletedAt: '2027-01-31T11:00:00Z' });
    expect(listDeletedEntries([report], [actionItem], now)).toMatchObject([
      { kind: 'actionItem', id: actionItem.id, remainingDayCount: 30 },
      { kind: 'report', id: report.id, remainingDayCount: 1 },
    ]);
  });

  it('omits a cached entity that is past the retention period', () => {
    const report = buildReport({ deletedAt: '2027-01-01T11:00:00Z' });
    expect(listDeletedEntries([report], [], now)).toEqual([]);
  });
});
