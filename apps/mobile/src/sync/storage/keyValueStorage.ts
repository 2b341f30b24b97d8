import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

/** Every key starts with this. A release that changes a stored shape migrates to a new prefix. */
export const FORMAT_VERSION = 'v1';

export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  'getAllKeys' | 'getItem' | 'setItem' | 'removeItem' | 'multiGet' | 'multiSet' | 'multiRemove'
>;
