import NetInfo from '@react-native-community/netinfo';
import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createMemoryTokenStorage } from '@/testing/MemoryStorage';

import { StoreProvider } from './StoreProvider';

it('points the NetInfo probe at the API before a signed-out screen renders', async () => {
  render(
    <StoreProvider apiUrl="https://api.example.com" tokenStorage={createMemoryTokenStorage()}>
      <Text>Sign in</Text>
    </StoreProvider>,
  );

  expect(screen.queryByText('Sign in')).toBeNull();
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://api.example.com/health' }),
  );
  expect(await screen.findByText('Sign in')).toBeOnTheScreen();
});
