import {layoutBuildWord} from '../../../domain/games/buildWordLayout';
import {containsPoint, insetRect} from '../../../domain/geometry';

const TABLET_SPACING = {gap: 20, targetSize: 68};
const PHONE_SPACING = {gap: 10, targetSize: 48};

function doRectsOverlap(first, second) {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

describe.each([
  [1140, 613, TABLET_SPACING],
  [780, 928, TABLET_SPACING],
  [370, 670, PHONE_SPACING],
  [624, 257, PHONE_SPACING],
  [300, 492, PHONE_SPACING],
  [442, 268, PHONE_SPACING],
])('on a %i x %i board', (width, height, spacing) => {
  describe.each([2, 3, 4])('with %i tiles', tileCount => {
    const {picture, slots, tiles} = layoutBuildWord(
      tileCount,
      {width, height},
      spacing,
    );
    const rects = [
      picture,
      ...slots,
      ...tiles.flatMap(({tile, listenButton}) => [tile, listenButton]),
    ];

    test('slots run right to left', () => {
      const slotXs = slots.map(slot => slot.x);

      expect(slotXs).toEqual(
        [...slotXs].sort((first, second) => second - first),
      );
    });

    test('every control is large enough', () => {
      expect(Math.min(...rects.map(rect => rect.width))).toBeGreaterThanOrEqual(
        spacing.targetSize,
      );
    });

    test('every control lies on the board', () => {
      const bounds = insetRect({x: 0, y: 0, width, height}, -0.01);
      const corners = rects.flatMap(rect => [
        rect,
        {x: rect.x + rect.width, y: rect.y + rect.height},
      ]);

      expect(corners.filter(corner => !containsPoint(bounds, corner))).toEqual(
        [],
      );
    });

    test('no two controls overlap', () => {
      expect(
        rects.filter(first =>
          rects.some(
            second => first !== second && doRectsOverlap(first, second),
          ),
        ),
      ).toEqual([]);
    });
  });
});
