import {memo, useEffect, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import {getRectStyle} from '../../../components/getRectStyle';
import {useFeedbackMotion} from '../../../components/motion/useFeedbackMotion';
import {Picture} from '../../../components/Picture';
import {TapTarget} from '../../../components/TapTarget';
import {ThaanaText} from '../../../components/ThaanaText';
import {SPRING, TONES} from '../../../config/theme';
import {getCenter, type Rect} from '../../../domain/geometry';

const FLIGHT_TIMING = {duration: 420, easing: Easing.out(Easing.quad)};
/** Height of the flight's arc, as a fraction of the tile's height. */
const ARC_RATIO = 0.5;
/** The fraction of the flight that a wrong tile covers before it returns. */
const BOUNCE_PROGRESS = 0.25;
const BOUNCE_TIMING = {duration: 140};

export type TileOutcome = 'placed' | 'wrong' | 'ignored';

interface SyllableTileProps {
  syllable: string;
  tileIndex: number;
  rect: Rect;
  /** The slot that holds the tile, or else the next empty slot. */
  slotRect: Rect;
  isPlaced: boolean;
  isLit: boolean;
  dhoniOffsetX: DerivedValue<number>;
  onPress: (tileIndex: number) => TileOutcome;
}

function SyllableTileView({
  syllable,
  tileIndex,
  rect,
  slotRect,
  isPlaced,
  isLit,
  dhoniOffsetX,
  onPress,
}: SyllableTileProps): ReactElement {
  const flightProgress = useSharedValue(0);
  const flightStyle = useAnimatedStyle(() => {
    const progress = flightProgress.get();
    const start = getCenter(rect);
    const end = getCenter(slotRect);
    const arcHeight = Math.sin(progress * Math.PI) * rect.height * ARC_RATIO;
    return {
      transform: [
        {translateX: (end.x + dhoniOffsetX.get() - start.x) * progress},
        {translateY: (end.y - start.y) * progress - arcHeight},
        {
          scale: interpolate(
            progress,
            [0, 1],
            [1, slotRect.width / rect.width],
          ),
        },
      ],
    };
  });

  const {motionStyle, playShake, playSpring} = useFeedbackMotion(1.2);
  useEffect(() => {
    if (isLit) {
      playSpring();
    }
  }, [isLit, playSpring]);

  function handlePress(): void {
    const outcome = onPress(tileIndex);
    if (outcome === 'placed') {
      flightProgress.set(withTiming(1, FLIGHT_TIMING));
    } else if (outcome === 'wrong') {
      flightProgress.set(
        withSequence(
          withTiming(BOUNCE_PROGRESS, BOUNCE_TIMING),
          withSpring(0, SPRING),
        ),
      );
      playShake();
    }
  }

  return (
    <Animated.View style={[getRectStyle(rect), flightStyle]}>
      <TapTarget
        testID="syllable-tile"
        label={syllable}
        isSelected={isPlaced}
        onPress={handlePress}
        style={styles.target}>
        {isPressed => (
          <Animated.View style={[styles.crate, motionStyle]}>
            <View
              testID={isLit ? 'lit-panel' : undefined}
              style={[styles.panel, (isLit || isPressed) && styles.litPanel]}
            />
            <Picture
              imageId="art-crate"
              size={rect.width}
              style={styles.frame}
            />
            <ThaanaText size={rect.width * 0.58} maxWidth={rect.width * 0.86}>
              {syllable}
            </ThaanaText>
          </Animated.View>
        )}
      </TapTarget>
    </Animated.View>
  );
}

/** A crate that flies from the jetty to its slot, and from then on moves with the dhoni. */
export const SyllableTile = memo(SyllableTileView);

const styles = StyleSheet.create({
  target: {flex: 1},
  crate: {flex: 1, justifyContent: 'center', pointerEvents: 'none'},
  // Shows through the opening in the crate's picture.
  panel: {position: 'absolute', inset: '6%', backgroundColor: TONES.sand.tint},
  litPanel: {backgroundColor: TONES.yellow.base},
  frame: {position: 'absolute'},
});
