import { createTaskQueue } from '../createTaskQueue';
import { FORMAT_VERSION, type KeyValueStorage } from './keyValueStorage';

// AsyncStorage.multiGet takes quadratic time in its number of keys.
const READ_BATCH_SIZE = 250;

export type Collection =
  'mutations' | 'unsavedChanges' | 'drafts' | 'reports' | 'actionItems' | 'documents';

/** One user's JSON values, with one key per value because Android cannot read one above 2 MB. */
export class UserStorage {
  private readonly storage: KeyValueStorage;
  private readonly keyPrefix: string;
  // AsyncStorage merges simultaneous reads, so one unreadable value would fail every collection.
  private readonly runReadTask = createTaskQueue();
  private isCleared = false;

  constructor(storage: KeyValueStorage, userId: string) {
    this.storage = storage;
    this.keyPrefix = `${FORMAT_VERSION}/${userId}/`;
  }

  async listKeys(): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter((key) => key.startsWith(this.keyPrefix));
  }

  /** Reads the values of `collection` by id. `keys` is the result of `listKeys`. */
  async readValues<Value>(collection: Collection, keys: string[]): Promise<Map<string, Value>> {
    const collectionPrefix = this.getKey(collection, '');
    const collectionKeys = keys.filter((key) => key.startsWith(collectionPrefix));
    const values = new Map<string, Value>();
    for (let index = 0; index < collectionKeys.length; index += READ_BATCH_SIZE) {
      const batch = collectionKeys.slice(index, index + READ_BATCH_SIZE);
      for (const [key, json] of await this.runReadTask(() => this.storage.multiGet(batch))) {
        // iOS deletes a large value's file before its key, so a crash can leave the key alone.
        if (json !== null) values.set(key.slice(collectionPrefix.length), JSON.parse(json));
      }
    }
    return values;
  }

  async writeValues(
    collection: Collection,
    entries: [id: string, value: unknown][],
  ): Promise<void> {
    if (this.isCleared || entries.length === 0) return;
    await this.storage.multiSet(
      entries.map(([id, value]) => [this.getKey(collection, id), JSON.stringify(value)]),
    );
  }

  async removeValues(collection: Collection, ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    await this.storage.multiRemove(ids.map((id) => this.getKey(collection, id)));
  }

  /** Removes every value and ignores later writes, such as those of a screen that unmounts. */
  async clearValues(): Promise<void> {
    this.isCleared = true;
    const keys = await this.listKeys();
    if (keys.length > 0) await this.storage.multiRemove(keys);
  }

  private getKey(collection: Collection, id: string): string {
    return `${this.keyPrefix}${collection}/${id}`;
  }
}
