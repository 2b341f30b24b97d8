import { persistStore } from 'redux-persist';

import { restoreSession } from './thunks/session';
import type { AppStore } from './types';

/** Fills a new store from the device. It makes no request, so it does not wait for the network. */
export async function loadStore(store: AppStore): Promise<void> {
  await new Promise<void>((resolve) => persistStore(store, null, resolve));
  await store.dispatch(restoreSession());
}
