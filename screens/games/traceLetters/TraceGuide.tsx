import {memo, useEffect, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  Extrapolation,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import {getRectStyle} from '../../../components/getRectStyle';
import {IconBadge} from '../../../components/IconBadge';
import {createEssentialLoop} from '../../../components/motion/createEssentialLoop';
import {COLORS, RADII, TONES} from '../../../config/theme';
import {getPathLength, resamplePath} from '../../../domain/games/fingerPath';
import {getSquareAround, type Point} from '../../../domain/geometry';

const STEP_MS = 130;
/** How many arrows are lit at a time. */
const TRAIL_LENGTH = 7;

interface GuideArrowProps {
  index: number;
  /** The index of the arrow that is lighting up, as a continuous value. */
  headIndex: SharedValue<number>;
  start: Point;
  end: Point;
  size: number;
}

function GuideArrow({
  index,
  headIndex,
  start,
  end,
  size,
}: GuideArrowProps): ReactElement {
  const rotate = `${Math.atan2(end.y - start.y, end.x - start.x)}rad`;
  const animatedStyle = useAnimatedStyle(() => {
    const scale = interpolate(
      headIndex.get() - index,
      [0, 1, TRAIL_LENGTH - 1, TRAIL_LENGTH],
      [0, 1, 0.6, 0],
      Extrapolation.CLAMP,
    );
    return {transform: [{rotate}, {scale}]};
  });
  return (
    <Animated.View
      style={[getRectStyle(getSquareAround(end, size)), animatedStyle]}>
      <IconBadge
        icon="arrow-right-thick"
        size={size}
        backgroundColor={TONES.yellow.base}
        color={COLORS.textOnTone}
      />
    </Animated.View>
  );
}

interface StartPulseProps {
  headIndex: SharedValue<number>;
  center: Point;
  size: number;
}

/** Spreads from under the start dot. It is all that shows for a stroke that is only a dot. */
function StartPulse({headIndex, center, size}: StartPulseProps): ReactElement {
  const animatedStyle = useAnimatedStyle(() => {
    const progress = Math.min(1, headIndex.get() / TRAIL_LENGTH);
    return {
      opacity: 1 - progress * progress,
      transform: [{scale: 1 + 1.4 * progress}],
    };
  });
  return (
    <Animated.View
      style={[
        styles.pulse,
        getRectStyle(getSquareAround(center, size)),
        animatedStyle,
      ]}
    />
  );
}

interface TraceGuideProps {
  stroke: readonly Point[];
  arrowSize: number;
}

function TraceGuideView({stroke, arrowSize}: TraceGuideProps): ReactElement {
  const arrowCount = Math.ceil(getPathLength(stroke) / arrowSize);
  const points = resamplePath(stroke, arrowCount + 1);

  const headIndex = useSharedValue(1);
  useEffect(() => {
    const stepCount = arrowCount + TRAIL_LENGTH;
    headIndex.set(1);
    headIndex.set(createEssentialLoop(stepCount, stepCount * STEP_MS));
  }, [arrowCount, headIndex]);

  return (
    <View testID="trace-guide" style={StyleSheet.absoluteFill}>
      <StartPulse headIndex={headIndex} center={stroke[0]} size={arrowSize} />
      {points.slice(1).map((end, index) => (
        <GuideArrow
          key={index}
          index={index}
          headIndex={headIndex}
          start={points[index]}
          end={end}
          size={arrowSize}
        />
      ))}
    </View>
  );
}

/** Arrows that run along a stroke in a loop. They instruct, so they ignore Reduce Motion. */
export const TraceGuide = memo(TraceGuideView);

const styles = StyleSheet.create({
  pulse: {borderRadius: RADII.round, backgroundColor: TONES.green.base},
});
