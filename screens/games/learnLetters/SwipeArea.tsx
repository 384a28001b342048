import {useMemo, type ReactElement, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useStableCallback} from '../../../components/hooks/useStableCallback';
import {MultiTouchContext} from '../../../components/TapTarget';
import {SPRING} from '../../../config/theme';

const ACTIVATION_DISTANCE = 12;
const MIN_SWIPE_DISTANCE = 50;
const FOLLOW_RATIO = 0.5;

interface SwipeAreaProps {
  /** Receives 1 for a swipe to the right and -1 for a swipe to the left. */
  onSwipe: (direction: number) => void;
  children: ReactNode;
}

export function SwipeArea({onSwipe, children}: SwipeAreaProps): ReactElement {
  const translateX = useSharedValue(0);
  const handleSwipe = useStableCallback(onSwipe);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('letter-swipe')
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onUpdate(({translationX}) => {
          translateX.set(translationX * FOLLOW_RATIO);
        })
        .onEnd(({translationX}, isSuccess) => {
          translateX.set(withSpring(0, SPRING));
          if (isSuccess && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
            scheduleOnRN(handleSwipe, Math.sign(translationX));
          }
        }),
    [handleSwipe, translateX],
  );
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{translateX: translateX.get()}],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
        {/* A gesture-handler Pressable would win the touch and cancel the pan. */}
        <MultiTouchContext value={false}>{children}</MultiTouchContext>
      </Animated.View>
    </GestureDetector>
  );
}
