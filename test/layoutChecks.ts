import {containsPoint, insetRect} from '../domain/geometry';

export const ROUNDING_TOLERANCE = 0.001;

function areOverlapping(first, second) {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

export function listOverlappingRects(rects) {
  return rects.filter(rect =>
    rects.some(other => other !== rect && areOverlapping(rect, other)),
  );
}

/** Returns the rects that exceed bounds by more than ROUNDING_TOLERANCE. */
export function listRectsOutside(rects, bounds) {
  const outerBounds = insetRect(bounds, -ROUNDING_TOLERANCE);
  return rects.filter(
    ({x, y, width, height}) =>
      !containsPoint(outerBounds, {x, y}) ||
      !containsPoint(outerBounds, {x: x + width, y: y + height}),
  );
}
