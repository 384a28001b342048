import {centerRect, type Rect, type Size} from '../geometry';

interface PlayAreaOptions {
  gap: number;
  /** Limits of the panel's thickness, as fractions of the square's side. */
  minPanelRatio: number;
  maxPanelRatio: number;
}

interface PlayAreaLayout {
  square: Rect;
  panel: Rect;
}

/**
 * Centers the largest square on the board together with a panel for cards:
 * to its right on a wide board, above it on a tall one.
 */
export function layoutPlayArea(
  boardSize: Size,
  {gap, minPanelRatio, maxPanelRatio}: PlayAreaOptions,
): PlayAreaLayout {
  const {width, height} = boardSize;
  const availableLength = Math.max(width, height) - gap;
  const side = Math.min(width, height, availableLength / (1 + minPanelRatio));
  const thickness = Math.min(availableLength - side, side * maxPanelRatio);
  const totalLength = side + gap + thickness;
  const board = {x: 0, y: 0, width, height};

  if (width > height) {
    const {x, y} = centerRect({width: totalLength, height: side}, board);
    return {
      square: {x, y, width: side, height: side},
      panel: {x: x + side + gap, y, width: thickness, height: side},
    };
  }
  const {x, y} = centerRect({width: side, height: totalLength}, board);
  return {
    square: {x, y: y + thickness + gap, width: side, height: side},
    panel: {x, y, width: side, height: thickness},
  };
}
