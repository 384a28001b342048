import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  interpolate,
  useAnimatedProps,
  useAnimatedStyle,
} from 'react-native-reanimated';
import {getRectStyle} from '../../../components/getRectStyle';
import {PopIn} from '../../../components/motion/PopIn';
import {Sparkles} from '../../../components/motion/Sparkles';
import {useMountProgress} from '../../../components/motion/useMountProgress';
import {RADII, TONES, type Tone} from '../../../config/theme';
import {GRID_SIZE, type Run} from '../../../domain/games/wordSearch';
import {
  getRunEnds,
  getRunRect,
  getSelectedRun,
} from '../../../domain/games/wordSearchLayout';
import {formatPathData, insetRect, type Rect} from '../../../domain/geometry';
import {AnswerMotion} from '../drag/AnswerMotion';
import {DragFeedback} from '../drag/DragFeedback';
import {AnimatedPath, LineLayer} from '../drag/LineLayer';
import type {Drag} from '../drag/useDrag';

const CAPSULE_INSET = 2;
const BORDER_WIDTH = 3;
const MISS_DURATION_MS = 650;

interface CapsuleProps {
  run: Run;
  gridRect: Rect;
}

function getCapsuleRect({run, gridRect}: CapsuleProps): Rect {
  return insetRect(getRunRect(gridRect, run), CAPSULE_INSET);
}

function CapsuleShape({tone}: {tone: Tone}): ReactElement {
  return (
    <View
      style={[
        styles.capsule,
        {borderColor: tone.edge, backgroundColor: tone.base},
      ]}
    />
  );
}

function FoundCapsuleView({
  tone,
  ...capsuleProps
}: CapsuleProps & {tone: Tone}): ReactElement {
  return (
    <PopIn
      testID="found-word"
      style={getRectStyle(getCapsuleRect(capsuleProps))}>
      <CapsuleShape tone={tone} />
      <Sparkles size={capsuleProps.gridRect.width * 0.55} />
    </PopIn>
  );
}

export const FoundCapsule = memo(FoundCapsuleView);

/** Shakes and fades out when it mounts. */
export function MissedCapsule(capsuleProps: CapsuleProps): ReactElement {
  const progress = useMountProgress(MISS_DURATION_MS);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.6, 1], [1, 1, 0]),
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <AnswerMotion rect={getCapsuleRect(capsuleProps)} missCount={1}>
        <CapsuleShape tone={TONES.yellow} />
      </AnswerMotion>
    </Animated.View>
  );
}

interface SelectionCapsuleProps {
  drag: Drag;
  gridRect: Rect;
}

/** Covers the cells that lifting the finger would select. */
export function SelectionCapsule({
  drag,
  gridRect,
}: SelectionCapsuleProps): ReactElement {
  const {path} = drag;
  const width = gridRect.width / GRID_SIZE - 2 * CAPSULE_INSET;
  const animatedProps = useAnimatedProps(() => {
    const run = getSelectedRun(gridRect, path.get());
    return {d: run ? formatPathData(getRunEnds(gridRect, run)) : ''};
  });
  return (
    <DragFeedback drag={drag}>
      <LineLayer rect={gridRect}>
        <AnimatedPath
          animatedProps={animatedProps}
          stroke={TONES.yellow.edge}
          strokeWidth={width}
        />
        <AnimatedPath
          testID="selected-run"
          animatedProps={animatedProps}
          stroke={TONES.yellow.base}
          strokeWidth={width - 2 * BORDER_WIDTH}
        />
      </LineLayer>
    </DragFeedback>
  );
}

const styles = StyleSheet.create({
  capsule: {flex: 1, borderRadius: RADII.round, borderWidth: BORDER_WIDTH},
});
