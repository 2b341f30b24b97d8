import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { selectCurrentToast, showToast } from '@/store/slices/toast';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { useFocusedSelector } from './useFocusedSelector';

const Tab = createBottomTabNavigator();

jest.useFakeTimers();

function HomeScreen() {
  const toast = useFocusedSelector(selectCurrentToast);
  return <Text testID="value">{toast?.message ?? 'old'}</Text>;
}

function changeStoreBehindAnotherScreen() {
  const { store, navigation } = renderWithProviders(
    <Tab.Navigator>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Tips">{() => null}</Tab.Screen>
    </Tab.Navigator>,
  );
  act(() => navigation.navigate('Tips'));
  act(() => void store.dispatch(showToast({ message: 'new' })));
  return navigation;
}

const getValue = () => screen.getByTestId('value', { includeHiddenElements: true });

it('keeps its value while the screen is covered', () => {
  changeStoreBehindAnotherScreen();

  expect(getValue()).toHaveTextContent('old');
});

it('returns the current value when the screen gets the focus again', () => {
  const navigation = changeStoreBehindAnotherScreen();

  act(() => navigation.goBack());

  expect(getValue()).toHaveTextContent('new');
});
