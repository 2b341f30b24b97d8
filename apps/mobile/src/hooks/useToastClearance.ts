import { useFocusEffect } from '@react-navigation/native';
import { createContext, use, useCallback } from 'react';

export const SetToastClearanceContext = createContext<((height: number) => void) | null>(null);

/** Keeps toasts above the lowest `height` points of the window while the screen is focused. */
export function useToastClearance(height: number): void {
  const setClearance = use(SetToastClearanceContext);
  useFocusEffect(
    useCallback(() => {
      setClearance?.(height);
      return () => setClearance?.(0);
    }, [height, setClearance]),
  );
}
