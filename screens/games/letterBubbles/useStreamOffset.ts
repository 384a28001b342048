import {useCallback, useEffect} from 'react';
import {
  useDerivedValue,
  useFrameCallback,
  useSharedValue,
  type DerivedValue,
  type FrameInfo,
} from 'react-native-reanimated';
import {
  advanceStream,
  findVisibleTargetIndex,
  INITIAL_OFFSET,
  type Pop,
} from '../../../domain/games/bubbleStream';

/**
 * Advances the bubbles on the UI thread while isRunning. The motion is the game
 * itself, and a frame callback is not subject to Reduce Motion.
 */
export function useStreamOffset(
  targetIndexes: readonly number[],
  pops: readonly Pop[],
  isRunning: boolean,
): DerivedValue<number> {
  const motion = useSharedValue({offset: INITIAL_OFFSET, speedPerSec: 0});

  const advanceFrame = useCallback(
    ({timeSincePreviousFrame}: FrameInfo) => {
      'worklet';
      const targetIndex = findVisibleTargetIndex(
        targetIndexes,
        motion.get().offset,
        pops,
      );
      motion.set(
        advanceStream(
          motion.get(),
          timeSincePreviousFrame ?? 0,
          targetIndex !== -1,
        ),
      );
    },
    [motion, pops, targetIndexes],
  );
  const frameCallback = useFrameCallback(advanceFrame, false);
  useEffect(() => {
    frameCallback.setActive(isRunning);
  }, [frameCallback, isRunning]);

  return useDerivedValue(() => motion.get().offset);
}
