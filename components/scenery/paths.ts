import {range} from 'es-toolkit/math';
import type {Point, Size} from '../../domain/geometry';
import {MIN_GROUND_HEIGHT} from './spriteLayout';
import type {Band} from './types';

/** Distance that a band extends past the screen, to hide its side strokes. */
const BLEED = 12;

// Lengths are multiples of the height of the ground strip.
const WAVE_SHAPES = {
  ripple: {halfWavelength: 0.9, amplitude: 0.05},
  dune: {halfWavelength: 2.2, amplitude: 0.06},
};
const SCALLOP_WIDTHS = [1.5, 0.9, 1.2, 1.9, 0.8];
const MASCOT_SLOPE = {start: 0.6, end: 1.8};

const STAR_PITCH = 16;
const GOLDEN_RATIO = 1.618;

function getLevelY(level: number, height: number, stripHeight: number): number {
  return level <= 1
    ? height - level * stripHeight
    : (2 - level) * (height - stripHeight);
}

/** Joins alternating crests and troughs with a smooth curve. */
function joinExtrema(points: readonly Point[]): string {
  const curves = points.slice(1).map((point, index) => {
    const previous = points[index];
    const middleX = (previous.x + point.x) / 2;
    return `C${middleX} ${previous.y} ${middleX} ${point.y} ${point.x} ${point.y}`;
  });
  return `M${points[0].x} ${points[0].y}${curves.join('')}`;
}

function listWaveExtrema(
  edge: keyof typeof WAVE_SHAPES,
  start: Point,
  endX: number,
  stripHeight: number,
): Point[] {
  const step = WAVE_SHAPES[edge].halfWavelength * stripHeight;
  const amplitude = WAVE_SHAPES[edge].amplitude * stripHeight;
  return range(Math.ceil((endX - start.x) / step) + 1).map(index => ({
    x: start.x + index * step,
    y: start.y + (index % 2 === 0 ? -amplitude : amplitude),
  }));
}

function createScallops(
  start: Point,
  endX: number,
  stripHeight: number,
): string {
  let path = `M${start.x} ${start.y}`;
  for (let x = start.x, index = 0; x < endX; index++) {
    const width = SCALLOP_WIDTHS[index % SCALLOP_WIDTHS.length] * stripHeight;
    const radius = width * 0.6;
    x += width;
    path += `A${radius} ${radius} 0 0 1 ${x} ${start.y}`;
  }
  return path;
}

function createTopEdge(
  band: Band,
  bandIndex: number,
  screen: Size,
  stripHeight: number,
): string {
  const endX = screen.width + BLEED;
  // Each band starts further left, so that neighbouring crests do not align.
  const start = {
    x: -BLEED - (bandIndex + 0.5) * 0.7 * stripHeight,
    y: getLevelY(band.level, screen.height, stripHeight),
  };
  if (band.edge === 'flat') {
    return `M${start.x} ${start.y}H${endX}`;
  }
  if (band.edge === 'scallop') {
    return createScallops(start, endX, stripHeight);
  }
  if (band.mascotLevel === undefined) {
    return joinExtrema(listWaveExtrema(band.edge, start, endX, stripHeight));
  }
  const mascotY = getLevelY(band.mascotLevel, screen.height, stripHeight);
  const slopeEnd = {x: MASCOT_SLOPE.end * stripHeight, y: start.y};
  return joinExtrema([
    {x: -BLEED, y: mascotY},
    {x: MASCOT_SLOPE.start * stripHeight, y: mascotY},
    ...listWaveExtrema(band.edge, slopeEnd, endX, stripHeight),
  ]);
}

export function createBandPath(
  band: Band,
  bandIndex: number,
  screen: Size,
  groundHeight: number,
): string {
  // Without a ground strip there is no mascot, and bands scale with the screen.
  const topEdge =
    groundHeight < MIN_GROUND_HEIGHT
      ? createTopEdge(
          {...band, mascotLevel: undefined},
          bandIndex,
          screen,
          Math.max(MIN_GROUND_HEIGHT, screen.height / 8),
        )
      : createTopEdge(band, bandIndex, screen, groundHeight);
  return `${topEdge}V${screen.height * 2}H${-screen.width}Z`;
}

/** Light rays that fan out from a point above the screen. */
export function createLightRaysPath({width, height}: Size): string {
  const rayCount = Math.max(3, Math.round(width / 240));
  const pitch = width / rayCount;
  return range(rayCount)
    .map(index => {
      const topX = (index + 0.35) * pitch;
      const bottomX = topX * 1.3 - width * 0.12;
      const topWidth = pitch * (index % 2 === 0 ? 0.32 : 0.18);
      return `M${topX} 0h${topWidth}L${bottomX + topWidth * 2.4} ${height}H${bottomX}Z`;
    })
    .join('');
}

/** Stars in an arch, which leaves the middle of the screen clear for text. */
export function createStarsPath({width, height}: Size): string {
  const starCount = Math.round(width / STAR_PITCH);
  return range(starCount)
    .map(index => {
      const position = (index + 0.5) / starCount;
      const maxY = height * (0.06 + 0.42 * Math.abs(2 * position - 1) ** 3);
      // Multiples of the golden ratio scatter evenly without random numbers.
      const y = ((index * GOLDEN_RATIO) % 1) * maxY;
      const radius = 0.8 + (index % 4) * 0.45;
      return `M${position * width} ${y}a${radius} ${radius} 0 1 0 0 ${2 * radius}a${radius} ${radius} 0 1 0 0 ${-2 * radius}`;
    })
    .join('');
}
