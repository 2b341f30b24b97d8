import type { RootState } from '../types';

export function selectIsSignedIn(state: RootState): boolean {
  return state.session.userId !== null;
}

export function selectExpiredSessionEmail(state: RootState): string | null {
  return state.session.expiredEmail;
}
