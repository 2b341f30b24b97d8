import { createContext, use, useEffect, useRef, useState, type RefObject } from 'react';
import type { TextInput } from 'react-native';

// Android gives a modal's window the input focus a few frames after showing it, with no event.
const WINDOW_FOCUS_DELAY_MS = 100;

/** False inside a modal until its native window is on screen. */
export const IsWindowShownContext = createContext(true);

interface AutoFocusProps {
  ref: RefObject<TextInput | null>;
  autoFocus: boolean;
}

/**
 * Returns TextInput props that postpone `autoFocus` in an opening modal. On Android its window is
 * not focusable yet, so the keyboard would stay closed.
 */
export function useAutoFocus(isEnabled: boolean): AutoFocusProps {
  const ref = useRef<TextInput>(null);
  const isWindowShown = use(IsWindowShownContext);
  const [isPostponed] = useState(isEnabled && !isWindowShown);

  useEffect(() => {
    if (!isPostponed || !isWindowShown) return undefined;
    const timer = setTimeout(() => ref.current?.focus(), WINDOW_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isPostponed, isWindowShown]);

  return { ref, autoFocus: isEnabled && !isPostponed };
}
