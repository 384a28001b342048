import {range} from 'es-toolkit/math';
import fc from 'fast-check';
import {LETTERS} from '../../../content/letters';
import {
  advanceStream,
  findVisibleTargetIndex,
  getBubbleScale,
  INITIAL_OFFSET,
} from '../../../domain/games/bubbleStream';
import {
  BUBBLE_COUNT,
  generateBubblesRound,
  listTargetIndexes,
} from '../../../domain/games/letterBubbles';

const FRAME_MS = 16;
const offsetArbitrary = fc
  .integer({min: 0, max: 10_000})
  .map(hundredths => INITIAL_OFFSET + hundredths / 100);
const targetIndexesArbitrary = fc
  .constantFrom(...LETTERS)
  .map(letter => listTargetIndexes(generateBubblesRound([letter], 'easy')[0]));

test('a target is on screen at every offset while none is popped', () => {
  fc.assert(
    fc.property(
      targetIndexesArbitrary,
      offsetArbitrary,
      (targetIndexes, offset) => {
        expect(targetIndexes).toContain(
          findVisibleTargetIndex(targetIndexes, offset, []),
        );
      },
    ),
  );
});

test('a target enters within 1.1 s after the last one on screen is popped', () => {
  fc.assert(
    fc.property(
      targetIndexesArbitrary,
      offsetArbitrary,
      (targetIndexes, offset) => {
        const pops = targetIndexes
          .filter(index => getBubbleScale(index, offset, []) > 0)
          .map(bubbleIndex => ({bubbleIndex, offset}));
        let motion = {offset, speedPerSec: 0};
        let elapsedMs = 0;

        while (
          findVisibleTargetIndex(targetIndexes, motion.offset, pops) === -1
        ) {
          motion = advanceStream(motion, FRAME_MS, false);
          elapsedMs += FRAME_MS;
        }

        expect(elapsedMs).toBeLessThanOrEqual(1100);
      },
    ),
  );
});

test('the round starts with nine full-size bubbles', () => {
  const scales = range(BUBBLE_COUNT).map(index =>
    getBubbleScale(index, INITIAL_OFFSET, []),
  );

  expect(scales).toEqual([1, 1, 1, 1, 1, 1, 1, 1, 1, 0, 0, 0]);
});

test.each([
  ['stays hidden for the rest of its rise', 11, 0],
  ['returns in the next cycle', 11 + BUBBLE_COUNT, 1],
])('a popped bubble %s', (_, offset, expectedScale) => {
  expect(getBubbleScale(6, offset, [{bubbleIndex: 6, offset: 9}])).toBe(
    expectedScale,
  );
});

test('a frame of one minute moves the bubbles no further than a frame of 100 ms', () => {
  const motion = {offset: INITIAL_OFFSET, speedPerSec: 1};

  expect(advanceStream(motion, 60_000, true)).toEqual(
    advanceStream(motion, 100, true),
  );
});
