import {useEffect, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {useScreenMetrics} from '../../components/hooks/useScreenMetrics';
import {createEssentialLoop} from '../../components/motion/createEssentialLoop';
import {Picture} from '../../components/Picture';
import {COLORS, RADII, TONES} from '../../config/theme';
import type {Point, Rect} from '../../domain/geometry';

const TAP_CYCLE_MS = 1200;
const DRAG_CYCLE_MS = 2400;
/** The finger lands at the second fraction of a cycle and lifts at the third. */
const KEYFRAMES = [0, 0.25, 0.8, 1];
/** Horizontal position of the fingertip in the picture, as a fraction of its width. */
const FINGERTIP_X = 0.42;

/** Returns a tap in the lower right of rect, where the hand hides least of it. */
export function getTapPath(rect: Rect): Point[] {
  return [{x: rect.x + rect.width * 0.74, y: rect.y + rect.height * 0.58}];
}

interface HintHandProps {
  /** Board coordinates: one point for a tap, evenly spaced points for a drag. */
  path: readonly Point[];
}

/** A hand that demonstrates a gesture in a loop. It instructs, so it ignores Reduce Motion. */
export function HintHand({path}: HintHandProps): ReactElement {
  const size = useScreenMetrics().targetSize * 1.3;
  const ringSize = size * 0.6;
  const cycleMs = path.length > 1 ? DRAG_CYCLE_MS : TAP_CYCLE_MS;

  const cycle = useSharedValue(0);
  useEffect(() => {
    cycle.set(0);
    cycle.set(createEssentialLoop(1, cycleMs));
  }, [cycle, cycleMs]);

  const positionStyle = useAnimatedStyle(() => {
    const position =
      interpolate(cycle.get(), KEYFRAMES, [0, 0, 1, 1]) * (path.length - 1);
    const start = path[Math.floor(position)];
    const end = path[Math.ceil(position)];
    return {
      transform: [
        {translateX: start.x + (end.x - start.x) * (position % 1)},
        {translateY: start.y + (end.y - start.y) * (position % 1)},
      ],
    };
  });
  const ringStyle = useAnimatedStyle(() => ({
    opacity: interpolate(cycle.get(), KEYFRAMES, [0, 1, 0.8, 0]),
    transform: [
      {scale: interpolate(cycle.get(), KEYFRAMES, [0.3, 0.7, 1, 1.3])},
    ],
  }));
  const handStyle = useAnimatedStyle(() => {
    const offset =
      interpolate(cycle.get(), KEYFRAMES, [1, 0, 0, 1]) * size * 0.16;
    return {transform: [{translateX: offset / 2}, {translateY: offset}]};
  });

  return (
    <Animated.View testID="hint-hand" style={[styles.anchor, positionStyle]}>
      <Animated.View
        style={[
          styles.ring,
          {
            width: ringSize,
            height: ringSize,
            left: -ringSize / 2,
            top: -ringSize / 2,
          },
          ringStyle,
        ]}
      />
      <Animated.View style={[{left: -size * FINGERTIP_X}, handStyle]}>
        <Picture imageId="art-hand" size={size} />
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: 0,
    top: 0,
    zIndex: 10,
    pointerEvents: 'none',
  },
  ring: {
    position: 'absolute',
    borderRadius: RADII.round,
    borderWidth: 4,
    borderColor: TONES.yellow.base,
    backgroundColor: COLORS.highlight,
  },
});
