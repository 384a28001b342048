import {EDGE_HEIGHT} from '../config/theme';
import {insetRect, type Rect, type Size} from '../domain/geometry';

/** Returns the top face of a Card, less padding, in the card's own coordinates. */
export function getCardFaceRect({width, height}: Size, padding: number): Rect {
  return insetRect({x: 0, y: 0, width, height: height - EDGE_HEIGHT}, padding);
}
