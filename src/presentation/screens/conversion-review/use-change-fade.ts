import { useEffect, useRef } from 'react';
import {
  useSharedValue,
  withSequence,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { DURATION_MS } from '@presentation/theme/metrics';

/** Returns an opacity that fades in when a row's `content` changes, but not when it is recycled. */
export function useChangeFade(rowId: string, content: string): SharedValue<number> {
  const opacity = useSharedValue(1);
  const previousRef = useRef({ rowId, content });

  useEffect(() => {
    const previous = previousRef.current;
    previousRef.current = { rowId, content };
    if (previous.rowId !== rowId || previous.content === content) return;
    opacity.set(
      withSequence(
        withTiming(0.2, { duration: 0 }),
        withTiming(1, { duration: 2 * DURATION_MS.enter }),
      ),
    );
  }, [rowId, content, opacity]);

  return opacity;
}
