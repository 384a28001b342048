import {memo, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {CardButton} from '../../../components/CardButton';
import {CheckBadge} from '../../../components/CheckBadge';
import {Picture} from '../../../components/Picture';
import {THAANA_LINE_HEIGHT_EM} from '../../../components/thaanaMetrics';
import {ThaanaText} from '../../../components/ThaanaText';
import {EDGE_HEIGHT, RADII, SPACING, type Tone} from '../../../config/theme';
import {splitGraphemes} from '../../../content/orthography';
import type {Word} from '../../../content/words';
import {useSound} from '../../../contexts/SoundContext';
import type {Rect} from '../../../domain/geometry';
import {AnswerMotion} from '../drag/AnswerMotion';
import {getCardTone} from '../drag/getCardTone';

const MIN_WORD_HEIGHT = 38;
/** A card wider than this shows its word beside the picture. */
const MAX_STACKED_ASPECT_RATIO = 1.4;

interface HintCardProps {
  word: Word;
  rect: Rect;
  tone: Tone;
  isFound: boolean;
  /** True while the hand points out this word. */
  isHinted: boolean;
}

function HintCardView({
  word,
  rect,
  tone,
  isFound,
  isHinted,
}: HintCardProps): ReactElement {
  const sound = useSound();
  const [wasPressed, setWasPressed] = useState(false);
  const faceHeight = rect.height - EDGE_HEIGHT;
  const isWordShown = wasPressed || isFound || isHinted;
  const isRow =
    isWordShown && rect.width > faceHeight * MAX_STACKED_ASPECT_RATIO;
  const stackedCaptionHeight = isWordShown
    ? Math.max(MIN_WORD_HEIGHT, faceHeight * 0.4)
    : faceHeight * 0.24;
  const captionHeight = isRow ? faceHeight * 0.8 : stackedCaptionHeight;
  const pictureSize = isRow
    ? Math.min(faceHeight * 0.76, rect.width * 0.38)
    : Math.min((faceHeight - captionHeight) * 0.88, rect.width * 0.8);
  const captionWidth = isRow ? rect.width * 0.92 - pictureSize : rect.width;
  const dotSize = Math.min(faceHeight, rect.width) * 0.085;

  function revealWord(): void {
    setWasPressed(true);
    sound.speak([word.contentId]);
  }

  return (
    <AnswerMotion rect={rect} isSolved={isFound}>
      <CardButton
        testID="word-search-hint"
        label={word.english}
        isSelected={isFound}
        tone={getCardTone(tone, isFound)}
        onPress={revealWord}
        style={styles.card}
        faceStyle={isRow ? styles.rowFace : styles.face}>
        <Picture imageId={word.contentId} size={pictureSize} />
        <View
          style={[
            styles.caption,
            {width: captionWidth, height: captionHeight},
          ]}>
          {isWordShown ? (
            <ThaanaText
              size={captionHeight / THAANA_LINE_HEIGHT_EM}
              maxWidth={captionWidth}>
              {word.thaana}
            </ThaanaText>
          ) : (
            <View style={[styles.dots, {gap: dotSize * 0.6}]}>
              {splitGraphemes(word.thaana).map((_, index) => (
                <View
                  key={index}
                  style={[
                    styles.dot,
                    {
                      width: dotSize,
                      height: dotSize,
                      backgroundColor: tone.base,
                    },
                  ]}
                />
              ))}
            </View>
          )}
        </View>
        {isFound && <CheckBadge size={16 + faceHeight * 0.12} />}
      </CardButton>
    </AnswerMotion>
  );
}

/** The picture of a hidden word, with one dot a cell until the word is shown. */
export const HintCard = memo(HintCardView);

const styles = StyleSheet.create({
  card: {flex: 1},
  face: {paddingTop: SPACING.xs},
  rowFace: {flexDirection: 'row-reverse'},
  caption: {justifyContent: 'center'},
  dots: {flexDirection: 'row', justifyContent: 'center'},
  dot: {borderRadius: RADII.round},
});
