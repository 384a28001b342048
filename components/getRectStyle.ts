import type {Rect} from '../domain/geometry';

interface RectStyle {
  position: 'absolute';
  left: number;
  top: number;
  width: number;
  height: number;
}

/** Returns the style that positions a view at rect inside its parent. */
export function getRectStyle({x, y, width, height}: Rect): RectStyle {
  return {position: 'absolute', left: x, top: y, width, height};
}
