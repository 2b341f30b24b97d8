import { useEffect } from 'react';

import { useAppSelector } from '@/store/hooks';
import { selectAwards } from '@/store/selectors/entities';
import type { Award } from '@/types/api';

import { usePreference } from './usePreference';

export const CELEBRATION_DURATION_MS = 3500;

/** Returns each newly earned award once, in turn, for CELEBRATION_DURATION_MS. */
export function useNewAward(): Award | undefined {
  const awards = useAppSelector(selectAwards);
  const [celebratedCodes, setCelebratedCodes] = usePreference('celebratedAwardCodes');
  const newAward = celebratedCodes
    ? awards.find(({ code, earnedAt }) => earnedAt && !celebratedCodes.includes(code))
    : undefined;
  const newCode = newAward?.code;

  // The first list that this device receives holds awards earned before sign-in, which are not new.
  useEffect(() => {
    if (celebratedCodes === null && awards.length > 0) {
      setCelebratedCodes(awards.filter(({ earnedAt }) => earnedAt).map(({ code }) => code));
    }
  }, [awards, celebratedCodes, setCelebratedCodes]);

  useEffect(() => {
    if (!newCode || !celebratedCodes) return;
    const timer = setTimeout(
      () => setCelebratedCodes([...celebratedCodes, newCode]),
      CELEBRATION_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [newCode, celebratedCodes, setCelebratedCodes]);

  return newAward;
}
