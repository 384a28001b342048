import {memo, type ReactElement} from 'react';
import {Path} from 'react-native-svg';
import {TONES} from '../../../config/theme';
import type {TraceLayout} from '../../../domain/games/traceLayout';
import {formatPathData} from '../../../domain/geometry';
import {LineLayer} from '../drag/LineLayer';
import {SAND_PALETTE} from './SandTray';

const BORDER_WIDTH = 3;

interface LetterOutlineProps {
  layout: TraceLayout;
  /** The stroke to trace next. Earlier strokes are filled in. */
  strokeIndex: number;
  inkColor: string;
}

function LetterOutlineView({
  layout: {canvas, strokes, outlineWidth, inkWidth},
  strokeIndex,
  inkColor,
}: LetterOutlineProps): ReactElement {
  const strokePaths = strokes.map(formatPathData);
  const letterPath = strokePaths.join('');
  return (
    <LineLayer rect={canvas}>
      <Path
        testID="trace-outline"
        d={letterPath}
        stroke={SAND_PALETTE.groove}
        strokeWidth={outlineWidth}
      />
      <Path
        d={letterPath}
        stroke={TONES.sand.tint}
        strokeWidth={outlineWidth - 2 * BORDER_WIDTH}
      />
      {strokePaths.slice(0, strokeIndex).map((pathData, index) => (
        <Path
          key={index}
          testID="finished-stroke"
          d={pathData}
          stroke={inkColor}
          strokeWidth={inkWidth}
        />
      ))}
      <Path
        testID="current-stroke"
        d={strokePaths[strokeIndex]}
        stroke={TONES.sand.text}
        strokeOpacity={0.5}
        strokeWidth={outlineWidth * 0.12}
        strokeDasharray={[0.1, outlineWidth * 0.3]}
      />
    </LineLayer>
  );
}

export const LetterOutline = memo(LetterOutlineView);
