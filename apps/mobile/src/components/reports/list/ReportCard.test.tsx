import { act } from '@testing-library/react-native';

import { enqueueMutation } from '@/store/thunks/sync';
import { createTestStore } from '@/testing/createTestStore';
import { buildActionItem, buildReport } from '@/testing/factories';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { ContributionBar } from '../ContributionBar';
import { ReportCard } from './ReportCard';

jest.mock('../ContributionBar', () => ({ ContributionBar: jest.fn(() => null) }));

it('does not render again when an action item of no report changes', async () => {
  const [report, item] = [buildReport(), buildActionItem({ reportId: null })];
  const store = createTestStore({ reports: [report], actionItems: [item] });
  renderWithProviders(<ReportCard report={report} matchingIdeas={[]} onPress={jest.fn()} />, {
    store,
  });

  await act(() =>
    store.dispatch(enqueueMutation({ type: 'actionItem/acknowledge', actionItemId: item.id })),
  );

  expect(ContributionBar).toHaveBeenCalledTimes(1);
});
