import { act, screen } from '@testing-library/react-native';

import { CELEBRATION_DURATION_MS } from '@/hooks/useNewAward';
import { updatePreferences } from '@/store/slices/preferences';
import { createTestStore } from '@/testing/createTestStore';
import { buildAward } from '@/testing/factories';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { AwardCelebration } from './AwardCelebration';

const earnedAt = '2027-01-06T09:00:00Z';

function renderCelebration(celebratedAwardCodes: string[] | null) {
  const awards = [
    buildAward({ code: 'first_report', earnedAt: null }),
    buildAward({ code: 'quiz_pass', earnedAt }),
    buildAward({ code: 'quiz_perfect', earnedAt }),
  ];
  const store = createTestStore({ awards });
  store.dispatch(updatePreferences({ celebratedAwardCodes }));
  renderWithProviders(<AwardCelebration />, { store });
}

const finishCelebration = () => act(() => jest.advanceTimersByTime(CELEBRATION_DURATION_MS));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('AwardCelebration', () => {
  it('shows an earned award that was not celebrated', () => {
    renderCelebration(['quiz_pass']);

    expect(screen.getByText('Perfect quiz')).toBeOnTheScreen();
  });

  it('hides the award after CELEBRATION_DURATION_MS', () => {
    renderCelebration(['quiz_pass']);

    finishCelebration();

    expect(screen.queryByText('Award earned')).not.toBeOnTheScreen();
  });

  it('shows two new awards in sequence', () => {
    renderCelebration([]);
    expect(screen.getByText('Quiz passed')).toBeOnTheScreen();

    finishCelebration();

    expect(screen.getByText('Perfect quiz')).toBeOnTheScreen();
  });

  it('shows no award that was earned before signing in on this device', () => {
    renderCelebration(null);

    expect(screen.queryByText('Award earned')).not.toBeOnTheScreen();
  });
});
