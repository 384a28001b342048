import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Card';
import {CheckBadge} from '../../../components/CheckBadge';
import {Picture} from '../../../components/Picture';
import {ThaanaText} from '../../../components/ThaanaText';
import {COLORS, TONES} from '../../../config/theme';
import type {MemoryCard} from '../../../domain/games/memoryMatch';
import type {Size} from '../../../domain/geometry';

const CARD_TONE = {...TONES.purple, base: COLORS.card};
const MATCHED_TONE = {...TONES.green, base: TONES.green.tint};
/** Fractions of a card's shorter side. */
const RADIUS_RATIO = 0.12;
const BORDER_RATIO = 0.035;

interface FaceProps {
  size: Size;
  isPressed: boolean;
}

export function CardBack({size, isPressed}: FaceProps): ReactElement {
  const side = Math.min(size.width, size.height);
  const radius = side * RADIUS_RATIO;
  const margin = Math.round(side * BORDER_RATIO);
  return (
    <Card
      tone={CARD_TONE}
      radius={radius}
      isPressed={isPressed}
      style={styles.card}>
      <View style={[styles.pattern, {margin, borderRadius: radius - margin}]}>
        <Picture
          imageId="art-card-back"
          size={Math.max(size.width, size.height)}
        />
      </View>
    </Card>
  );
}

interface CardFrontProps extends FaceProps {
  card: MemoryCard;
  isMatched: boolean;
}

export function CardFront({
  card,
  size,
  isMatched,
  isPressed,
}: CardFrontProps): ReactElement {
  const side = Math.min(size.width, size.height);
  const borderWidth = Math.round(side * BORDER_RATIO);
  const borderColor = isMatched ? TONES.green.base : TONES.purple.tint;
  return (
    <Card
      tone={isMatched ? MATCHED_TONE : CARD_TONE}
      radius={side * RADIUS_RATIO}
      isPressed={isPressed}
      faceStyle={{borderWidth, borderColor}}
      style={styles.card}>
      {card.face === 'picture' ? (
        <Picture imageId={card.word.contentId} size={side * 0.7} />
      ) : (
        <ThaanaText size={side * 0.42} maxWidth={size.width - 3 * borderWidth}>
          {card.word.thaana}
        </ThaanaText>
      )}
      {isMatched && <CheckBadge size={16 + side * 0.12} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1},
  pattern: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: TONES.purple.base,
  },
});
