import {partition, sortBy} from 'es-toolkit/array';
import type {Letter} from '../../content/letters';
import {getDistance, type Point} from '../geometry';
import {ITEMS_PER_ROUND} from '../roundReducer';
import {isStationary, limitPointCount, resamplePath} from './fingerPath';

/** Greatest distance between the finger path and a stroke that counts as on it. */
export const TRACE_TOLERANCE = 28;
const START_TOLERANCE = 40;
const MIN_STROKE_COVERAGE = 0.8;
const MIN_FINGER_PATH_COVERAGE = 0.75;
const FINGER_SAMPLE_COUNT = 100;

type StrokeVerdict = 'passed' | 'failed' | 'ignored';

/** Returns untraced letters in alphabet order, then traced ones in candidate order. */
export function generateTraceRound(
  candidates: readonly Letter[],
  tracedLetterIndexes: ReadonlySet<number>,
): Letter[] {
  const [tracedLetters, untracedLetters] = partition(candidates, letter =>
    tracedLetterIndexes.has(letter.index),
  );
  return [...sortBy(untracedLetters, ['index']), ...tracedLetters].slice(
    0,
    ITEMS_PER_ROUND,
  );
}

export function isNearStrokeStart(
  stroke: readonly Point[],
  point: Point,
): boolean {
  'worklet';
  return getDistance(stroke[0], point) <= START_TOLERANCE;
}

function isNearSegment(point: Point, start: Point, end: Point): boolean {
  const segmentX = end.x - start.x;
  const segmentY = end.y - start.y;
  let offsetX = point.x - start.x;
  let offsetY = point.y - start.y;
  const projection = offsetX * segmentX + offsetY * segmentY;
  if (projection > 0) {
    const squaredLength = segmentX * segmentX + segmentY * segmentY;
    const fraction =
      projection < squaredLength ? projection / squaredLength : 1;
    offsetX -= segmentX * fraction;
    offsetY -= segmentY * fraction;
  }
  return (
    offsetX * offsetX + offsetY * offsetY <= TRACE_TOLERANCE * TRACE_TOLERANCE
  );
}

/** Returns the index of a segment of path near point, or -1. The search wraps around from firstIndex. */
function findNearSegment(
  point: Point,
  path: readonly Point[],
  firstIndex: number,
): number {
  const segmentCount = path.length - 1;
  for (let offset = 0; offset < segmentCount; offset++) {
    const index = (firstIndex + offset) % segmentCount;
    if (isNearSegment(point, path[index], path[index + 1])) {
      return index;
    }
  }
  return -1;
}

/** Returns true when at least minFraction of samples lie within TRACE_TOLERANCE of path. */
function hasCoverage(
  samples: readonly Point[],
  path: readonly Point[],
  minFraction: number,
): boolean {
  let missCount = 0;
  // Consecutive samples are usually near the same segment or the next one.
  let lastSegmentIndex = 0;
  for (const sample of samples) {
    const segmentIndex = findNearSegment(sample, path, lastSegmentIndex);
    if (segmentIndex === -1) {
      missCount += 1;
    } else {
      lastSegmentIndex = segmentIndex;
    }
    if ((samples.length - missCount) / samples.length < minFraction) {
      return false;
    }
  }
  return true;
}

/** Both paths are in screen points. A tap never fails, and passes a stroke as short as a dot. */
export function judgeStroke(
  stroke: readonly Point[],
  fingerPath: readonly Point[],
): StrokeVerdict {
  const fingerSamples = resamplePath(
    limitPointCount(fingerPath),
    FINGER_SAMPLE_COUNT,
  );
  if (
    isNearStrokeStart(stroke, fingerPath[0]) &&
    hasCoverage(fingerSamples, stroke, MIN_FINGER_PATH_COVERAGE) &&
    hasCoverage(stroke, fingerSamples, MIN_STROKE_COVERAGE)
  ) {
    return 'passed';
  }
  return isStationary(fingerPath) ? 'ignored' : 'failed';
}
