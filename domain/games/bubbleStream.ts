import {BUBBLE_COUNT} from './letterBubbles';

// The bubbles follow each other around a loop, of which the first part is on
// screen. One number, the offset of that loop, positions all of them, so that
// rising needs no React state. The unit of offsets and positions is the spacing
// between two consecutive bubbles.

/** Length of the part of the loop that is on screen. */
export const VISIBLE_LENGTH = 9;
/** The screen starts full, with every bubble at its full size. */
export const INITIAL_OFFSET = VISIBLE_LENGTH - 0.6;
/** A bubble grows over this length when it enters, and shrinks when it leaves. */
const GROWTH_LENGTH = 0.35;

const NORMAL_SPEED_PER_SEC = 0.8;
const FAST_SPEED_PER_SEC = 6;
const SPEED_SMOOTHING_MS = 120;
/** Keeps a long frame from making the bubbles jump. */
const MAX_FRAME_MS = 100;

interface StreamMotion {
  offset: number;
  speedPerSec: number;
}

export interface Pop {
  bubbleIndex: number;
  /** The offset of the loop at the time of the pop. */
  offset: number;
}

/** Returns 0 at the bottom of the screen and VISIBLE_LENGTH at the top. */
export function getBubblePosition(bubbleIndex: number, offset: number): number {
  'worklet';
  return (offset - bubbleIndex + BUBBLE_COUNT) % BUBBLE_COUNT;
}

function getCycleIndex(bubbleIndex: number, offset: number): number {
  'worklet';
  return Math.floor((offset - bubbleIndex) / BUBBLE_COUNT);
}

/**
 * Returns 0 for a bubble that is off screen or popped, and 1 at full size.
 * A popped bubble enters again in the next cycle of the loop.
 */
export function getBubbleScale(
  bubbleIndex: number,
  offset: number,
  pops: readonly Pop[],
): number {
  'worklet';
  const isPopped = pops.some(
    pop =>
      pop.bubbleIndex === bubbleIndex &&
      getCycleIndex(bubbleIndex, pop.offset) ===
        getCycleIndex(bubbleIndex, offset),
  );
  const position = getBubblePosition(bubbleIndex, offset);
  const edgeDistance = Math.min(position, VISIBLE_LENGTH - position);
  return isPopped || edgeDistance < 0
    ? 0
    : Math.min(1, edgeDistance / GROWTH_LENGTH);
}

/** Returns the index of the full-size target nearest to mid-screen, or -1 when there is none. */
export function findVisibleTargetIndex(
  targetIndexes: readonly number[],
  offset: number,
  pops: readonly Pop[],
): number {
  'worklet';
  let nearestIndex = -1;
  let nearestDistance = Infinity;
  for (const index of targetIndexes) {
    const distance = Math.abs(
      getBubblePosition(index, offset) - VISIBLE_LENGTH / 2,
    );
    if (
      distance < nearestDistance &&
      getBubbleScale(index, offset, pops) === 1
    ) {
      nearestIndex = index;
      nearestDistance = distance;
    }
  }
  return nearestIndex;
}

/** The loop accelerates while no target is on screen, so that the next one enters at once. */
export function advanceStream(
  motion: StreamMotion,
  frameMs: number,
  isTargetVisible: boolean,
): StreamMotion {
  'worklet';
  const elapsedMs = Math.min(frameMs, MAX_FRAME_MS);
  const finalSpeed = isTargetVisible
    ? NORMAL_SPEED_PER_SEC
    : FAST_SPEED_PER_SEC;
  const speedPerSec =
    motion.speedPerSec +
    (finalSpeed - motion.speedPerSec) * (elapsedMs / SPEED_SMOOTHING_MS);
  return {
    offset: motion.offset + (speedPerSec * elapsedMs) / 1000,
    speedPerSec,
  };
}
