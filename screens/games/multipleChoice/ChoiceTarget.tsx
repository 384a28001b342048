import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';
import {getRectStyle} from '../../../components/getRectStyle';
import {Sparkles} from '../../../components/motion/Sparkles';
import {useFeedbackMotion} from '../../../components/motion/useFeedbackMotion';
import {TapTarget} from '../../../components/TapTarget';
import type {Rect} from '../../../domain/geometry';

export type ChoiceOutcome = 'correct' | 'wrong' | 'ignored';

interface ChoiceTargetProps {
  label: string;
  rect: Rect;
  isSelected: boolean;
  onSelect: () => ChoiceOutcome;
  children: (isPressed: boolean) => ReactNode;
}

/** One choice: it shakes when wrong, and springs and sparkles when right. */
export function ChoiceTarget({
  label,
  rect,
  isSelected,
  onSelect,
  children,
}: ChoiceTargetProps): ReactElement {
  const {motionStyle, playShake, playSpring} = useFeedbackMotion();

  function handlePress(): void {
    const outcome = onSelect();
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
        label={label}
        isSelected={isSelected}
        onPress={handlePress}
        style={styles.target}>
        {isPressed => <View style={styles.content}>{children(isPressed)}</View>}
      </TapTarget>
      {isSelected && <Sparkles size={(rect.width + rect.height) * 0.7} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  target: {flex: 1},
  content: {flex: 1, pointerEvents: 'none'},
});
