import { useIsFocused } from '@react-navigation/native';

import { useAppSelector } from '@/store/hooks';
import type { RootState } from '@/store/types';

/** Keeps its last value while another screen covers this one, which avoids hidden renders. */
export function useFocusedSelector<Value>(selector: (state: RootState) => Value): Value {
  const isFocused = useIsFocused();
  return useAppSelector(selector, (previous, next) => !isFocused || previous === next);
}
