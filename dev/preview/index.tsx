import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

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

function PreviewApp(): ReactElement {
  return <App apiUrl={previewSettings.apiUrl} deviceServices={deviceServices} />;
}

// The frame loads this page again in a phone-sized iframe, where the query no longer matches.
const isDesktopWindow = window.matchMedia('(min-width: 800px) and (pointer: fine)').matches;

registerRootComponent(isDesktopWindow ? PhoneFrame : PreviewApp);
