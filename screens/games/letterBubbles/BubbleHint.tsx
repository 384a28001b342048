import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';
import {
  getBubbleCenter,
  type BubbleLayout,
} from '../../../domain/games/bubbleLayout';
import {
  findVisibleTargetIndex,
  type Pop,
} from '../../../domain/games/bubbleStream';
import {HintHand} from '../HintHand';

/** Distance below the bubble's center, in diameters, that leaves the letter uncovered. */
const FINGERTIP_OFFSET_RATIO = 0.3;

interface BubbleHintProps {
  targetIndexes: readonly number[];
  pops: readonly Pop[];
  layout: BubbleLayout;
  streamOffset: DerivedValue<number>;
}

/** Keeps the hint hand on a target bubble while it rises. */
export function BubbleHint({
  targetIndexes,
  pops,
  layout,
  streamOffset,
}: BubbleHintProps): ReactElement {
  const animatedStyle = useAnimatedStyle(() => {
    const offset = streamOffset.get();
    const bubbleIndex = findVisibleTargetIndex(targetIndexes, offset, pops);
    const {x, y} = getBubbleCenter(layout, Math.max(0, bubbleIndex), offset);
    return {
      opacity: bubbleIndex === -1 ? 0 : 1,
      transform: [{translateX: x}, {translateY: y}],
    };
  });

  return (
    <Animated.View testID="bubble-hint" style={[styles.layer, animatedStyle]}>
      <HintHand path={[{x: 0, y: layout.diameter * FINGERTIP_OFFSET_RATIO}]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: {...StyleSheet.absoluteFill, pointerEvents: 'none'},
});
