import type { DeviceServices } from '@/device/DeviceServices';

const STORAGE_KEY = 'preview:token';

export const tokenStorage: DeviceServices['tokenStorage'] = {
  getToken: async () => localStorage.getItem(STORAGE_KEY),
  setToken: async (token) => localStorage.setItem(STORAGE_KEY, token),
  deleteToken: async () => localStorage.removeItem(STORAGE_KEY),
};
