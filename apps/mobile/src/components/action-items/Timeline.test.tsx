import { screen } from '@testing-library/react-native';

import { IconTile } from '@/components/common/IconTile';
import { buildCommentTimeline } from '@/domain/timeline';
import { buildComment } from '@/testing/factories';
import { renderWithProviders } from '@/testing/renderWithProviders';
import { pressButton } from '@/testing/userActions';
import type { Comment } from '@/types/api';

import { Timeline } from './Timeline';

jest.mock('@/components/common/IconTile', () => ({ IconTile: jest.fn(() => null) }));

const comments = Array.from({ length: 40 }, () => buildComment({ text: 'Checked' }));

function buildTimeline(timelineComments: Comment[]) {
  return <Timeline events={buildCommentTimeline(timelineComments, 'You')} collapsedCount={6} />;
}

it('shows earlier events 30 at a time until none is hidden', async () => {
  renderWithProviders(buildTimeline(comments));

  await pressButton('Show 30 earlier');
  expect(screen.getAllByText('Checked')).toHaveLength(36);
  await pressButton('Show 4 earlier');

  expect(screen.getAllByText('Checked')).toHaveLength(40);
  expect(screen.queryByRole('button')).toBeNull();
});

it('renders only the new row when a comment is added', () => {
  const { rerender } = renderWithProviders(buildTimeline(comments));
  jest.mocked(IconTile).mockClear();

  rerender(buildTimeline([...comments, buildComment()]));

  expect(IconTile).toHaveBeenCalledTimes(1);
});
