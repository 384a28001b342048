import {getDistance, type Point} from '../geometry';

/** A touch that stays this close to where it landed is a tap or a resting palm. */
const TAP_RADIUS = 16;
export const MAX_PATH_POINT_COUNT = 500;
const MIN_POINT_SPACING = 3;

/**
 * Thins a path that is over the point limit to half of the limit and keeps both
 * ends. This bounds the time to draw or judge a long scribble.
 */
export function limitPointCount(path: readonly Point[]): readonly Point[] {
  'worklet';
  if (path.length <= MAX_PATH_POINT_COUNT) {
    return path;
  }
  const pointCount = MAX_PATH_POINT_COUNT / 2;
  const stride = (path.length - 1) / (pointCount - 1);
  return Array.from(
    {length: pointCount},
    (_, index) => path[Math.round(index * stride)],
  );
}

export function extendPath(
  path: readonly Point[],
  point: Point,
): readonly Point[] {
  'worklet';
  return getDistance(path[path.length - 1], point) < MIN_POINT_SPACING
    ? path
    : limitPointCount([...path, point]);
}

export function isStationary(path: readonly Point[]): boolean {
  'worklet';
  return path.every(point => getDistance(path[0], point) <= TAP_RADIUS);
}

export function getPathLength(path: readonly Point[]): number {
  let length = 0;
  for (let index = 1; index < path.length; index++) {
    length += getDistance(path[index - 1], path[index]);
  }
  return length;
}

/** Returns pointCount (at least 2) evenly spaced points from one end of path to the other. */
export function resamplePath(
  path: readonly Point[],
  pointCount: number,
): Point[] {
  const spacing = getPathLength(path) / (pointCount - 1);
  const points: Point[] = new Array(pointCount).fill(path[path.length - 1]);
  let pointIndex = 0;
  let startOffset = 0;
  for (let index = 1; index < path.length; index++) {
    const start = path[index - 1];
    const end = path[index];
    const segmentLength = getDistance(start, end);
    while (pointIndex * spacing < startOffset + segmentLength) {
      const fraction = (pointIndex * spacing - startOffset) / segmentLength;
      points[pointIndex] = {
        x: start.x + (end.x - start.x) * fraction,
        y: start.y + (end.y - start.y) * fraction,
      };
      pointIndex += 1;
    }
    startOffset += segmentLength;
  }
  return points;
}
