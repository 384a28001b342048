import {useEffect} from 'react';
import {
  Easing,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

/** Returns a value that runs linearly from 0 to 1 after the caller mounts. */
export function useMountProgress(durationMs: number): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, {duration: durationMs, easing: Easing.linear}));
  }, [durationMs, progress]);
  return progress;
}
