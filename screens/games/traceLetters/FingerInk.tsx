import type {ReactElement} from 'react';
import {useAnimatedProps} from 'react-native-reanimated';
import type {TraceLayout} from '../../../domain/games/traceLayout';
import {formatPathData} from '../../../domain/geometry';
import {DragFeedback} from '../drag/DragFeedback';
import {AnimatedPath, LineLayer} from '../drag/LineLayer';
import type {Drag} from '../drag/useDrag';

interface FingerInkProps {
  drag: Drag;
  layout: TraceLayout;
  color: string;
}

export function FingerInk({drag, layout, color}: FingerInkProps): ReactElement {
  const {path} = drag;
  // The repeated first point draws a dot as soon as the finger lands.
  const animatedProps = useAnimatedProps(() => ({
    d: formatPathData([...path.get().slice(0, 1), ...path.get()]),
  }));
  return (
    <DragFeedback drag={drag}>
      <LineLayer rect={layout.canvas}>
        <AnimatedPath
          testID="finger-ink"
          animatedProps={animatedProps}
          stroke={color}
          strokeWidth={layout.inkWidth}
        />
      </LineLayer>
    </DragFeedback>
  );
}
