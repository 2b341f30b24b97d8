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
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Add idea' })));
}

beforeEach(mockScrollViewTag);
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('idea row renders', () => {
  it('mounts only the rows near the viewport of 500', async () => {
    const mountedTexts = await renderEditor(500);
    expect(mountedTexts).toContain('Idea 0');
    expect(mountedTexts.length).toBeLessThan(50);
  });

  it('renders no row while typing in a report of 500 ideas', async () => {
    await renderEditor(500);
    fireEvent.changeText(screen.getByLabelText('New idea'), 'O');
    fireEvent.changeText(screen.getByLabelText('New idea'), 'Oil');
    expect(takeRenderedTexts()).toEqual([]);
  });

  it('renders only the new row on Add', async () => {
    await renderEditor(3);
    await addIdea('First new');
    await addIdea('Second new');
    expect(takeRenderedTexts()).toEqual(['First new', 'Second new']);
  });

  it('renders no existing row when the 500th idea is added', async () => {
    await renderEditor(499);
    await addIdea('Last');
    expect(screen.getByRole('tab', { name: 'Ideas · 500' })).toBeOnTheScreen();
    expect(takeRenderedTexts().filter((text) => text !== 'Last')).toEqual([]);
  });
});
