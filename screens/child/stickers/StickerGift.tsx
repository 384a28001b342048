import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';
import {formatCount} from '../../../components/formatCount';
import {getRectStyle} from '../../../components/getRectStyle';
import {useFeedbackMotion} from '../../../components/motion/useFeedbackMotion';
import {Picture} from '../../../components/Picture';
import {StarCount} from '../../../components/StarCount';
import {TapTarget} from '../../../components/TapTarget';
import {
  COLORS,
  PRESSED_SCALE,
  RADII,
  SHADOW,
  SPACING,
  TONES,
} from '../../../config/theme';
import {getUnlockProgress} from '../../../domain/stickers';
import type {StickerSlot} from './getIslandLayout';

const RING = {cx: 50, cy: 50, r: 42, strokeWidth: 8, fill: 'none'};
/** The ring is open at the bottom, where the star count covers it. */
const RING_LENGTH = 2 * Math.PI * RING.r * 0.75;
const RING_START_DEGREES = 135;

function RingArc({
  fraction,
  color,
}: {
  fraction: number;
  color: string;
}): ReactElement {
  return (
    <Circle
      {...RING}
      stroke={color}
      strokeLinecap="round"
      strokeDasharray={[fraction * RING_LENGTH, 2 * RING_LENGTH]}
      transform={`rotate(${RING_START_DEGREES} ${RING.cx} ${RING.cy})`}
    />
  );
}

interface StickerGiftProps {
  slot: StickerSlot;
  starCount: number;
  /** Shows the silhouette of the sticker instead of the gift box. */
  isSelected: boolean;
  onPress: () => void;
}

/** The next sticker, inside a ring that fills as the child earns its stars. */
export function StickerGift({
  slot: {sticker, target},
  starCount,
  isSelected,
  onPress,
}: StickerGiftProps): ReactElement {
  const {motionStyle, playSpring} = useFeedbackMotion(1.25);

  function handlePress(): void {
    playSpring();
    onPress();
  }

  return (
    <TapTarget
      label={`Next sticker at ${formatCount(sticker.requiredStars, 'star')}`}
      style={getRectStyle(target)}
      onPress={handlePress}>
      {isPressed => (
        <Animated.View style={[styles.disc, motionStyle]}>
          <Svg
            width={target.width}
            height={target.height}
            viewBox="0 0 100 100"
            style={StyleSheet.absoluteFill}>
            <RingArc fraction={1} color={TONES.pink.tint} />
            <RingArc
              fraction={getUnlockProgress(sticker, starCount)}
              color={TONES.pink.base}
            />
          </Svg>
          <Picture
            imageId={isSelected ? sticker.word.contentId : 'word-gift'}
            tintColor={isSelected ? TONES.purple.base : undefined}
            size={target.width * 0.54}
            style={isPressed && styles.pressed}
          />
          <View style={styles.requiredStars}>
            <StarCount
              count={sticker.requiredStars}
              size={7 + target.width * 0.1}
            />
          </View>
        </Animated.View>
      )}
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: COLORS.card,
    boxShadow: SHADOW,
  },
  pressed: {transform: [{scale: PRESSED_SCALE}]},
  requiredStars: {
    position: 'absolute',
    top: '80%',
    minWidth: '60%',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.round,
    backgroundColor: COLORS.card,
    boxShadow: SHADOW,
  },
});
