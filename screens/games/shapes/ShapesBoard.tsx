import {sample} from 'es-toolkit/array';
import {useCallback, useState, type ReactElement} from 'react';
import {TONE_CYCLE} from '../../../config/theme';
import type {Word} from '../../../content/words';
import type {ChoiceItem} from '../../../domain/games/multipleChoice';
import type {BoardProps} from '../defineGame';
import type {ChoiceFaceProps} from '../multipleChoice/ChoiceTarget';
import {PictureChoiceBoard} from '../multipleChoice/PictureChoiceBoard';
import {SleepingShape} from './SleepingShape';

export function ShapesBoard(props: BoardProps<ChoiceItem<Word>>): ReactElement {
  // All shapes of an item share one random tone, so that colour reveals no answer.
  const [tone] = useState(() => sample(TONE_CYCLE));
  const renderShape = useCallback(
    (faceProps: ChoiceFaceProps<Word>) => (
      <SleepingShape {...faceProps} tone={tone} />
    ),
    [tone],
  );

  return (
    <PictureChoiceBoard
      {...props}
      speakerImageId="word-parrot"
      choiceAspectRatio={1}
      renderChoice={renderShape}
    />
  );
}
