import { writeCache, type Cache } from './cache';
import type { UserStorage } from './UserStorage';

// One failure may be transient. A second in a row means that the storage is full, and every further
// attempt would serialize the same entities only to remove them again.
const MAX_FAILURE_COUNT = 2;
const FULL_STORAGE_RETRY_DELAY_MS = 5 * 60_000;

/** Tracks the cache that storage holds, so that each write covers only what changed since. */
export class CacheWriter {
  private readonly storage: UserStorage;
  private storedCache: Cache;
  private failureCount = 0;
  private earliestRetryTimeMs = 0;

  constructor(storage: UserStorage, storedCache: Cache) {
    this.storage = storage;
    this.storedCache = storedCache;
  }

  /** Never rejects. A failure leaves the stored cursors behind, so a later write or pull repairs it. */
  async saveCache(cache: Cache): Promise<void> {
    if (performance.now() < this.earliestRetryTimeMs) return;
    try {
      await writeCache(this.storage, this.storedCache, cache);
      this.storedCache = cache;
      this.failureCount = 0;
    } catch (error) {
      console.warn('Writing the cache failed', error);
      if (++this.failureCount >= MAX_FAILURE_COUNT) {
        this.earliestRetryTimeMs = performance.now() + FULL_STORAGE_RETRY_DELAY_MS;
      }
    }
  }
}
