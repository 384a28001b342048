import type {ReactElement} from 'react';
import {useAnimatedProps, useDerivedValue} from 'react-native-reanimated';
import {G, Path, type PathProps} from 'react-native-svg';
import {COLORS, TONES, type Tone} from '../../../config/theme';
import {
  findEndpointAt,
  type MatchUpLayout,
  type MatchUpPair,
} from '../../../domain/games/matchUpLayout';
import {formatPathData, type Point} from '../../../domain/geometry';
import {DragFeedback} from '../drag/DragFeedback';
import {AnimatedPath, LineLayer} from '../drag/LineLayer';
import type {Drag} from '../drag/useDrag';

/** How far a rope hangs down, as a fraction of its horizontal span. */
const SAG_RATIO = 0.16;

function formatRopePath(start: Point, end: Point): string {
  'worklet';
  const controlX = (start.x + end.x) / 2;
  const controlY =
    (start.y + end.y) / 2 + Math.abs(end.x - start.x) * SAG_RATIO;
  return `M${start.x} ${start.y}Q${controlX} ${controlY} ${end.x} ${end.y}`;
}

/** A line of zero length, which its round caps draw as a circle. */
function formatKnobPath(center: Point): string {
  'worklet';
  return formatPathData([center, center]);
}

/** Returns the strokes that draw a rope, from back to front: edge, body and twist. */
function getRopeStrokes(
  tone: Tone,
  knobSize: number,
): Pick<
  PathProps,
  'stroke' | 'strokeWidth' | 'strokeDasharray' | 'strokeLinecap'
>[] {
  const width = knobSize * 0.38;
  return [
    {stroke: tone.edge, strokeWidth: width + 4},
    {stroke: tone.base, strokeWidth: width},
    {
      stroke: tone.tint,
      strokeWidth: width,
      strokeDasharray: [width * 0.5, width * 1.1],
      strokeLinecap: 'butt',
    },
  ];
}

interface TiedRopeProps {
  pair: MatchUpPair;
  tone: Tone;
  knobSize: number;
}

/** The rope of a matched pair. Render it inside a LineLayer. */
export function TiedRope({pair, tone, knobSize}: TiedRopeProps): ReactElement {
  const pathData = formatRopePath(pair.pictureSlot.knob, pair.wordSlot.knob);
  return (
    <G testID="tied-rope">
      {getRopeStrokes(tone, knobSize).map((strokeProps, index) => (
        <Path key={index} d={pathData} {...strokeProps} />
      ))}
    </G>
  );
}

interface DraggedRopeProps {
  drag: Drag;
  layout: MatchUpLayout;
  /** The pairs that have no rope yet. */
  openPairs: readonly MatchUpPair[];
}

/** The rope from the touched card to the finger. */
export function DraggedRope({
  drag,
  layout: {bounds, knobSize},
  openPairs,
}: DraggedRopeProps): ReactElement {
  const {path} = drag;
  const rope = useDerivedValue(() => {
    const points = path.get();
    const source = points.length > 0 && findEndpointAt(openPairs, points[0]);
    return source
      ? {
          start: source.pair[source.slotName].knob,
          end: points[points.length - 1],
        }
      : null;
  });
  const ropeProps = useAnimatedProps(() => {
    const ends = rope.get();
    return {d: ends ? formatRopePath(ends.start, ends.end) : ''};
  });
  const knobProps = useAnimatedProps(() => {
    const ends = rope.get();
    return {
      d: ends ? formatKnobPath(ends.start) + formatKnobPath(ends.end) : '',
    };
  });

  return (
    <DragFeedback drag={drag}>
      <LineLayer rect={bounds}>
        {getRopeStrokes(TONES.yellow, knobSize).map((strokeProps, index) => (
          <AnimatedPath
            key={index}
            animatedProps={ropeProps}
            {...strokeProps}
          />
        ))}
        <AnimatedPath
          animatedProps={knobProps}
          stroke={COLORS.card}
          strokeWidth={knobSize * 1.3}
        />
        <AnimatedPath
          testID="dragged-rope-knobs"
          animatedProps={knobProps}
          stroke={TONES.yellow.edge}
          strokeWidth={knobSize}
        />
      </LineLayer>
    </DragFeedback>
  );
}
