import {useCallback, type ReactElement} from 'react';
import type {Word} from '../../../content/words';
import type {CountItem} from '../../../domain/games/count';
import type {BoardProps} from '../defineGame';
import type {ChoiceFaceProps} from '../multipleChoice/ChoiceTarget';
import {WordChoiceBoard} from '../multipleChoice/WordChoiceBoard';
import {CountingMat} from './CountingMat';
import {NumberSandcastle} from './NumberSandcastle';

export function CountBoard(props: BoardProps<CountItem>): ReactElement {
  const {item, onActivity} = props;
  const renderSandcastle = useCallback(
    (faceProps: ChoiceFaceProps<Word>) => (
      <NumberSandcastle {...faceProps} hasDots={item.hasDots} />
    ),
    [item.hasDots],
  );

  return (
    <WordChoiceBoard
      {...props}
      renderChoice={renderSandcastle}
      renderPrompt={(rect, isSolved) => (
        <CountingMat
          item={item}
          rect={rect}
          isSolved={isSolved}
          onActivity={onActivity}
        />
      )}
    />
  );
}
