import type {ReactElement} from 'react';
import type {CountItem} from '../../../domain/games/count';
import type {BoardProps} from '../defineGame';
import {WordChoiceBoard} from '../multipleChoice/WordChoiceBoard';
import {CountingMat} from './CountingMat';

export function CountBoard(props: BoardProps<CountItem>): ReactElement {
  return (
    <WordChoiceBoard
      {...props}
      renderPrompt={(rect, isSolved) => (
        <CountingMat
          item={props.item}
          rect={rect}
          isSolved={isSolved}
          onActivity={props.onActivity}
        />
      )}
    />
  );
}
