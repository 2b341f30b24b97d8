import type { Preferences } from './slices/preferences';
import type { toastSlice } from './slices/toast';

export interface RootState {
  preferences: Preferences;
  toast: ReturnType<typeof toastSlice.reducer>;
}
