import {clamp} from 'es-toolkit/math';
import {
  containsPoint,
  getCenter,
  insetRect,
  type Point,
  type Rect,
  type Size,
} from '../geometry';
import {layoutGrid} from '../gridLayout';
import {isStationary} from './fingerPath';
import {layoutPlayArea} from './playAreaLayout';
import {GRID_SIZE, type Cell, type Run} from './wordSearch';

const MIN_CELL_SIZE = 44;
const MAX_BORDER_RATIO = 0.055;
/** How far outside a run the finger may be, as a fraction of a cell. */
const DRIFT_TOLERANCE = 0.4;

export interface WordSearchLayout {
  chart: Rect;
  gridRect: Rect;
  hintCards: Rect[];
}

export function layoutWordSearchBoard(
  hintCount: number,
  boardSize: Size,
  gap: number,
): WordSearchLayout {
  const {square: chart, panel} = layoutPlayArea(boardSize, {
    gap,
    minPanelRatio: 0.27,
    maxPanelRatio: 0.62,
  });
  const borderWidth = clamp(
    (chart.width - GRID_SIZE * MIN_CELL_SIZE) / 2,
    0,
    chart.width * MAX_BORDER_RATIO,
  );
  return {
    chart,
    gridRect: insetRect(chart, borderWidth),
    hintCards: layoutGrid(hintCount, panel, {
      gap,
      minAspectRatio: 0.75,
      maxAspectRatio: 1.5,
    }),
  };
}

export function getRunRect(gridRect: Rect, {start, end}: Run): Rect {
  'worklet';
  const cellSize = gridRect.width / GRID_SIZE;
  const leftColumn = Math.max(start.column, end.column);
  return {
    x: gridRect.x + (GRID_SIZE - 1 - leftColumn) * cellSize,
    y: gridRect.y + Math.min(start.row, end.row) * cellSize,
    width: (Math.abs(end.column - start.column) + 1) * cellSize,
    height: (Math.abs(end.row - start.row) + 1) * cellSize,
  };
}

export function getCellRect(gridRect: Rect, cell: Cell): Rect {
  'worklet';
  return getRunRect(gridRect, {start: cell, end: cell});
}

/** Returns the centers of the first and the last cell of run. */
export function getRunEnds(gridRect: Rect, {start, end}: Run): Point[] {
  'worklet';
  return [start, end].map(cell => getCenter(getCellRect(gridRect, cell)));
}

function getLineIndex(fraction: number): number {
  'worklet';
  return Math.max(0, Math.min(GRID_SIZE - 1, Math.floor(fraction * GRID_SIZE)));
}

function getNearestCell(gridRect: Rect, point: Point): Cell {
  'worklet';
  return {
    row: getLineIndex((point.y - gridRect.y) / gridRect.height),
    column: getLineIndex(1 - (point.x - gridRect.x) / gridRect.width),
  };
}

function isNearRun(gridRect: Rect, run: Run, point: Point): boolean {
  'worklet';
  const margin = (gridRect.width / GRID_SIZE) * DRIFT_TOLERANCE;
  const {x, y, width, height} = getRunRect(gridRect, run);
  return containsPoint(
    {
      x: x - margin,
      y: y - margin,
      width: width + 2 * margin,
      height: height + 2 * margin,
    },
    point,
  );
}

/**
 * Returns the run that a finger path selects, or null if it starts outside the
 * grid. A tap, a diagonal and a drop far from the grid select only the first cell.
 */
export function getSelectedRun(
  gridRect: Rect,
  path: readonly Point[],
): Run | null {
  'worklet';
  if (path.length === 0 || !containsPoint(gridRect, path[0])) {
    return null;
  }
  const firstPoint = path[0];
  const lastPoint = path[path.length - 1];
  const start = getNearestCell(gridRect, firstPoint);
  const {row, column} = getNearestCell(gridRect, lastPoint);
  const isHorizontal =
    Math.abs(lastPoint.x - firstPoint.x) >=
    Math.abs(lastPoint.y - firstPoint.y);
  const end = isHorizontal
    ? {row: start.row, column}
    : {row, column: start.column};
  const isStraightDrag =
    !isStationary(path) && isNearRun(gridRect, {start, end}, lastPoint);
  return {start, end: isStraightDrag ? end : start};
}
