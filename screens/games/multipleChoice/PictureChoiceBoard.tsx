import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useScreenMetrics} from '../../../components/hooks/useScreenMetrics';
import {IconBadge} from '../../../components/IconBadge';
import {PopIn} from '../../../components/motion/PopIn';
import {ThaanaText} from '../../../components/ThaanaText';
import {COLORS, TONES} from '../../../config/theme';
import type {EffectClipId} from '../../../content/clips';
import type {Word} from '../../../content/words';
import {splitRows} from '../../../domain/boardLayout';
import type {ChoiceItem} from '../../../domain/games/multipleChoice';
import {centerRect, insetRect} from '../../../domain/geometry';
import {layoutGrid} from '../../../domain/gridLayout';
import type {BoardProps} from '../defineGame';
import {ChoiceBoard} from './ChoiceBoard';
import type {ChoiceFaceProps} from './ChoiceTarget';
import {PromptCard} from './PromptCard';

interface PictureChoiceBoardProps extends BoardProps<ChoiceItem<Word>> {
  choiceAspectRatio: number;
  renderChoice: (props: ChoiceFaceProps<Word>) => ReactNode;
  /** Draws the answer beside its word once the item is solved. */
  renderSolution: (size: number) => ReactNode;
  solvedEffect?: EffectClipId;
}

/** A written word above the pictures to choose from. */
export function PictureChoiceBoard({
  choiceAspectRatio,
  renderSolution,
  ...boardProps
}: PictureChoiceBoardProps): ReactElement {
  const {item, size} = boardProps;
  const {gap} = useScreenMetrics();

  const [promptArea, choiceArea] = splitRows(
    {x: 0, y: 0, ...size},
    size.width > size.height ? 0.28 : 0.2,
    gap,
  );
  const promptRect = centerRect(
    {
      width: Math.min(promptArea.width - gap, promptArea.height * 3),
      height: promptArea.height,
    },
    promptArea,
  );
  const solutionSize = promptRect.height * 0.62;

  function renderPrompt(isSolved: boolean): ReactElement {
    const textWidth = promptRect.width * 0.88 - solutionSize;
    return (
      <PromptCard word={item.answer} rect={promptRect}>
        <View style={styles.row}>
          {isSolved ? (
            <PopIn initialScale={0.2}>{renderSolution(solutionSize)}</PopIn>
          ) : (
            <IconBadge
              icon="help"
              size={solutionSize}
              backgroundColor={TONES.white.tint}
              color={COLORS.textSecondary}
            />
          )}
          <View style={{width: textWidth}}>
            <ThaanaText size={promptRect.height * 0.58} maxWidth={textWidth}>
              {item.answer.thaana}
            </ThaanaText>
          </View>
        </View>
      </PromptCard>
    );
  }

  return (
    <ChoiceBoard
      {...boardProps}
      choiceRects={layoutGrid(
        item.choices.length,
        insetRect(choiceArea, gap / 2),
        {
          gap: gap * 1.4,
          minAspectRatio: choiceAspectRatio,
          maxAspectRatio: choiceAspectRatio,
        },
      )}
      renderPrompt={renderPrompt}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
});
