import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useScreenMetrics} from '../../../components/hooks/useScreenMetrics';
import {IconBadge} from '../../../components/IconBadge';
import {PopIn} from '../../../components/motion/PopIn';
import {ThaanaText} from '../../../components/ThaanaText';
import {TONES} from '../../../config/theme';
import type {Letter} from '../../../content/letters';
import {splitRows} from '../../../domain/boardLayout';
import type {FirstLetterItem} from '../../../domain/games/firstLetter';
import {insetRect} from '../../../domain/geometry';
import {layoutGrid} from '../../../domain/gridLayout';
import type {BoardProps} from '../defineGame';
import {ChoiceBoard} from '../multipleChoice/ChoiceBoard';
import type {ChoiceFaceProps} from '../multipleChoice/ChoiceTarget';
import {FramedPicture} from '../multipleChoice/FramedPicture';
import {PromptCard} from '../multipleChoice/PromptCard';
import {Coconut} from './Coconut';

function renderCoconut(props: ChoiceFaceProps<Letter>): ReactElement {
  return <Coconut {...props} />;
}

export function FirstLetterBoard(
  props: BoardProps<FirstLetterItem>,
): ReactElement {
  const {answer, choices, word} = props.item;
  const {gap, isLandscape} = useScreenMetrics();

  const bounds = insetRect({x: 0, y: 0, ...props.size}, gap / 4);
  const [promptArea, choiceArea] = splitRows(
    bounds,
    isLandscape ? 0.55 : 0.42,
    gap,
  );
  const [promptRect] = layoutGrid(1, promptArea, {gap, maxAspectRatio: 2.2});
  const pictureSize = Math.min(
    promptRect.height * 0.86,
    promptRect.width * 0.52,
  );
  const wordWidth = promptRect.width * 0.92 - pictureSize;

  // The written word would give the letter away, so it appears with the answer.
  function renderPrompt(isSolved: boolean): ReactElement {
    return (
      <PromptCard word={word} rect={promptRect}>
        <View style={styles.row}>
          <FramedPicture
            imageId={word.contentId}
            size={pictureSize}
            isSolved={isSolved}
          />
          <View style={[styles.word, {width: wordWidth}]}>
            {isSolved ? (
              <PopIn initialScale={0.3} style={{width: wordWidth}}>
                <ThaanaText
                  size={pictureSize * 0.42}
                  maxWidth={wordWidth}
                  highlightedGlyph={answer.glyph}>
                  {word.thaana}
                </ThaanaText>
              </PopIn>
            ) : (
              <IconBadge
                icon="ear-hearing"
                size={pictureSize * 0.52}
                backgroundColor={TONES.orange.tint}
                color={TONES.orange.text}
              />
            )}
          </View>
        </View>
      </PromptCard>
    );
  }

  return (
    <ChoiceBoard
      {...props}
      choiceRects={layoutGrid(choices.length, choiceArea, {
        gap: isLandscape ? gap * 2 : gap / 2,
      })}
      renderPrompt={renderPrompt}
      renderChoice={renderCoconut}
      solvedClipIds={[answer.contentId, word.contentId]}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row-reverse', alignItems: 'center'},
  word: {alignItems: 'center'},
});
