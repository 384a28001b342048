import {memo, useEffect, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {Picture} from '../../components/Picture';
import {useGameMetrics} from './useGameMetrics';

const JUMP_DURATION_MS = 900;
const MIN_SIZE = 72;

function MascotView({jumpCount}: {jumpCount: number}): ReactElement {
  const {topBar, groundHeight} = useGameMetrics();
  const size = Math.max(MIN_SIZE, groundHeight * 0.86);
  // Without a ground strip, the idle position is below the edge of the screen.
  const bottom = groundHeight >= size ? (groundHeight - size) / 2 : -size;
  const jumpHeight = size * 0.8 - bottom;

  const progress = useSharedValue(0);
  useEffect(() => {
    if (jumpCount > 0) {
      progress.set(0);
      progress.set(
        withTiming(1, {
          duration: JUMP_DURATION_MS,
          easing: Easing.inOut(Easing.sin),
        }),
      );
    }
  }, [jumpCount, progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      {translateY: -Math.sin(progress.get() * Math.PI) * jumpHeight},
      {rotate: `${progress.get() * 360}deg`},
      {scaleX: -1},
    ],
  }));

  return (
    <Animated.View
      aria-hidden
      style={[styles.mascot, {left: topBar.x, bottom}, animatedStyle]}>
      <Picture imageId="word-dolphin" size={size} />
    </Animated.View>
  );
}

/** The dolphin, which jumps whenever jumpCount increases. */
export const Mascot = memo(MascotView);

const styles = StyleSheet.create({
  mascot: {position: 'absolute', pointerEvents: 'none'},
});
