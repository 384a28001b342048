import {uniqWith} from 'es-toolkit/array';
import {useDeferredValue, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Path} from 'react-native-svg';
import {getRectStyle} from '../../../components/getRectStyle';
import {PopIn} from '../../../components/motion/PopIn';
import {Sparkles} from '../../../components/motion/Sparkles';
import {Picture} from '../../../components/Picture';
import {COLORS, type Tone} from '../../../config/theme';
import {getPathLength, resamplePath} from '../../../domain/games/fingerPath';
import type {TraceLayout} from '../../../domain/games/traceLayout';
import {
  formatPathData,
  getDistance,
  getSquareAround,
  type Point,
} from '../../../domain/geometry';
import {LineLayer} from '../drag/LineLayer';

const SHELL_IMAGE_IDS = ['word-shell', 'art-starfish'];
const SHELLS_DURATION_MS = 600;

interface FinishedLetterProps {
  layout: TraceLayout;
  tone: Tone;
}

/** Returns points along the strokes, in writing order, at which shells do not overlap. */
function getShellCenters({strokes, outlineWidth}: TraceLayout): Point[] {
  const points = strokes.flatMap(stroke =>
    resamplePath(
      stroke,
      Math.ceil(getPathLength(stroke) / (outlineWidth * 1.6)) + 1,
    ),
  );
  return uniqWith(
    points,
    (first, second) => getDistance(first, second) < outlineWidth,
  );
}

/** The letter in full colour, with shells that pop up along it. */
export function FinishedLetter({
  layout,
  tone,
}: FinishedLetterProps): ReactElement {
  const {canvas, strokes, outlineWidth} = layout;
  const letterPath = strokes.map(formatPathData).join('');
  const shellSize = outlineWidth * 0.8;
  // The shells start at scale 0, so they mount after the letter is shown.
  const hasShells = useDeferredValue(true, false);
  const shellCenters = hasShells ? getShellCenters(layout) : [];
  return (
    <PopIn
      testID="finished-letter"
      initialScale={0.95}
      style={StyleSheet.absoluteFill}>
      <LineLayer rect={canvas}>
        <Path
          d={letterPath}
          stroke={COLORS.card}
          strokeWidth={outlineWidth * 1.4}
        />
        <Path
          d={letterPath}
          stroke={tone.edge}
          strokeWidth={outlineWidth * 1.15}
        />
        <Path d={letterPath} stroke={tone.base} strokeWidth={outlineWidth} />
      </LineLayer>
      {shellCenters.map((center, index) => (
        <PopIn
          key={index}
          initialScale={0}
          delayMs={(index / shellCenters.length) * SHELLS_DURATION_MS}
          style={getRectStyle(getSquareAround(center, shellSize))}>
          <Picture
            imageId={SHELL_IMAGE_IDS[index % SHELL_IMAGE_IDS.length]}
            size={shellSize}
          />
        </PopIn>
      ))}
      <View style={getRectStyle(canvas)}>
        <Sparkles size={canvas.width} />
      </View>
    </PopIn>
  );
}
