import { act, screen } from '@testing-library/react-native';

import { ContributionLinkSheet } from '@/components/links/ContributionLinkSheet';
import { createTestStore } from '@/testing/createTestStore';
import { buildReport } from '@/testing/factories';
import { renderWithProviders } from '@/testing/renderWithProviders';
import type { Report } from '@/types/api';

const QR_CODE = { name: 'QR code for adding ideas' };

function renderSheet(overrides: Partial<Report>) {
  const report = buildReport(overrides);
  renderWithProviders(
    <ContributionLinkSheet reportId={report.id} isVisible onClose={jest.fn()} />,
    { store: createTestStore({ reports: [report] }) },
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
