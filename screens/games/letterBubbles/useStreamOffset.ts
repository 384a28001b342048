import {useEffect} from 'react';
import {
  cancelAnimation,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import {useIsForeground} from '../../../components/hooks/useIsForeground';
import {createEssentialLoop} from '../../../components/motion/createEssentialLoop';
import {
  advanceStream,
  findVisibleTargetIndex,
  INITIAL_OFFSET,
  type Pop,
} from '../../../domain/games/bubbleStream';

const CLOCK_PERIOD_MS = 60_000;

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
    clockMs.set(0);
    clockMs.set(createEssentialLoop(CLOCK_PERIOD_MS, CLOCK_PERIOD_MS));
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
