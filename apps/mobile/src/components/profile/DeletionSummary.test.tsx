import { screen } from '@testing-library/react-native';

import { createTestStore } from '@/testing/createTestStore';
import { buildReport } from '@/testing/factories';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { DeletionSummary } from './DeletionSummary';

it.each([
  ['counts what the first pull has loaded', true, ['1 report', '0 action items']],
  ['shows no count before that pull ends', false, ['All your reports', 'All your action items']],
])('%s', (_, isLoaded, expectedTexts) => {
  const store = createTestStore({ reports: [buildReport()], isLoaded });

  renderWithProviders(<DeletionSummary />, { store });

  for (const text of expectedTexts) expect(screen.getByText(text)).toBeOnTheScreen();
});
