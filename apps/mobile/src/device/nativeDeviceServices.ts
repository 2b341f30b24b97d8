import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { Appearance, Platform, Share } from 'react-native';

import { PAGE_MARGIN_POINTS } from '@/domain/pdf/reportStyles';

import { AndroidDatePicker } from './AndroidDatePicker';
import type { DeviceServices } from './DeviceServices';
import { IosDatePicker } from './IosDatePicker';

const TOKEN_KEY = 'session-token';

// A backup restored to another iPhone must not carry the session with it.
const TOKEN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
const A4_SIZE_POINTS = { width: 595, height: 842 };

export const nativeDeviceServices: DeviceServices = {
  tokenStorage: {
    getToken: () => SecureStore.getItemAsync(TOKEN_KEY),
    setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, TOKEN_OPTIONS),
    deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
  },

  DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,

  async createPdf({ html, fileName }) {
    const { uri } = await printToFileAsync({
      html,
      ...A4_SIZE_POINTS,
      // iOS takes its margins from here and ignores `@page`; Android does the opposite.
      margins: {
        top: PAGE_MARGIN_POINTS,
        right: PAGE_MARGIN_POINTS,
        bottom: PAGE_MARGIN_POINTS,
        left: PAGE_MARGIN_POINTS,
      },
      // Android would otherwise scale the document by the phone's font size.
      textZoom: 100,
    });
    // expo-print names its file with a UUID, which is the name that recipients would see.
    const namedFile = new File(Paths.cache, fileName);
    await new File(uri).move(namedFile, { overwrite: true });
    return namedFile.uri;
  },

  sharePdf: ({ uri, title }) =>
    shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: title }),

  async shareLink({ url, title }) {
    // Android ignores `url`, and iOS would share the link twice if `message` held it too.
    const content = Platform.OS === 'ios' ? { url } : { message: url, title };
    await Share.share(content, { dialogTitle: title, subject: title });
  },

  setColorScheme: (scheme) =>
    Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
};
