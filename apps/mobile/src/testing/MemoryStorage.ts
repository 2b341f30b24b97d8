import type { TokenStorage } from '@/device/DeviceServices';
import type { KeyValueStorage } from '@/sync/storage/keyValueStorage';

const ANDROID_MAX_VALUE_BYTES = 2 * 1024 * 1024;

/**
 * The storage of one device. Like AsyncStorage on Android, it cannot read a value above 2 MB, and
 * simultaneous `multiGet` calls fail together.
 */
export class MemoryStorage implements KeyValueStorage {
  readonly values: Map<string, string>;
  private readonly activeReads = new Set<readonly string[]>();

  constructor(entries: Iterable<[string, string]> = []) {
    this.values = new Map(entries);
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()].sort();
  }

  async getItem(key: string): Promise<string | null> {
    return this.readValue(key);
  }

  async multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    this.activeReads.add(keys);
    await Promise.resolve();
    const mergedKeys = [...this.activeReads].flat();
    await Promise.resolve();
    this.activeReads.delete(keys);
    const values = new Map(mergedKeys.map((key) => [key, this.readValue(key)]));
    return keys.map((key) => [key, values.get(key) ?? null]);
  }

  setItem(key: string, value: string): Promise<void> {
    return this.multiSet([[key, value]]);
  }

  async multiSet(entries: readonly (readonly [string, string])[]): Promise<void> {
    for (const [key, value] of entries) this.values.set(key, value);
  }

  removeItem(key: string): Promise<void> {
    return this.multiRemove([key]);
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
    for (const key of keys) this.values.delete(key);
  }

  private readValue(key: string): string | null {
    const value = this.values.get(key) ?? null;
    if (value !== null && new Blob([value]).size > ANDROID_MAX_VALUE_BYTES) {
      throw new Error(`The value of key=${key} does not fit into a CursorWindow`);
    }
    return value;
  }
}

export function createMemoryTokenStorage(initialToken: string | null = null): TokenStorage {
  let token = initialToken;
  return {
    getToken: async () => token,
    setToken: async (newToken) => {
      token = newToken;
    },
    deleteToken: async () => {
      token = null;
    },
  };
}
