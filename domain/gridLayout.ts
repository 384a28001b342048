import {maxBy} from 'es-toolkit/array';
import {range} from 'es-toolkit/math';
import {centerRect, type Rect, type Size} from './geometry';

interface GridOptions {
  gap: number;
  /** Column counts to choose from. By default, any. */
  columnCounts?: readonly number[];
  /** Limits of a cell's width divided by its height. By default, square. */
  minAspectRatio?: number;
  maxAspectRatio?: number;
  maxCellHeight?: number;
}

function getCellSize(
  cellCount: number,
  columnCount: number,
  bounds: Size,
  {
    gap,
    minAspectRatio = 1,
    maxAspectRatio = 1,
    maxCellHeight = Infinity,
  }: GridOptions,
): Size {
  const rowCount = Math.ceil(cellCount / columnCount);
  const maxWidth = (bounds.width + gap) / columnCount - gap;
  const maxHeight = (bounds.height + gap) / rowCount - gap;
  const height = Math.max(
    0,
    Math.min(maxHeight, maxCellHeight, maxWidth / minAspectRatio),
  );
  return {width: Math.min(maxWidth, height * maxAspectRatio), height};
}

/**
 * Returns the largest equal cells that fit bounds, in reading order: right to
 * left, then top to bottom. The grid and its last row are centered.
 */
export function layoutGrid(
  cellCount: number,
  bounds: Rect,
  options: GridOptions,
): Rect[] {
  const {gap, columnCounts = range(cellCount, 0, -1)} = options;
  const maxColumnCount =
    maxBy(columnCounts, count => {
      const {width, height} = getCellSize(cellCount, count, bounds, options);
      return width * height;
    }) ?? 1;
  const rowCount = Math.ceil(cellCount / maxColumnCount);
  const columnCount = Math.ceil(cellCount / rowCount);
  const cell = getCellSize(cellCount, columnCount, bounds, options);

  return range(cellCount).map(index => {
    const rowIndex = Math.floor(index / columnCount);
    const rowLength = Math.min(columnCount, cellCount - rowIndex * columnCount);
    const origin = centerRect(
      {
        width: rowLength * (cell.width + gap) - gap,
        height: rowCount * (cell.height + gap) - gap,
      },
      bounds,
    );
    const columnIndexFromLeft = rowLength - 1 - (index % columnCount);
    return {
      x: origin.x + columnIndexFromLeft * (cell.width + gap),
      y: origin.y + rowIndex * (cell.height + gap),
      ...cell,
    };
  });
}
