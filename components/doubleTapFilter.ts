import {inRange} from 'es-toolkit/math';
import {getDistance, type Point} from '../domain/geometry';

export const DOUBLE_TAP_MS = 400;
const DOUBLE_TAP_RADIUS = 32;

let previousTap: {controlId: string; position: Point; timeMs: number} | null =
  null;

/**
 * Returns false for the second half of a double tap that lands on another
 * control: one that the first half brought under the finger.
 */
export function acceptTap(controlId: string, position: Point): boolean {
  const timeMs = performance.now();
  if (
    previousTap &&
    previousTap.controlId !== controlId &&
    inRange(timeMs - previousTap.timeMs, DOUBLE_TAP_MS) &&
    getDistance(previousTap.position, position) < DOUBLE_TAP_RADIUS
  ) {
    return false;
  }
  previousTap = {controlId, position, timeMs};
  return true;
}
