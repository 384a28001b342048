import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {getCardFaceRect} from '../../../components/getCardFaceRect';
import {getRectStyle} from '../../../components/getRectStyle';
import {PopIn} from '../../../components/motion/PopIn';
import {fitThaanaSize} from '../../../components/thaanaMetrics';
import {ThaanaText} from '../../../components/ThaanaText';
import {RADII, TONES} from '../../../config/theme';
import {splitGraphemes} from '../../../content/orthography';
import type {Word} from '../../../content/words';
import {splitColumns, splitRows} from '../../../domain/boardLayout';
import type {Rect} from '../../../domain/geometry';
import {FramedPicture} from '../multipleChoice/FramedPicture';
import {PromptCard} from '../multipleChoice/PromptCard';

/** A card wider than this has the word beside the picture. */
const MAX_STACKED_ASPECT_RATIO = 1.6;
const SLOT_SIZE_EM = {width: 0.85, height: 1.15};

interface WordPromptProps {
  word: Word;
  rect: Rect;
  isSolved: boolean;
}

/** The picture and its word, with an empty slot for the first letter until it is found. */
export function WordPrompt({
  word,
  rect,
  isSolved,
}: WordPromptProps): ReactElement {
  const face = getCardFaceRect(rect, rect.height * 0.04);
  const [pictureRect, wordRect] =
    rect.width > rect.height * MAX_STACKED_ASPECT_RATIO
      ? splitColumns(face, 0.42, 0)
      : splitRows(face, 0.68, 0);
  const fontSize = fitThaanaSize(
    word.thaana,
    Math.min(wordRect.height * 0.6, pictureRect.height * 0.46),
    wordRect.width * 0.84,
  );
  const [, ...otherGraphemes] = splitGraphemes(word.thaana);

  return (
    <PromptCard word={word} rect={rect}>
      <View style={[styles.row, getRectStyle(pictureRect)]}>
        <FramedPicture
          imageId={word.contentId}
          size={Math.min(pictureRect.width, pictureRect.height)}
          isSolved={isSolved}
        />
      </View>
      {isSolved ? (
        <PopIn initialScale={1.3} style={[styles.word, getRectStyle(wordRect)]}>
          <ThaanaText size={fontSize} highlightedGlyph={word.thaana[0]}>
            {word.thaana}
          </ThaanaText>
        </PopIn>
      ) : (
        <View style={[styles.row, getRectStyle(wordRect)]}>
          <View
            style={[
              styles.slot,
              {
                width: fontSize * SLOT_SIZE_EM.width,
                height: fontSize * SLOT_SIZE_EM.height,
              },
            ]}
          />
          <View>
            <ThaanaText size={fontSize}>{otherGraphemes.join('')}</ThaanaText>
          </View>
        </View>
      )}
    </PromptCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row-reverse',
    alignItems: 'center',
    justifyContent: 'center',
  },
  word: {justifyContent: 'center'},
  slot: {
    borderRadius: RADII.sm,
    borderWidth: 3,
    borderStyle: 'dashed',
    borderColor: TONES.pink.base,
    backgroundColor: TONES.pink.tint,
  },
});
