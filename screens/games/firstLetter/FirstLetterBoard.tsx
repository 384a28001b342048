import type {ReactElement} from 'react';
import {useScreenMetrics} from '../../../components/hooks/useScreenMetrics';
import type {Letter} from '../../../content/letters';
import type {FirstLetterItem} from '../../../domain/games/firstLetter';
import {layoutGrid} from '../../../domain/gridLayout';
import type {BoardProps} from '../defineGame';
import {ChoiceBoard} from '../multipleChoice/ChoiceBoard';
import type {ChoiceFaceProps} from '../multipleChoice/ChoiceTarget';
import {Coconut} from './Coconut';
import {WordPrompt} from './WordPrompt';

function renderCoconut(props: ChoiceFaceProps<Letter>): ReactElement {
  return <Coconut {...props} />;
}

/** From top to bottom: the word, a row of coconuts, and their listen buttons. */
export function FirstLetterBoard(
  props: BoardProps<FirstLetterItem>,
): ReactElement {
  const {answer, choices, word} = props.item;
  const {width, height} = props.size;
  const {gap, targetSize, isLandscape} = useScreenMetrics();

  const listenTop = height - targetSize;
  const rowHeight = Math.min(width / choices.length, listenTop * 0.47);
  const rowTop = listenTop - rowHeight;
  const [promptRect] = layoutGrid(
    1,
    {x: 0, y: 0, width, height: rowTop - gap / 2},
    {gap, minAspectRatio: 0.9, maxAspectRatio: isLandscape ? 2.8 : 1.1},
  );
  const choiceRects = layoutGrid(
    choices.length,
    {x: 0, y: rowTop, width, height: rowHeight},
    {gap: gap / 2},
  );

  return (
    <ChoiceBoard
      {...props}
      choiceRects={choiceRects}
      listenAreas={choiceRects.map(rect => ({
        ...rect,
        y: listenTop,
        height: targetSize,
      }))}
      renderPrompt={isSolved => (
        <WordPrompt word={word} rect={promptRect} isSolved={isSolved} />
      )}
      renderChoice={renderCoconut}
      solvedClipIds={[answer.contentId, word.contentId]}
    />
  );
}
