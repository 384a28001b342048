import {useCallback} from 'react';
import type {ViewStyle} from 'react-native';
import {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import {SPRING} from '../../config/theme';

const SHAKE_OFFSETS = [-11, 10, -7, 4, 0];
const SHAKE_STEP_MS = 65;

interface FeedbackMotion {
  /** Style for the Animated.View that moves. */
  motionStyle: AnimatedStyle<ViewStyle>;
  /** The motion of a wrong answer. */
  playShake: () => void;
  /** The motion of a right answer. */
  playSpring: () => void;
}

export function useFeedbackMotion(peakScale = 1.08): FeedbackMotion {
  const translateX = useSharedValue(0);
  const scale = useSharedValue(1);
  const motionStyle = useAnimatedStyle(() => ({
    transform: [{translateX: translateX.get()}, {scale: scale.get()}],
  }));

  const playShake = useCallback(() => {
    const steps = SHAKE_OFFSETS.map(offset =>
      withTiming(offset, {duration: SHAKE_STEP_MS}),
    );
    translateX.set(withSequence(...steps));
  }, [translateX]);

  const playSpring = useCallback(() => {
    scale.set(
      withSequence(
        withTiming(peakScale, {duration: 100}),
        withSpring(1, SPRING),
      ),
    );
  }, [peakScale, scale]);

  return {motionStyle, playShake, playSpring};
}
