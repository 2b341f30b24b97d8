import {
  createNavigationContainerRef,
  NavigationContainer,
  type InitialState,
} from '@react-navigation/native';
import { configure, render } from '@testing-library/react-native';
import type { ComponentType, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';

import { ToastProvider } from '@/components/common/ToastProvider';
import { DeviceServicesContext, type DeviceServices } from '@/device/DeviceServices';
import type { RootScreenProps, RootStackParamList } from '@/navigation/routes';
import type { AppStore } from '@/store/types';

import { createTestStore } from './createTestStore';
import { createMemoryTokenStorage } from './MemoryStorage';
import { TestStack } from './TestStack';

// The default of one second is too short on a loaded machine.
configure({ asyncUtilTimeout: 15_000 });

interface RenderOptions {
  store?: AppStore;
  deviceServices?: Partial<DeviceServices>;
  initialState?: InitialState;
}

function createDeviceServices(): DeviceServices {
  return {
    tokenStorage: createMemoryTokenStorage(),
    DatePicker: () => null,
    createPdf: jest.fn().mockResolvedValue('file:///cache/report.pdf'),
    sharePdf: jest.fn().mockResolvedValue(undefined),
    shareLink: jest.fn().mockResolvedValue(undefined),
    setColorScheme: jest.fn(),
  };
}

/** Renders `element` with a real store, the toast host and mock device services. */
export function renderWithProviders(
  element: ReactElement,
  { store = createTestStore(), initialState, ...options }: RenderOptions = {},
) {
  const deviceServices = { ...createDeviceServices(), ...options.deviceServices };
  const navigation = createNavigationContainerRef<RootStackParamList>();
  const result = render(element, {
    wrapper: ({ children }) => (
      <GestureHandlerRootView>
        <DeviceServicesContext value={deviceServices}>
          <Provider store={store}>
            <ToastProvider>
              <NavigationContainer ref={navigation} initialState={initialState}>
                {children}
              </NavigationContainer>
            </ToastProvider>
          </Provider>
        </DeviceServicesContext>
      </GestureHandlerRootView>
    ),
  });
  return { ...result, store, deviceServices, navigation };
}

/** Renders a stack screen above an empty Home screen, to which it can go back. */
export function renderScreen<Name extends keyof RootStackParamList>(
  name: Name,
  ScreenComponent: ComponentType<RootScreenProps<Name>>,
  { params, ...options }: RenderOptions & { params?: RootStackParamList[Name] } = {},
) {
  return renderWithProviders(
    <TestStack.Navigator>
      <TestStack.Screen name="Home">{() => null}</TestStack.Screen>
      <TestStack.Screen name={name} component={ScreenComponent} />
    </TestStack.Navigator>,
    { ...options, initialState: { routes: [{ name: 'Home' }, { name, params }] } },
  );
}
