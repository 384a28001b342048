import {useEffect} from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  withRepeat,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import {useIsForeground} from '../../../components/hooks/useIsForeground';
import {
  advanceStream,
  findVisibleTargetIndex,
  INITIAL_OFFSET,
  type Pop,
} from '../../../domain/games/bubbleStream';

const CLOCK_PERIOD_MS = 60_000;
const CLOCK_TIMING = {
  duration: CLOCK_PERIOD_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

/**
 * Advances the bubbles on the UI thread while the app is in the foreground.
 * The motion is the game itself, so it ignores Reduce Motion.
 */
export function useStreamOffset(
  targetIndexes: readonly number[],
  pops: readonly Pop[],
): DerivedValue<number> {
  const isForeground = useIsForeground();
  const clockMs = useSharedValue(0);
  useEffect(() => {
    if (!isForeground) {
      return;
    }
    const timing = withTiming(CLOCK_PERIOD_MS, CLOCK_TIMING);
    clockMs.set(0);
    clockMs.set(withRepeat(timing, -1, false, undefined, ReduceMotion.Never));
    return () => cancelAnimation(clockMs);
  }, [clockMs, isForeground]);

  const motion = useSharedValue({offset: INITIAL_OFFSET, speedPerSec: 0});
  useAnimatedReaction(
    () => clockMs.get(),
    (timeMs, previousTimeMs) => {
      // The clock steps back when its period restarts.
      const frameMs = Math.max(0, timeMs - (previousTimeMs ?? timeMs));
      const targetIndex = findVisibleTargetIndex(
        targetIndexes,
        motion.get().offset,
        pops,
      );
      motion.set(advanceStream(motion.get(), frameMs, targetIndex !== -1));
    },
  );

  return useDerivedValue(() => motion.get().offset);
}
