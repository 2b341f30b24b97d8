import type { DeviceServices } from '@/device/DeviceServices';

export const setColorScheme: DeviceServices['setColorScheme'] = (scheme) => {
  document.documentElement.style.colorScheme = scheme === 'system' ? 'light dark' : scheme;
};
