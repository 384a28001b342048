import type {ReactElement, ReactNode} from 'react';
import {useScreenMetrics} from '../../../components/hooks/useScreenMetrics';
import type {EffectClipId} from '../../../content/clips';
import type {Word} from '../../../content/words';
import {splitLongerSide} from '../../../domain/boardLayout';
import type {ChoiceItem} from '../../../domain/games/multipleChoice';
import {insetRect, type Rect} from '../../../domain/geometry';
import {layoutGrid} from '../../../domain/gridLayout';
import type {BoardProps} from '../defineGame';
import {ChoiceBoard} from './ChoiceBoard';
import type {ChoiceFaceProps} from './ChoiceTarget';

interface WordChoiceBoardProps extends BoardProps<ChoiceItem<Word>> {
  renderPrompt: (rect: Rect, isSolved: boolean) => ReactNode;
  renderChoice: (props: ChoiceFaceProps<Word>) => ReactNode;
  solvedEffect?: EffectClipId;
}

/** A prompt beside a column of written words, each with a button that speaks it. */
export function WordChoiceBoard({
  renderPrompt,
  ...boardProps
}: WordChoiceBoardProps): ReactElement {
  const {item, size} = boardProps;
  const {gap, targetSize, isTablet} = useScreenMetrics();

  const bounds = insetRect({x: 0, y: 0, ...size}, isTablet ? gap : 2);
  const [promptRect, choiceArea] = splitLongerSide(bounds, 0.46, gap * 1.5);
  const rows = layoutGrid(item.choices.length, choiceArea, {
    gap: gap * 0.6,
    columnCounts: [1],
    maxAspectRatio: 4.2,
  });
  const buttonColumnWidth = targetSize + gap * 0.6;

  return (
    <ChoiceBoard
      {...boardProps}
      choiceRects={rows.map(row => ({
        ...row,
        x: row.x + buttonColumnWidth,
        width: row.width - buttonColumnWidth,
      }))}
      listenAreas={rows.map(row => ({...row, width: targetSize}))}
      renderPrompt={isSolved => renderPrompt(promptRect, isSolved)}
    />
  );
}
