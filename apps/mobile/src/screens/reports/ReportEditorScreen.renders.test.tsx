import { act, fireEvent, screen } from '@testing-library/react-native';

import { IdeaCard } from '@/components/reports/IdeaCard';
import { createTestStore } from '@/testing/createTestStore';
import { buildIdea, buildParticipant, buildReport } from '@/testing/factories';
import { mockScrollViewTag } from '@/testing/mockScrollViewTag';
import { renderScreen } from '@/testing/renderWithProviders';

import { ReportEditorScreen } from './ReportEditorScreen';

jest.mock('@/components/reports/IdeaCard', () => ({ IdeaCard: jest.fn(() => null) }));

/** Returns the text of each idea that rendered since the previous call. */
function takeRenderedTexts() {
  const texts = jest.mocked(IdeaCard).mock.calls.map(([{ idea }]) => idea.text);
  jest.mocked(IdeaCard).mockClear();
  return texts;
}

async function renderEditor(ideaCount: number) {
  const participant = buildParticipant();
  const ideas = Array.from({ length: ideaCount }, (_, index) =>
    buildIdea({ participantId: participant.id, text: `Idea ${index}` }),
  );
  const report = buildReport({ participants: [participant], ideas });
  renderScreen('ReportEditor', ReportEditorScreen, {
    store: createTestStore({ reports: [report] }),
    params: { reportId: report.id },
  });
  await act(() => jest.advanceTimersByTimeAsync(100));
  return takeRenderedTexts();
}

async function addIdea(text: string) {
  fireEvent.changeText(screen.getByLabelText('New idea'), text);
  await act(async () => fireEvent.press(screen.getByLabelText('Add idea')));
}

beforeEach(mockScrollViewTag);
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

// Jest has no layout, so the list mounts every row and a needless render of any of them shows.
describe('idea row renders', () => {
  it('renders no row while typing', async () => {
    expect(await renderEditor(30)).toContain('Idea 0');
    fireEvent.changeText(screen.getByLabelText('New idea'), 'O');
    fireEvent.changeText(screen.getByLabelText('New idea'), 'Oil');
    expect(takeRenderedTexts()).toEqual([]);
  });

  it('renders only the new row when an idea is added', async () => {
    await renderEditor(30);
    await addIdea('Last');
    await act(() => jest.advanceTimersByTimeAsync(100));
    expect(takeRenderedTexts()).toEqual(['Last']);
  });
});
