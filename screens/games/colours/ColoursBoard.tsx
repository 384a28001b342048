import type {ReactElement} from 'react';
import {BALLOON_ASPECT_RATIO} from '../../../components/Balloon';
import type {Word} from '../../../content/words';
import type {ChoiceItem} from '../../../domain/games/multipleChoice';
import type {BoardProps} from '../defineGame';
import type {ChoiceFaceProps} from '../multipleChoice/ChoiceTarget';
import {PictureChoiceBoard} from '../multipleChoice/PictureChoiceBoard';
import {BalloonChoice} from './BalloonChoice';

function renderBalloon(props: ChoiceFaceProps<Word>): ReactElement {
  return <BalloonChoice {...props} />;
}

export function ColoursBoard(
  props: BoardProps<ChoiceItem<Word>>,
): ReactElement {
  return (
    <PictureChoiceBoard
      {...props}
      choiceAspectRatio={BALLOON_ASPECT_RATIO}
      renderChoice={renderBalloon}
      speakerImageId="word-pigeon"
      solvedEffect="pop"
    />
  );
}
