import {layoutBuildWord} from '../../../domain/games/buildWordLayout';
import {BOARDS, PHONE_SPACING} from '../../../test/boardSizes';
import {
  listOverlappingRects,
  listRectsOutside,
} from '../../../test/layoutChecks';

const SHORT_BOARD = {
  name: 'short landscape phone',
  size: {width: 624, height: 257},
  ...PHONE_SPACING,
};

describe.each([...BOARDS, SHORT_BOARD])('on a $name', board => {
  const {size, gap, targetSize} = board;

  describe.each([2, 3, 4])('with %i tiles', tileCount => {
    const {picture, slots, tiles} = layoutBuildWord(tileCount, size, {
      gap,
      targetSize,
    });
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
        targetSize,
      );
    });

    test('every control lies on the board', () => {
      expect(listRectsOutside(rects, {x: 0, y: 0, ...size})).toEqual([]);
    });

    test('no two controls overlap', () => {
      expect(listOverlappingRects(rects)).toEqual([]);
    });
  });
});
