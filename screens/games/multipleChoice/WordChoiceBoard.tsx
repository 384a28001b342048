import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '../../../components/Card';
import {CheckBadge} from '../../../components/CheckBadge';
import {useScreenMetrics} from '../../../components/hooks/useScreenMetrics';
import {useStableCallback} from '../../../components/hooks/useStableCallback';
import {ThaanaText} from '../../../components/ThaanaText';
import {RADII, TONES} from '../../../config/theme';
import type {Word} from '../../../content/words';
import {useSound} from '../../../contexts/SoundContext';
import {splitLongerSide} from '../../../domain/boardLayout';
import type {ChoiceItem} from '../../../domain/games/multipleChoice';
import {centerRect, insetRect, type Rect} from '../../../domain/geometry';
import {layoutGrid} from '../../../domain/gridLayout';
import type {BoardProps} from '../defineGame';
import {ListenButton} from '../ListenButton';
import {ChoiceBoard} from './ChoiceBoard';
import type {ChoiceFaceProps} from './ChoiceTarget';

function renderWordCard({
  choice,
  rect,
  isPressed,
  isSelected,
}: ChoiceFaceProps<Word>): ReactElement {
  return (
    <Card
      tone={isSelected ? TONES.green : TONES.white}
      radius={RADII.lg}
      isPressed={isPressed}
      style={StyleSheet.absoluteFill}>
      <ThaanaText size={rect.height * 0.52} maxWidth={rect.width * 0.94}>
        {choice.thaana}
      </ThaanaText>
      {isSelected && <CheckBadge size={rect.height * 0.32} />}
    </Card>
  );
}

interface WordChoiceBoardProps extends BoardProps<ChoiceItem<Word>> {
  renderPrompt: (rect: Rect, isSolved: boolean) => ReactNode;
}

/** A prompt beside a column of written words, each with a button that speaks it. */
export function WordChoiceBoard({
  renderPrompt,
  ...boardProps
}: WordChoiceBoardProps): ReactElement {
  const {item, size, isLocked, onActivity} = boardProps;
  const {gap, targetSize, isTablet} = useScreenMetrics();
  const sound = useSound();

  const bounds = insetRect({x: 0, y: 0, ...size}, isTablet ? gap * 1.5 : 2);
  const [promptRect, choiceArea] = splitLongerSide(bounds, 0.48, gap * 1.8);
  const rows = layoutGrid(item.choices.length, choiceArea, {
    gap,
    columnCounts: [1],
    maxAspectRatio: Infinity,
  });
  const buttonColumnWidth = targetSize + gap * 0.8;

  const speakWord = useStableCallback((clipId: string) => {
    if (!isLocked) {
      sound.speak([clipId]);
      onActivity();
    }
  });

  return (
    <>
      {item.choices.map((word, index) => (
        <ListenButton
          key={word.id}
          thaana={word.thaana}
          clipId={word.contentId}
          rect={centerRect(
            {width: targetSize, height: targetSize},
            {...rows[index], width: targetSize},
          )}
          onSpeak={speakWord}
        />
      ))}
      <ChoiceBoard
        {...boardProps}
        choiceRects={rows.map(row => ({
          ...row,
          x: row.x + buttonColumnWidth,
          width: row.width - buttonColumnWidth,
        }))}
        renderPrompt={isSolved => renderPrompt(promptRect, isSolved)}
        renderChoice={renderWordCard}
      />
    </>
  );
}
