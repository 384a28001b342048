import type {ReactElement} from 'react';
import {EDGE_HEIGHT, RADII} from '../../../config/theme';
import type {Word} from '../../../content/words';
import type {ChoiceItem} from '../../../domain/games/multipleChoice';
import {centerRect, type Rect} from '../../../domain/geometry';
import type {BoardProps} from '../defineGame';
import type {ChoiceFaceProps} from '../multipleChoice/ChoiceTarget';
import {FramedPicture} from '../multipleChoice/FramedPicture';
import {PromptCard} from '../multipleChoice/PromptCard';
import {WordChoiceBoard} from '../multipleChoice/WordChoiceBoard';
import {LifeRing} from './LifeRing';
import {WordBoat} from './WordBoat';

function renderBoat(props: ChoiceFaceProps<Word>): ReactElement {
  return <WordBoat {...props} />;
}

export function FindWordBoard(
  props: BoardProps<ChoiceItem<Word>>,
): ReactElement {
  const {answer} = props.item;

  function renderPrompt(area: Rect, isSolved: boolean): ReactElement {
    const size = Math.min(area.width, area.height - EDGE_HEIGHT);
    const rect = centerRect({width: size, height: size + EDGE_HEIGHT}, area);
    return (
      <PromptCard word={answer} rect={rect} radius={RADII.round}>
        <LifeRing size={size} />
        <FramedPicture
          imageId={answer.contentId}
          size={size * 0.78}
          isSolved={isSolved}
        />
      </PromptCard>
    );
  }

  return (
    <WordChoiceBoard
      {...props}
      renderPrompt={renderPrompt}
      renderChoice={renderBoat}
      solvedEffect="splash"
    />
  );
}
