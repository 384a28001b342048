export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Point, Size {}

export function getCenter(rect: Rect): Point {
  'worklet';
  return {x: rect.x + rect.width / 2, y: rect.y + rect.height / 2};
}

export function getDistance(first: Point, second: Point): number {
  'worklet';
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function containsPoint(rect: Rect, point: Point): boolean {
  'worklet';
  return (
    point.x >= rect.x &&
    point.x <= rect.x + rect.width &&
    point.y >= rect.y &&
    point.y <= rect.y + rect.height
  );
}

export function getSquareAround(center: Point, side: number): Rect {
  return {
    x: center.x - side / 2,
    y: center.y - side / 2,
    width: side,
    height: side,
  };
}

/** Returns a rectangle of the given size with the same center as bounds. */
export function centerRect(size: Size, bounds: Rect): Rect {
  return {
    x: bounds.x + (bounds.width - size.width) / 2,
    y: bounds.y + (bounds.height - size.height) / 2,
    width: size.width,
    height: size.height,
  };
}

/** Returns rect with inset removed from each of its four sides. */
export function insetRect(rect: Rect, inset: number): Rect {
  return centerRect(
    {width: rect.width - 2 * inset, height: rect.height - 2 * inset},
    rect,
  );
}

/** Returns SVG path data for the polyline through points. */
export function formatPathData(points: readonly Point[]): string {
  'worklet';
  return points
    .map((point, index) => `${index === 0 ? 'M' : 'L'}${point.x} ${point.y}`)
    .join('');
}
