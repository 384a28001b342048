import {useEffect, type ReactElement, type ReactNode} from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

const DURATION_MS = 750;

interface HopProps {
  isActive: boolean;
  height: number;
  delayMs?: number;
  children: ReactNode;
}

/** Makes its children hop twice when isActive becomes true. */
export function Hop({
  isActive,
  height,
  delayMs = 0,
  children,
}: HopProps): ReactElement {
  const angle = useSharedValue(0);
  useEffect(() => {
    if (isActive) {
      angle.set(
        withDelay(
          delayMs,
          withTiming(2 * Math.PI, {
            duration: DURATION_MS,
            easing: Easing.linear,
          }),
        ),
      );
    }
  }, [angle, delayMs, isActive]);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      {translateY: -Math.abs(Math.sin(angle.get())) * height},
      {rotate: `${Math.sin(angle.get()) * 9}deg`},
    ],
  }));

  return <Animated.View style={animatedStyle}>{children}</Animated.View>;
}
