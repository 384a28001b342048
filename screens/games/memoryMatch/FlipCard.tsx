import {memo, useDeferredValue, useEffect, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {getRectStyle} from '../../../components/getRectStyle';
import {Sparkles} from '../../../components/motion/Sparkles';
import {useFeedbackMotion} from '../../../components/motion/useFeedbackMotion';
import {TapTarget} from '../../../components/TapTarget';
import type {CardStatus, MemoryCard} from '../../../domain/games/memoryMatch';
import type {Rect} from '../../../domain/geometry';
import {CardBack, CardFront} from './CardFaces';

const FLIP_TIMING = {duration: 320, easing: Easing.out(Easing.quad)};
const PERSPECTIVE = 900;

interface FlipCardProps {
  card: MemoryCard;
  cardIndex: number;
  rect: Rect;
  status: CardStatus;
  onPress: (card: MemoryCard) => void;
}

function getFrontLabel({word, face}: MemoryCard): string {
  return face === 'picture' ? `Picture of ${word.english}` : word.thaana;
}

function FlipCardView({
  card,
  cardIndex,
  rect,
  status,
  onPress,
}: FlipCardProps): ReactElement {
  const isFaceUp = status !== 'faceDown';
  const isMatched = status === 'matched';
  // The hidden front mounts after the board is shown, in time to load its picture.
  const hasFront = useDeferredValue(true, false);

  const angleDeg = useSharedValue(0);
  useEffect(() => {
    angleDeg.set(withTiming(isFaceUp ? 180 : 0, FLIP_TIMING));
  }, [angleDeg, isFaceUp]);
  // Android's backfaceVisibility is unreliable, so opacity swaps the faces at 90 degrees.
  const backStyle = useAnimatedStyle(() => ({
    opacity: angleDeg.get() < 90 ? 1 : 0,
    transform: [{perspective: PERSPECTIVE}, {rotateY: `${angleDeg.get()}deg`}],
  }));
  const frontStyle = useAnimatedStyle(() => ({
    opacity: angleDeg.get() < 90 ? 0 : 1,
    transform: [
      {perspective: PERSPECTIVE},
      {rotateY: `${angleDeg.get() - 180}deg`},
    ],
  }));

  const {motionStyle, playShake, playSpring} = useFeedbackMotion(1.12);
  useEffect(() => {
    if (status === 'matched') {
      playSpring();
    } else if (status === 'mismatched') {
      playShake();
    }
  }, [playShake, playSpring, status]);

  return (
    <Animated.View
      style={[getRectStyle(rect), isFaceUp && styles.raised, motionStyle]}>
      <TapTarget
        testID={`memory-${card.face}-${card.word.id}`}
        label={isFaceUp ? getFrontLabel(card) : `Card ${cardIndex + 1}`}
        isSelected={isMatched}
        onPress={() => onPress(card)}
        style={styles.target}>
        {isPressed => (
          <>
            <Animated.View style={[styles.face, backStyle]}>
              <CardBack size={rect} isPressed={isPressed} />
            </Animated.View>
            <Animated.View
              aria-hidden={!isFaceUp}
              style={[styles.face, frontStyle]}>
              {hasFront && (
                <CardFront
                  card={card}
                  size={rect}
                  isMatched={isMatched}
                  isPressed={isPressed}
                />
              )}
            </Animated.View>
          </>
        )}
      </TapTarget>
      {isMatched && <Sparkles size={rect.width * 1.5} />}
    </Animated.View>
  );
}

export const FlipCard = memo(FlipCardView);

const styles = StyleSheet.create({
  raised: {zIndex: 1},
  target: {flex: 1},
  face: {...StyleSheet.absoluteFill, pointerEvents: 'none'},
});
