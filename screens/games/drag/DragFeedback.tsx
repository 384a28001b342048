import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import type {Drag} from './useDrag';

interface DragFeedbackProps {
  drag: Drag;
  children: ReactNode;
}

/** Shows its children during a drag, and fades them out when the finger lifts. */
export function DragFeedback({
  drag: {opacity},
  children,
}: DragFeedbackProps): ReactElement {
  const fadeStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));
  return (
    <Animated.View testID="drag-feedback" style={[styles.layer, fadeStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: {...StyleSheet.absoluteFill, pointerEvents: 'none'},
});
