import { act, screen } from '@testing-library/react-native';

import { getFeaturedTip } from '@/content/tips';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { FeaturedTipCard } from './FeaturedTipCard';

afterEach(() => jest.useRealTimers());

describe('FeaturedTipCard', () => {
  it('shows the next tip after local midnight while it stays mounted', () => {
    jest.useFakeTimers({ now: new Date(2027, 2, 1, 23, 59) });
    renderWithProviders(<FeaturedTipCard onPress={jest.fn()} />);
    expect(screen.getByText(getFeaturedTip('2027-03-01')!.text)).toBeVisible();

    act(() => jest.advanceTimersByTime(120_000));

    expect(screen.getByText(getFeaturedTip('2027-03-02')!.text)).toBeVisible();
  });
});
