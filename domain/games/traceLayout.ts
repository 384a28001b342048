import {STROKE_BOX_SIZE, type Letter} from '../../content/letters';
import {getCenter, type Point, type Rect, type Size} from '../geometry';
import {layoutGrid} from '../gridLayout';
import {layoutPlayArea} from './playAreaLayout';
import {TRACE_TOLERANCE} from './traceLetters';

/** The part of the stroke box that the canvas shows, in stroke units. */
const VISIBLE_BOX_SIZE = 92;
const OUTLINE_WIDTH_UNITS = 11;
const INK_WIDTH_RATIO = 0.68;

export interface TraceLayout {
  canvas: Rect;
  letterCard: Rect;
  pictureCard: Rect;
  /** The letter's strokes in board coordinates. */
  strokes: Point[][];
  outlineWidth: number;
  inkWidth: number;
}

export function layoutTraceBoard(
  letter: Letter,
  boardSize: Size,
  gap: number,
): TraceLayout {
  const {square: canvas, panel} = layoutPlayArea(boardSize, {
    gap,
    minPanelRatio: 0.3,
    maxPanelRatio: 0.52,
  });
  const [letterCard, pictureCard] = layoutGrid(2, panel, {
    gap,
    minAspectRatio: 0.8,
    maxAspectRatio: 1.7,
  });
  const center = getCenter(canvas);
  const scale = canvas.width / VISIBLE_BOX_SIZE;
  const strokes = letter.strokes.map(stroke =>
    stroke.map(({x, y}) => ({
      x: center.x + (x - STROKE_BOX_SIZE / 2) * scale,
      y: center.y + (y - STROKE_BOX_SIZE / 2) * scale,
    })),
  );
  // A finger anywhere inside the outline must be within the tolerance.
  const outlineWidth = Math.min(
    OUTLINE_WIDTH_UNITS * scale,
    2 * TRACE_TOLERANCE,
  );
  return {
    canvas,
    letterCard,
    pictureCard,
    strokes,
    outlineWidth,
    inkWidth: outlineWidth * INK_WIDTH_RATIO,
  };
}
