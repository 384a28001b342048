import {useEffect, type ReactElement, type ReactNode} from 'react';
import Animated from 'react-native-reanimated';
import {getRectStyle} from '../../../components/getRectStyle';
import {useFeedbackMotion} from '../../../components/motion/useFeedbackMotion';
import type {Rect} from '../../../domain/geometry';

interface AnswerMotionProps {
  rect: Rect;
  /** The children spring when this becomes true. */
  isSolved?: boolean;
  /** The children shake whenever this changes to a positive value. */
  missCount?: number;
  children: ReactNode;
}

/** Positions its children at rect and moves them in response to answers. */
export function AnswerMotion({
  rect,
  isSolved = false,
  missCount = 0,
  children,
}: AnswerMotionProps): ReactElement {
  const {motionStyle, playShake, playSpring} = useFeedbackMotion();

  useEffect(() => {
    if (isSolved) {
      playSpring();
    }
  }, [isSolved, playSpring]);

  useEffect(() => {
    if (missCount > 0) {
      playShake();
    }
  }, [missCount, playShake]);

  return (
    <Animated.View style={[getRectStyle(rect), motionStyle]}>
      {children}
    </Animated.View>
  );
}
