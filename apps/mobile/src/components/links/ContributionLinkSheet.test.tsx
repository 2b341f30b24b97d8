import { act, screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { ContributionLinkSheet } from '@/components/links/ContributionLinkSheet';
import { recordClockOffset } from '@/store/slices/clock';
import { createTestStore } from '@/testing/createTestStore';
import { buildReport } from '@/testing/factories';
import { renderWithProviders } from '@/testing/renderWithProviders';
import type { Report } from '@/types/api';

const QR_CODE = { name: 'QR code for adding ideas' };

function renderSheet(overrides: Partial<Report>, clockOffsetMs = 0) {
  const report = buildReport(overrides);
  const store = createTestStore({ reports: [report] });
  store.dispatch(recordClockOffset(clockOffsetMs));
  renderWithProviders(
    <ContributionLinkSheet reportId={report.id} isVisible onClose={jest.fn()} />,
    { store },
  );
}

function buildLink(remainingMs: number) {
  const expiresAt = new Date(Date.now() + remainingMs).toISOString();
  return { url: 'https://teian.example.com/links/ideas/token', expiresAt };
}

describe('ContributionLinkSheet', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('shows the QR code until the link expires', () => {
    renderSheet({ contributionLink: buildLink(1000) });
    expect(screen.getByRole('img', QR_CODE)).toBeOnTheScreen();

    act(() => jest.advanceTimersByTime(1000));

    expect(screen.queryByRole('img', QR_CODE)).not.toBeOnTheScreen();
  });

  it('shows the QR code on a device whose clock is a day fast', () => {
    renderSheet({ contributionLink: buildLink(1000 - millisecondsInDay) }, -millisecondsInDay);

    expect(screen.getByRole('img', QR_CODE)).toBeOnTheScreen();
  });

  it('offers a new code for an expired link', () => {
    renderSheet({ contributionLink: buildLink(-1000) });

    expect(screen.getByRole('button', { name: 'Show QR code' })).toBeOnTheScreen();
  });

  it('asks for participants when the report has none', () => {
    renderSheet({ participants: [] });

    expect(screen.getByText(/Add your team/)).toBeOnTheScreen();
  });

  it('offers no code for a complete report', () => {
    renderSheet({ status: 'complete' });

    expect(screen.getByText(/This report is complete/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Show QR code' })).not.toBeOnTheScreen();
  });
});
