import { createContext, use, type ComponentType } from 'react';

export interface TokenStorage {
  getToken: () => Promise<string | null>;
  setToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
}

/** A picker is open for as long as it is mounted. Dates are `YYYY-MM-DD` strings. */
export interface DatePickerProps {
  title: string;
  initialDate: string;
  onSelect: (date: string) => void;
  onCancel: () => void;
}

/** The device features that the entry point passes to `App`. */
export interface DeviceServices {
  tokenStorage: TokenStorage;
  DatePicker: ComponentType<DatePickerProps>;
  /** Renders `html` to a PDF named `fileName` (extension included) and returns its URI. */
  createPdf: (options: { html: string; fileName: string }) => Promise<string>;
  /** Opens the share sheet. The promise may never settle, so no UI state may depend on it. */
  sharePdf: (options: { uri: string; title: string }) => Promise<void>;
  shareLink: (options: { url: string; title: string }) => Promise<void>;
  /** Themes what the system draws for the app: dialogs, share sheet, scroll indicators. */
  setColorScheme: (scheme: 'light' | 'dark' | 'system') => void;
}

export const DeviceServicesContext = createContext<DeviceServices | null>(null);

export function useDeviceServices(): DeviceServices {
  const deviceServices = use(DeviceServicesContext);
  if (deviceServices === null) {
    throw new Error('useDeviceServices requires a DeviceServicesContext provider');
  }
  return deviceServices;
}
