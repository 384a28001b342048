import {isEqual} from 'es-toolkit/predicate';
import {memo, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';
import {getRectStyle} from '../../../components/getRectStyle';
import {Sparkles} from '../../../components/motion/Sparkles';
import {useFeedbackMotion} from '../../../components/motion/useFeedbackMotion';
import {TapTarget} from '../../../components/TapTarget';
import {isLetter, type Letter} from '../../../content/letters';
import type {Word} from '../../../content/words';
import type {Rect} from '../../../domain/geometry';

export type ChoiceOutcome = 'correct' | 'wrong' | 'ignored';

export interface ChoiceFaceProps<Choice> {
  choice: Choice;
  index: number;
  rect: Rect;
  isPressed: boolean;
  /** True for the answer once the child has tapped it. */
  isSelected: boolean;
}

interface ChoiceTargetProps<Choice> {
  choice: Choice;
  index: number;
  rect: Rect;
  isSelected: boolean;
  onSelect: (choice: Choice) => ChoiceOutcome;
  renderFace: (props: ChoiceFaceProps<Choice>) => ReactNode;
}

function ChoiceTargetView<Choice extends Letter | Word>({
  choice,
  index,
  rect,
  isSelected,
  onSelect,
  renderFace,
}: ChoiceTargetProps<Choice>): ReactElement {
  const {motionStyle, playShake, playSpring} = useFeedbackMotion();

  function handlePress(): void {
    const outcome = onSelect(choice);
    if (outcome === 'correct') {
      playSpring();
    } else if (outcome === 'wrong') {
      playShake();
    }
  }

  return (
    <Animated.View style={[getRectStyle(rect), motionStyle]}>
      <TapTarget
        testID="choice"
        label={isLetter(choice) ? choice.nameLatin : choice.thaana}
        isSelected={isSelected}
        onPress={handlePress}
        style={styles.target}>
        {isPressed => (
          <View style={styles.content}>
            {renderFace({choice, index, rect, isPressed, isSelected})}
          </View>
        )}
      </TapTarget>
      {isSelected && <Sparkles size={(rect.width + rect.height) * 0.7} />}
    </Animated.View>
  );
}

/** One choice: it shakes when wrong, and springs and sparkles when right. */
export const ChoiceTarget = memo(
  ChoiceTargetView,
  isEqual,
) as typeof ChoiceTargetView;

const styles = StyleSheet.create({
  target: {flex: 1},
  content: {flex: 1, pointerEvents: 'none'},
});
