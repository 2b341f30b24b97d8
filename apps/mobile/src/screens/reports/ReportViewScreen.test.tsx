import { act, fireEvent, screen } from '@testing-library/react-native';

import type { DeviceServices } from '@/device/DeviceServices';
import { recordConnectionFailure } from '@/store/slices/connection';
import { createTestStore } from '@/testing/createTestStore';
import { buildActionItem, buildIdea, buildParticipant, buildReport } from '@/testing/factories';
import { renderScreen } from '@/testing/renderWithProviders';
import { pressButton } from '@/testing/userActions';

import { ReportViewScreen } from './ReportViewScreen';

const maya = buildParticipant({ name: 'Maya Ortiz' });
const report = buildReport({
  title: 'Line 3/4: why?',
  sessionDate: '2027-03-01',
  participants: [maya],
  ideas: ['Order  clamps', 'Oil the rails'].map((text) =>
    buildIdea({ participantId: maya.id, text }),
  ),
});
const actionItems = [
  buildActionItem({ title: 'Order clamps', reportId: report.id, status: 'in_review' }),
  buildActionItem({ title: 'Unlinked item' }),
];

function renderView(deviceServices: Partial<DeviceServices> = {}, reportId = report.id) {
  const store = createTestStore({ reports: [report], actionItems });
  return renderScreen('ReportView', ReportViewScreen, {
    store,
    deviceServices,
    params: { reportId },
  });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('ReportViewScreen', () => {
  it('lists only the linked action items, with their status', () => {
    renderView();
    expect(screen.getByRole('button', { name: /^Order clamps/ })).toHaveTextContent(/In Review/);
    expect(screen.queryByText('Unlinked item')).toBeNull();
  });

  it('marks the ideas that already have an action item', () => {
    renderView();
    expect(screen.getByLabelText('Open the action item: Order clamps')).toBeOnTheScreen();
    expect(screen.getByLabelText('Turn into an action item: Oil the rails')).toBeOnTheScreen();
  });

  it('says so when the report is missing', () => {
    renderView({}, 'deleted-report');
    expect(screen.getByText('This report is no longer here')).toBeOnTheScreen();
  });

  it('exports the chosen grouping under the title and date', async () => {
    const { deviceServices } = renderView();
    fireEvent.press(screen.getByRole('tab', { name: 'By section' }));
    await pressButton('Export PDF');
    expect(deviceServices.createPdf).toHaveBeenCalledWith({
      html: expect.stringContaining('No section'),
      fileName: 'Line 3 4 why 2027-03-01.pdf',
    });
  });

  it('opens one share sheet for two taps', async () => {
    const sharePdf = jest.fn(() => new Promise<void>(() => {}));
    renderView({ sharePdf });
    await pressButton('Export PDF');
    await pressButton('Export PDF');
    expect(sharePdf).toHaveBeenCalledTimes(1);
  });

  it('exports again after a share promise that never settles', async () => {
    const sharePdf = jest.fn(() => new Promise<void>(() => {}));
    renderView({ sharePdf });
    await pressButton('Export PDF');
    await act(() => jest.advanceTimersByTimeAsync(2000));
    await pressButton('Export PDF');
    expect(sharePdf).toHaveBeenCalledTimes(2);
  });

  it('shows an error when the PDF cannot be created', async () => {
    renderView({ createPdf: jest.fn().mockRejectedValue(new Error('ENOSPC')) });
    await pressButton('Export PDF');
    expect(screen.getByText('The PDF couldn’t be exported. Try again.')).toBeOnTheScreen();
  });
});

describe('ReportViewScreen before the first pull has the action items', () => {
  function renderPartialView() {
    const store = createTestStore({ reports: [report], isLoaded: false });
    return renderScreen('ReportView', ReportViewScreen, { store, params: { reportId: report.id } });
  }

  it('says that they are loading, and exports no PDF without them', () => {
    renderPartialView();

    expect(screen.getByText('Action items are still loading.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Export PDF' })).toBeDisabled();
  });

  it('warns that they may be missing, and allows the export, once that pull has failed', () => {
    const { store } = renderPartialView();

    act(() => void store.dispatch(recordConnectionFailure()));

    expect(screen.getByText(/^Couldn’t load action items/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Export PDF' })).toBeEnabled();
  });
});
