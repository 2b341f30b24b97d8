import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { InteractionManager } from 'react-native';

import { App } from '@/App';
import type { DeviceServices } from '@/device/DeviceServices';

import { PhoneFrame } from './frame/PhoneFrame';
import './palette.css';
import { previewSettings } from './settings';
import { setColorScheme } from './standIns/colorScheme';
import { DatePicker } from './standIns/DatePicker';
import { shareLink } from './standIns/linkSharing';
import { createPdf, sharePdf } from './standIns/pdfSharing';
import { tokenStorage } from './standIns/tokenStorage';
import './browserOverrides.css';

const deviceServices: DeviceServices = {
  tokenStorage,
  DatePicker,
  createPdf,
  sharePdf,
  shareLink,
  setColorScheme,
};

// Without a deadline, a FlatList adds rows only in idle callbacks, which Chromium can withhold.
InteractionManager.setDeadline(16);

function PreviewApp(): ReactElement {
  return <App apiUrl={previewSettings.apiUrl} deviceServices={deviceServices} />;
}

// The frame loads this page again in a phone-sized iframe, where the query no longer matches.
const isDesktopWindow = window.matchMedia('(min-width: 800px) and (pointer: fine)').matches;

registerRootComponent(isDesktopWindow ? PhoneFrame : PreviewApp);
