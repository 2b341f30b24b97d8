import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { selectReportById } from '@/store/selectors/entities';
import { createTestStore } from '@/testing/createTestStore';
import { buildIdea, buildParticipant, buildReport } from '@/testing/factories';
import { mockScrollViewTag } from '@/testing/mockScrollViewTag';
import { MemoryStorage } from '@/testing/MemoryStorage';
import { renderScreen } from '@/testing/renderWithProviders';
import { enterText, pressButton, pressControl } from '@/testing/userActions';
import type { Report } from '@/types/api';

import { ReportEditorScreen } from './ReportEditorScreen';

const maya = buildParticipant({ name: 'Maya Ortiz', color: '#DC2626' });
const dev = buildParticipant({ name: 'Dev Rao', color: '#7C3AED' });

function renderEditor(overrides: Partial<Report> = {}, otherReports: Report[] = []) {
  const report = buildReport({ participants: [maya, dev], ...overrides });
  const store = createTestStore({ reports: [report, ...otherReports] });
  const openEditor = () =>
    renderScreen('ReportEditor', ReportEditorScreen, { store, params: { reportId: report.id } });
  openEditor();
  return { store, openEditor, getReport: () => selectReportById(store.getState(), report.id) };
}

async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

beforeEach(mockScrollViewTag);
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('details', () => {
  it('saves the title during typing and keeps its trailing space in the field', async () => {
    const { getReport } = renderEditor({ participants: [] });
    await enterText('Title', 'Fewer errors ');
    await advanceTime(1000);
    expect(getReport()?.title).toBe('Fewer errors');
    expect(screen.getByLabelText('Title')).toHaveProp('value', 'Fewer errors ');
  });

  it('keeps no draft of saved text, which could overwrite a later edit', async () => {
    const { store } = renderEditor({ participants: [] });
    await enterText('Title', 'Fewer errors ');
    await advanceTime(1000);
    expect(store.getState().drafts).toEqual({});
  });

  it('saves the last edit when the tab is left before the delay', async () => {
    const { getReport } = renderEditor({ participants: [] });
    await enterText('Problem statement', 'Why?');
    await pressControl('tab', /^People/);
    expect(getReport()?.problem).toBe('Why?');
  });

  it('keeps an invalid title as a draft with its error', async () => {
    const { getReport, openEditor } = renderEditor({ participants: [], title: 'Saved' });
    await enterText('Title', 'a'.repeat(121));
    screen.unmount();
    openEditor();
    await advanceTime(1000);
    expect(screen.getByText('Use 120 characters or fewer.')).toBeVisible();
    expect(getReport()?.title).toBe('Saved');
  });

  it('moves ideas along with a renamed section', async () => {
    const idea = buildIdea({ participantId: maya.id, sectionLabel: 'Tools' });
    const { getReport } = renderEditor({ sections: ['Tools'], ideas: [idea] });
    await pressControl('tab', 'Details');
    await pressButton('Edit section Tools');
    await enterText('Section name', 'Equipment');
    await pressButton('Done');
    expect(getReport()?.ideas[0]?.sectionLabel).toBe('Equipment');
  });
});

describe('people', () => {
  it('adds the user in their default color', async () => {
    const { getReport } = renderEditor({ participants: [] });
    await pressControl('tab', /^People/);
    await pressButton('Add me');
    expect(getReport()?.participants).toMatchObject([{ name: 'Mei Tanaka', color: '#2563EB' }]);
  });

  it('copies people and sections from another report', async () => {
    const source = buildReport({ title: 'Earlier', participants: [maya, dev], sections: ['Cost'] });
    const { getReport } = renderEditor({ participants: [] }, [source]);
    await pressControl('tab', /^People/);
    await pressButton('Copy from a report');
    await pressButton(/Earlier/);
    expect(getReport()).toMatchObject({
      sections: ['Cost'],
      participants: [maya, dev].map(({ name, color }) => ({ name, color })),
    });
  });

  it('explains why a person with ideas cannot be removed', async () => {
    renderEditor({ ideas: [buildIdea({ participantId: maya.id })] });
    await pressControl('tab', /^People/);
    await pressButton(/Maya Ortiz/);
    expect(screen.getByText(/first delete their 1 idea/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Remove person' })).toBeDisabled();
  });
});

describe('add bar', () => {
  it('keeps the participant and the section after Add', async () => {
    const { getReport } = renderEditor({ sections: ['Tools'] });
    await pressControl('radio', 'Dev Rao');
    await pressButton('Section: none');
    await pressControl('radio', 'Tools');
    for (const text of ['First', 'Second']) {
      await enterText('New idea', text);
      await pressButton('Add idea');
    }
    expect(getReport()?.ideas).toMatchObject([
      { text: 'First', participantId: dev.id, sectionLabel: 'Tools' },
      { text: 'Second', participantId: dev.id, sectionLabel: 'Tools' },
    ]);
  });

  it('adds one idea for two taps during one save', async () => {
    const { getReport } = renderEditor();
    await enterText('New idea', 'Oil');
    fireEvent.press(screen.getByRole('button', { name: 'Add idea' }));
    await pressButton('Add idea');
    expect(getReport()?.ideas).toHaveLength(1);
  });

  it('shows no error for a second tap after the save', async () => {
    renderEditor();
    await enterText('New idea', 'Oil');
    await pressButton('Add idea');
    await pressButton('Add idea');
    expect(screen.queryByText('Type the idea.')).toBeNull();
  });

  it('saves an autocorrection that arrives in one batch with Return', async () => {
    const { getReport } = renderEditor();
    await enterText('New idea', 'Oil teh');
    const { onChangeText, onSubmitEditing } = screen.getByLabelText('New idea').props;
    await act(async () => {
      onChangeText('Oil the');
      onSubmitEditing();
    });
    expect(getReport()?.ideas).toMatchObject([{ text: 'Oil the' }]);
    expect(screen.getByLabelText('New idea')).toHaveDisplayValue('');
  });

  it('keeps text that is typed during the save', async () => {
    renderEditor();
    await enterText('New idea', 'Oil');
    fireEvent.press(screen.getByRole('button', { name: 'Add idea' }));
    await enterText('New idea', 'OilNe');
    await waitFor(() => expect(screen.getByLabelText('New idea')).toHaveDisplayValue('Ne'));
  });

  it('keeps the text when storage fails', async () => {
    const { getReport } = renderEditor();
    await enterText('New idea', 'Oil');
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    jest.spyOn(MemoryStorage.prototype, 'multiSet').mockRejectedValueOnce(new Error('ENOSPC'));
    await pressButton('Add idea');
    expect(getReport()?.ideas).toEqual([]);
    expect(screen.getByLabelText('New idea')).toHaveDisplayValue('Oil');
  });

  it('offers to add a pasted list as one idea per line', async () => {
    const { getReport } = renderEditor();
    await enterText('New idea', '- Oil\r\n\r\n• Clamps\r\n1. Film');
    await pressButton('Add as 3 ideas, one per line');
    expect(getReport()?.ideas.map(({ text }) => text)).toEqual(['Oil', 'Clamps', 'Film']);
  });
});

describe('idea sheet', () => {
  const ideas = ['One', 'Two', 'Three'].map((text) => buildIdea({ participantId: maya.id, text }));

  it('changes the text and the participant', async () => {
    const { getReport } = renderEditor({ ideas });
    await pressButton(/^Two/);
    await enterText('Idea', 'Two, edited');
    const sheet = within(screen.getByLabelText('Edit idea'));
    await act(async () => fireEvent.press(sheet.getByRole('radio', { name: 'Dev Rao' })));
    await pressButton('Done');
    expect(getReport()?.ideas[1]).toMatchObject({ text: 'Two, edited', participantId: dev.id });
  });

  it('reorders without a drag', async () => {
    const { getReport } = renderEditor({ ideas });
    await pressButton(/^Two/);
    await pressButton('Move up');
    expect(getReport()?.ideas.map(({ text }) => text)).toEqual(['Two', 'One', 'Three']);
  });

  it('restores a deleted idea to its index on Undo', async () => {
    const { getReport } = renderEditor({ ideas });
    await pressButton(/^Two/);
    await pressButton('Delete idea');
    expect(getReport()?.ideas).toHaveLength(2);
    await pressButton('Undo');
    expect(getReport()?.ideas.map(({ text }) => text)).toEqual(['One', 'Two', 'Three']);
  });

  it('keeps the last idea of a complete report', async () => {
    renderEditor({ status: 'complete', ideas: ideas.slice(0, 1) });
    await pressButton(/^One/);
    expect(screen.getByRole('button', { name: 'Delete idea' })).toBeDisabled();
  });
});

it('refuses to complete a report without ideas', async () => {
  const { getReport } = renderEditor();
  await pressButton('Mark complete');
  expect(screen.getByText(/Add at least one idea/)).toBeOnTheScreen();
  expect(getReport()?.status).toBe('draft');
});

it('refuses to complete a report while an idea is half typed', async () => {
  const { getReport } = renderEditor({ ideas: [buildIdea({ participantId: maya.id })] });
  await enterText('New idea', 'Half a thou');
  await pressButton('Mark complete');
  expect(screen.getByText(/still being typed/)).toBeOnTheScreen();
  expect(getReport()?.status).toBe('draft');
});

it('shows the right remaining time after the app was suspended', async () => {
  renderEditor();
  await pressButton('Set a timer');
  await pressButton('10 min');
  jest.setSystemTime(Date.now() + 4 * 60_000);
  await advanceTime(250);
  expect(screen.getByText('06:00')).toBeOnTheScreen();
});
