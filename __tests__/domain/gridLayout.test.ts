import fc from 'fast-check';
import {layoutGrid} from '../../domain/gridLayout';
import {listRectsOutside} from '../../test/layoutChecks';

test('orders cells from right to left and centers the last row', () => {
  const cells = layoutGrid(3, {x: 0, y: 0, width: 210, height: 210}, {gap: 10});

  expect(cells.map(({x, y}) => [x, y])).toEqual([
    [110, 0],
    [0, 0],
    [55, 110],
  ]);
});

test('keeps every cell inside the bounds', () => {
  const side = fc.integer({min: 200, max: 1400});
  fc.assert(
    fc.property(
      fc.integer({min: 1, max: 24}),
      side,
      side,
      (cellCount, width, height) => {
        const bounds = {x: 5, y: 9, width, height};
        const cells = layoutGrid(cellCount, bounds, {
          gap: 8,
          minAspectRatio: 0.7,
          maxAspectRatio: 2,
        });

        expect(listRectsOutside(cells, bounds)).toEqual([]);
      },
    ),
  );
});
