import type {ReactElement, ReactNode} from 'react';
import Animated from 'react-native-reanimated';
import Svg, {G, Path} from 'react-native-svg';
import {getRectStyle} from '../../../components/getRectStyle';
import type {Rect} from '../../../domain/geometry';

export const AnimatedPath = Animated.createAnimatedComponent(Path);

interface LineLayerProps {
  rect: Rect;
  children: ReactNode;
}

/**
 * An Svg over rect whose children are rounded lines in board coordinates.
 * Android redraws a whole Svg on any change, so a moving line gets its own layer.
 */
export function LineLayer({rect, children}: LineLayerProps): ReactElement {
  const {x, y, width, height} = rect;
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`${x} ${y} ${width} ${height}`}
      style={getRectStyle(rect)}>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {children}
      </G>
    </Svg>
  );
}
