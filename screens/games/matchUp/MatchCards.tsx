import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Card';
import {CheckBadge} from '../../../components/CheckBadge';
import {getRectStyle} from '../../../components/getRectStyle';
import {Icon} from '../../../components/Icon';
import {Sparkles} from '../../../components/motion/Sparkles';
import {Picture} from '../../../components/Picture';
import {ThaanaText} from '../../../components/ThaanaText';
import {
  COLORS,
  EDGE_HEIGHT,
  RADII,
  SHADOW,
  SPACING,
  TONES,
  type Tone,
} from '../../../config/theme';
import type {Word} from '../../../content/words';
import type {MatchUpSlot} from '../../../domain/games/matchUpLayout';
import {getSquareAround} from '../../../domain/geometry';
import {AnswerMotion} from '../drag/AnswerMotion';
import {getCardTone} from '../drag/getCardTone';

interface KnobProps {
  slot: MatchUpSlot;
  size: number;
  color: string;
}

function Knob({slot: {card, knob}, size, color}: KnobProps): ReactElement {
  const rect = getSquareAround({x: knob.x - card.x, y: knob.y - card.y}, size);
  return (
    <View
      style={[
        styles.knob,
        getRectStyle(rect),
        {borderWidth: size * 0.14, backgroundColor: color},
      ]}
    />
  );
}

interface MatchCardProps {
  word: Word;
  slot: MatchUpSlot;
  knobSize: number;
  /** The colour of the pair. A word shows it only when it is matched. */
  tone: Tone;
  isMatched: boolean;
}

function PictureCardView({
  word,
  slot,
  knobSize,
  tone,
  isMatched,
}: MatchCardProps): ReactElement {
  const {width, height} = slot.card;
  return (
    <AnswerMotion rect={slot.card} isSolved={isMatched}>
      <Card
        accessible
        testID="match-picture"
        role="img"
        aria-label={word.english}
        aria-selected={isMatched}
        tone={getCardTone(tone, isMatched)}
        style={styles.card}>
        <Picture
          imageId={word.contentId}
          size={Math.min(
            width - knobSize * 1.15,
            (height - EDGE_HEIGHT) * 0.82,
          )}
        />
      </Card>
      <Knob slot={slot} size={knobSize} color={tone.base} />
      {isMatched && <Sparkles size={height * 1.6} />}
    </AnswerMotion>
  );
}

export const PictureCard = memo(PictureCardView);

function WordCardView({
  word,
  slot,
  knobSize,
  tone,
  isMatched,
  missCount,
}: MatchCardProps & {missCount: number}): ReactElement {
  const {width, height} = slot.card;
  return (
    <AnswerMotion rect={slot.card} isSolved={isMatched} missCount={missCount}>
      <Card
        accessible
        role="img"
        testID="match-word"
        aria-label={word.thaana}
        aria-selected={isMatched}
        tone={getCardTone(tone, isMatched)}
        style={styles.card}>
        <ThaanaText
          size={Math.min((height - EDGE_HEIGHT) * 0.6, width * 0.4)}
          maxWidth={width - knobSize * 1.4}>
          {word.thaana}
        </ThaanaText>
        <View style={styles.speaker}>
          <Icon
            name="volume-high"
            size={Math.round(knobSize * 0.8)}
            color={isMatched ? tone.text : TONES.blue.edge}
          />
        </View>
      </Card>
      <Knob
        slot={slot}
        size={knobSize}
        color={isMatched ? tone.base : TONES.white.edge}
      />
      {isMatched && <CheckBadge size={knobSize * 1.2} />}
      {isMatched && <Sparkles size={height * 1.6} />}
    </AnswerMotion>
  );
}

export const WordCard = memo(WordCardView);

const styles = StyleSheet.create({
  card: {flex: 1},
  knob: {
    borderRadius: RADII.round,
    borderColor: COLORS.card,
    boxShadow: SHADOW,
    pointerEvents: 'none',
  },
  speaker: {position: 'absolute', right: SPACING.sm, bottom: SPACING.xs},
});
