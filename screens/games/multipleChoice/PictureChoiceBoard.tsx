import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {getRectStyle} from '../../../components/getRectStyle';
import {useScreenMetrics} from '../../../components/hooks/useScreenMetrics';
import {Hop} from '../../../components/motion/Hop';
import {Picture} from '../../../components/Picture';
import {ThaanaText} from '../../../components/ThaanaText';
import {COLORS, SPACING} from '../../../config/theme';
import type {EffectClipId} from '../../../content/clips';
import type {Word} from '../../../content/words';
import {splitColumns, splitRows} from '../../../domain/boardLayout';
import type {ChoiceItem} from '../../../domain/games/multipleChoice';
import {insetRect} from '../../../domain/geometry';
import {layoutGrid} from '../../../domain/gridLayout';
import type {BoardProps} from '../defineGame';
import {ChoiceBoard} from './ChoiceBoard';
import type {ChoiceFaceProps} from './ChoiceTarget';
import {PromptCard} from './PromptCard';

interface PictureChoiceBoardProps extends BoardProps<ChoiceItem<Word>> {
  /** The animal that says the word. It must face left. */
  speakerImageId: string;
  choiceAspectRatio: number;
  renderChoice: (props: ChoiceFaceProps<Word>) => ReactNode;
  solvedEffect?: EffectClipId;
}

/** A word in an animal's speech bubble, above the pictures to choose from. */
export function PictureChoiceBoard({
  speakerImageId,
  choiceAspectRatio,
  ...boardProps
}: PictureChoiceBoardProps): ReactElement {
  const {answer, choices} = boardProps.item;
  const {gap, isLandscape} = useScreenMetrics();

  const [promptArea, choiceArea] = splitRows(
    {x: 0, y: 0, ...boardProps.size},
    isLandscape ? 0.31 : 0.21,
    gap,
  );
  const [promptRect] = layoutGrid(1, promptArea, {gap, maxAspectRatio: 3.6});
  const [speakerRect, bubbleRect] = splitColumns(promptRect, 0.3, gap);
  const tailSize = bubbleRect.height * 0.2;

  function renderPrompt(isSolved: boolean): ReactElement {
    return (
      <>
        <View style={getRectStyle(speakerRect)}>
          <Hop isActive={isSolved} height={gap}>
            <Picture
              imageId={speakerImageId}
              size={Math.min(speakerRect.width, speakerRect.height)}
            />
          </Hop>
        </View>
        <PromptCard word={answer} rect={bubbleRect}>
          <View
            style={[
              styles.tail,
              {width: tailSize, height: tailSize, right: tailSize * -0.4},
            ]}
          />
          <ThaanaText
            size={bubbleRect.height * 0.57}
            maxWidth={bubbleRect.width * 0.9}>
            {answer.thaana}
          </ThaanaText>
        </PromptCard>
      </>
    );
  }

  return (
    <ChoiceBoard
      {...boardProps}
      choiceRects={layoutGrid(choices.length, insetRect(choiceArea, gap / 2), {
        gap: gap * 1.4,
        columnCounts: [choices.length, 2],
        minAspectRatio: choiceAspectRatio,
        maxAspectRatio: choiceAspectRatio,
      })}
      renderPrompt={renderPrompt}
    />
  );
}

const styles = StyleSheet.create({
  tail: {
    position: 'absolute',
    top: '28%',
    borderRadius: SPACING.xs,
    backgroundColor: COLORS.card,
    transform: [{rotate: '45deg'}],
  },
});
