import type {Rect} from './geometry';

/** Splits bounds into a top part, which takes fraction of the height, and a bottom part. */
export function splitRows(
  bounds: Rect,
  fraction: number,
  gap: number,
): [top: Rect, bottom: Rect] {
  const height = (bounds.height - gap) * fraction;
  return [
    {...bounds, height},
    {
      ...bounds,
      y: bounds.y + height + gap,
      height: bounds.height - height - gap,
    },
  ];
}

/** Splits bounds into a right part, which takes fraction of the width, and a left part. */
export function splitColumns(
  bounds: Rect,
  fraction: number,
  gap: number,
): [right: Rect, left: Rect] {
  const width = (bounds.width - gap) * fraction;
  return [
    {...bounds, x: bounds.x + bounds.width - width, width},
    {...bounds, width: bounds.width - width - gap},
  ];
}

/** Splits the longer side of bounds. The parts are in reading order. */
export function splitLongerSide(
  bounds: Rect,
  fraction: number,
  gap: number,
): [first: Rect, second: Rect] {
  const splitRect = bounds.width > bounds.height ? splitColumns : splitRows;
  return splitRect(bounds, fraction, gap);
}
