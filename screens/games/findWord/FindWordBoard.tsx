import type {ReactElement} from 'react';
import type {Word} from '../../../content/words';
import type {ChoiceItem} from '../../../domain/games/multipleChoice';
import type {BoardProps} from '../defineGame';
import {FramedPicture} from '../multipleChoice/FramedPicture';
import {PromptCard} from '../multipleChoice/PromptCard';
import {WordChoiceBoard} from '../multipleChoice/WordChoiceBoard';

export function FindWordBoard(
  props: BoardProps<ChoiceItem<Word>>,
): ReactElement {
  const {answer} = props.item;
  return (
    <WordChoiceBoard
      {...props}
      renderPrompt={(rect, isSolved) => (
        <PromptCard word={answer} rect={rect}>
          <FramedPicture
            imageId={answer.contentId}
            size={Math.min(rect.width, rect.height) * 0.86}
            isSolved={isSolved}
          />
        </PromptCard>
      )}
    />
  );
}
