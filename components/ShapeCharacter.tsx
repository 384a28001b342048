import {memo, type ReactElement} from 'react';
import Svg, {G, Path} from 'react-native-svg';
import {COLORS, type Tone} from '../config/theme';
import {SHAPE_PATHS} from '../content/shapes';

const ASLEEP_FACE = {
  eyes: 'M-12 -3Q-8 1 -4 -3M4 -3Q8 1 12 -3',
  eyeWidth: 2,
  mouth: 'M-2.5 7Q0 8 2.5 7Z',
};
const AWAKE_FACE = {
  eyes: 'M-8 -5V-3M8 -5V-3',
  eyeWidth: 5,
  mouth: 'M-6 4Q0 14 6 4Z',
};

/** The vertical center of the face, for shapes that are not widest at y = 50. */
const FACE_Y_BY_SHAPE_ID: Partial<Record<string, number>> = {
  triangle: 63,
  'star-shape': 54,
  heart: 46,
};

interface ShapeCharacterProps {
  shapeId: string;
  size: number;
  tone: Tone;
  isAwake: boolean;
}

function ShapeCharacterView({
  shapeId,
  size,
  tone,
  isAwake,
}: ShapeCharacterProps): ReactElement {
  const face = isAwake ? AWAKE_FACE : ASLEEP_FACE;
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Path
        testID="shape-body"
        d={SHAPE_PATHS[shapeId]}
        fill={tone.base}
        stroke={tone.edge}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      <G
        transform={`translate(50 ${FACE_Y_BY_SHAPE_ID[shapeId] ?? 50})`}
        stroke={COLORS.text}
        strokeLinecap="round"
        strokeLinejoin="round">
        <Path d={face.eyes} fill="none" strokeWidth={face.eyeWidth} />
        <Path d={face.mouth} fill={COLORS.text} strokeWidth={2} />
      </G>
    </Svg>
  );
}

export const ShapeCharacter = memo(ShapeCharacterView);
