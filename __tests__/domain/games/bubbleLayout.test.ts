import {range} from 'es-toolkit/math';
import fc from 'fast-check';
import {
  getBubbleCenter,
  layoutBubbles,
} from '../../../domain/games/bubbleLayout';
import {
  getBubbleScale,
  INITIAL_OFFSET,
} from '../../../domain/games/bubbleStream';
import {BUBBLE_COUNT} from '../../../domain/games/letterBubbles';
import {containsPoint, getDistance, insetRect} from '../../../domain/geometry';
import {BOARDS} from '../../../test/boardSizes';
import {ROUNDING_TOLERANCE} from '../../../test/layoutChecks';

const sideArbitrary = fc.integer({min: 240, max: 1400});
const frameArbitrary = fc
  .tuple(sideArbitrary, sideArbitrary, fc.nat(10_000))
  .map(([width, height, hundredths]) => {
    const layout = layoutBubbles({width, height}, 10);
    const offset = INITIAL_OFFSET + hundredths / 100;
    const centers = range(BUBBLE_COUNT)
      .filter(index => getBubbleScale(index, offset, []) > 0)
      .map(index => getBubbleCenter(layout, index, offset));
    return {...layout, centers};
  });

test('no two bubbles overlap', () => {
  fc.assert(
    fc.property(frameArbitrary, ({centers, diameter}) => {
      const distances = centers.flatMap((first, index) =>
        centers.slice(index + 1).map(second => getDistance(first, second)),
      );

      expect(Math.min(...distances)).toBeGreaterThan(
        diameter - ROUNDING_TOLERANCE,
      );
    }),
    {numRuns: 1000},
  );
});

test('every bubble lies inside the field', () => {
  fc.assert(
    fc.property(frameArbitrary, ({centers, diameter, field}) => {
      const bounds = insetRect(field, diameter / 2 - ROUNDING_TOLERANCE);

      expect(centers.filter(center => !containsPoint(bounds, center))).toEqual(
        [],
      );
    }),
  );
});

test.each(BOARDS)(
  'bubbles on a $name are at least $targetSize pt wide',
  ({size, targetSize}) => {
    expect(layoutBubbles(size, 10).diameter).toBeGreaterThanOrEqual(targetSize);
  },
);
