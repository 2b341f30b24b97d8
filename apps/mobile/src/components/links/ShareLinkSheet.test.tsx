import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { ShareLinkSheet } from '@/components/links/ShareLinkSheet';
import { createTestStore, type TestStoreOptions } from '@/testing/createTestStore';
import { buildReport } from '@/testing/factories';
import { renderWithProviders } from '@/testing/renderWithProviders';
import { pressButton } from '@/testing/userActions';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn().mockResolvedValue(true) }));

const SHARE_URL = 'https://teian.example.com/links/report/token';
const privateReport = buildReport({ revision: 1 });
const sharedReport = { ...privateReport, shareUrl: SHARE_URL, revision: 2 };

function renderSheet(options: TestStoreOptions) {
  return renderWithProviders(
    <ShareLinkSheet reportId={privateReport.id} isVisible onClose={jest.fn()} />,
    { store: createTestStore(options) },
  );
}

describe('ShareLinkSheet', () => {
  it('sends no request until Create link is pressed', async () => {
    const adapter = jest.fn().mockResolvedValue({ status: 200, headers: {}, data: sharedReport });
    renderSheet({ reports: [privateReport], adapter });
    expect(adapter).not.toHaveBeenCalled();

    await pressButton('Create link');

    expect(await screen.findByText(SHARE_URL)).toBeOnTheScreen();
  });

  it('shows the error and keeps the button after a failed request', async () => {
    renderSheet({ reports: [privateReport] });

    await pressButton('Create link');

    expect(await screen.findByRole('alert')).toHaveTextContent(/offline/);
    expect(screen.getByRole('button', { name: 'Create link' })).toBeEnabled();
  });

  it('copies the URL', async () => {
    renderSheet({ reports: [sharedReport] });

    await pressButton('Copy link');

    await screen.findAllByText('Link copied');
    expect(setStringAsync).toHaveBeenCalledWith(SHARE_URL);
  });

  it('passes the URL to the share sheet', async () => {
    const { deviceServices } = renderSheet({ reports: [sharedReport] });

    await pressButton('Send link');

    expect(deviceServices.shareLink).toHaveBeenCalledWith({
      url: SHARE_URL,
      title: sharedReport.title,
    });
  });

  it('revokes the link only after a confirmation', async () => {
    const revokedReport = { ...privateReport, revision: 3 };
    const adapter = jest.fn().mockResolvedValue({ status: 200, headers: {}, data: revokedReport });
    renderSheet({ reports: [sharedReport], adapter });
    await pressButton('Stop sharing');
    expect(adapter).not.toHaveBeenCalled();

    await pressButton('Turn off link');

    await waitFor(() => expect(screen.queryByText(SHARE_URL)).not.toBeOnTheScreen());
  });
});
