import {
  Easing,
  ReduceMotion,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

/** Returns an endlessly repeating linear animation to toValue that ignores Reduce Motion. */
export function createEssentialLoop(
  toValue: number,
  durationMs: number,
): number {
  const timing = withTiming(toValue, {
    duration: durationMs,
    easing: Easing.linear,
    reduceMotion: ReduceMotion.Never,
  });
  return withRepeat(timing, -1, false, undefined, ReduceMotion.Never);
}
