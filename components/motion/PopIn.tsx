import {useEffect, type ReactElement} from 'react';
import type {ViewProps} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';
import {SPRING} from '../../config/theme';

interface PopInProps extends ViewProps {
  delayMs?: number;
  initialScale?: number;
}

/** Springs its children to full size when it mounts. */
export function PopIn({
  delayMs = 0,
  initialScale = 0.85,
  style,
  ...viewProps
}: PopInProps): ReactElement {
  const scale = useSharedValue(initialScale);
  useEffect(() => {
    scale.set(withDelay(delayMs, withSpring(1, SPRING)));
  }, [delayMs, scale]);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.get()}],
  }));

  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}
