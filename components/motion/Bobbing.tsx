import {useEffect, type ReactElement} from 'react';
import type {ViewProps} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

interface BobbingProps extends ViewProps {
  /** Largest vertical offset. */
  amplitude: number;
  periodMs?: number;
}

/** Moves its children slowly up and down, like an object afloat. */
export function Bobbing({
  amplitude,
  periodMs = 3200,
  style,
  ...viewProps
}: BobbingProps): ReactElement {
  const angle = useSharedValue(0);
  useEffect(() => {
    angle.set(
      withRepeat(
        withTiming(2 * Math.PI, {duration: periodMs, easing: Easing.linear}),
        -1,
      ),
    );
  }, [angle, periodMs]);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      {translateY: Math.sin(angle.get()) * amplitude},
      {rotate: `${Math.cos(angle.get()) * 1.5}deg`},
    ],
  }));

  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}
