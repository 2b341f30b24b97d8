import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/App';
import { nativeDeviceServices } from '@/device/nativeDeviceServices';

// Expo inlines this variable when it bundles the app.
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL is not set: bundle the app with the base URL of the API');
}

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { apiUrl, deviceServices: nativeDeviceServices }));
