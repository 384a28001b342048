import type {Point, Rect, Size} from '../geometry';
import {getBubblePosition, VISIBLE_LENGTH} from './bubbleStream';

// Consecutive bubbles take these columns in turn. Each length divides
// BUBBLE_COUNT, so the bubbles of one column are evenly spaced around the loop.
const LANDSCAPE_COLUMN_ORDER = [1, 3, 0, 2];
const PORTRAIT_COLUMN_ORDER = [1, 2, 0];

/** Bubble diameter as a fraction of the side of a square with the field's area. */
const DIAMETER_RATIO = 0.195;
const MIN_PREFERRED_DIAMETER = 72;
/** Side of the target card as a fraction of the board's longer side. */
const TARGET_CARD_RATIO = 0.17;
const SWAY_RADIANS_PER_POSITION = 0.9;
/** The golden angle, which gives every bubble a different phase. */
const SWAY_PHASE_STEP = 2.4;

export interface BubbleLayout {
  targetCard: Rect;
  /** The area in which the bubbles rise. */
  field: Rect;
  columnOrder: readonly number[];
  diameter: number;
}

export function layoutBubbles(
  {width, height}: Size,
  gap: number,
): BubbleLayout {
  const isLandscape = width > height;
  const cardSize = Math.max(width, height) * TARGET_CARD_RATIO;
  const cardOrigin = isLandscape
    ? {x: width - cardSize, y: (height - cardSize) / 2}
    : {x: (width - cardSize) / 2, y: 0};
  const field = isLandscape
    ? {x: 0, y: 0, width: width - cardSize - gap, height}
    : {x: 0, y: cardSize + gap, width, height: height - cardSize - gap};

  const columnOrder = isLandscape
    ? LANDSCAPE_COLUMN_ORDER
    : PORTRAIT_COLUMN_ORDER;
  const columnCount = columnOrder.length;
  const preferredDiameter = Math.max(
    MIN_PREFERRED_DIAMETER,
    Math.sqrt(field.width * field.height) * DIAMETER_RATIO,
  );
  const diameter = Math.min(
    preferredDiameter,
    // These two limits keep a bubble off the next column and off the next bubble in its own.
    field.width / columnCount,
    (field.height * columnCount) / (VISIBLE_LENGTH + columnCount),
  );
  return {
    targetCard: {...cardOrigin, width: cardSize, height: cardSize},
    field,
    columnOrder,
    diameter: Math.floor(diameter),
  };
}

export function getBubbleCenter(
  {field, columnOrder, diameter}: BubbleLayout,
  bubbleIndex: number,
  offset: number,
): Point {
  'worklet';
  const position = getBubblePosition(bubbleIndex, offset);
  const columnIndex = columnOrder[bubbleIndex % columnOrder.length];
  const columnWidth = field.width / columnOrder.length;
  const swayAngle =
    position * SWAY_RADIANS_PER_POSITION + bubbleIndex * SWAY_PHASE_STEP;
  const sway = (Math.sin(swayAngle) * (columnWidth - diameter)) / 2;
  const riseHeight = field.height - diameter;
  return {
    x: field.x + (columnIndex + 0.5) * columnWidth + sway,
    y: field.y + diameter / 2 + (1 - position / VISIBLE_LENGTH) * riseHeight,
  };
}
