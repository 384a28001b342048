import {sample} from 'es-toolkit/array';
import {useCallback, useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '../../../components/Card';
import {Hop} from '../../../components/motion/Hop';
import {ShapeCharacter} from '../../../components/ShapeCharacter';
import {RADII, TONE_CYCLE} from '../../../config/theme';
import type {Word} from '../../../content/words';
import type {ChoiceItem} from '../../../domain/games/multipleChoice';
import type {BoardProps} from '../defineGame';
import type {ChoiceFaceProps} from '../multipleChoice/ChoiceTarget';
import {PictureChoiceBoard} from '../multipleChoice/PictureChoiceBoard';

/** Three sleeping shapes; the right one wakes up and dances. */
export function ShapesBoard(props: BoardProps<ChoiceItem<Word>>): ReactElement {
  // All shapes of an item share one random tone, so that colour is no clue.
  const [tone] = useState(() => sample(TONE_CYCLE));

  const renderShape = useCallback(
    ({choice, rect, isPressed, isSelected}: ChoiceFaceProps<Word>) => (
      <Card
        radius={RADII.xl}
        isPressed={isPressed}
        style={StyleSheet.absoluteFill}
        faceStyle={isSelected && {backgroundColor: tone.tint}}>
        <Hop isActive={isSelected} height={rect.height * 0.2}>
          <ShapeCharacter
            shapeId={choice.id}
            size={rect.width * 0.8}
            tone={tone}
            isAwake={isSelected}
          />
        </Hop>
      </Card>
    ),
    [tone],
  );

  return (
    <PictureChoiceBoard
      {...props}
      choiceAspectRatio={1}
      renderChoice={renderShape}
      renderSolution={size => (
        <ShapeCharacter
          shapeId={props.item.answer.id}
          size={size}
          tone={tone}
          isAwake
        />
      )}
    />
  );
}
