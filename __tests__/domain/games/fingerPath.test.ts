import {range} from 'es-toolkit/math';
import fc from 'fast-check';
import {
  extendPath,
  MAX_PATH_POINT_COUNT,
  resamplePath,
} from '../../../domain/games/fingerPath';

const ORIGIN = {x: 0, y: 0};

describe('extendPath', () => {
  function drawLongPath() {
    return range(1, 5001)
      .map(index => ({x: index * 4, y: 0}))
      .reduce(extendPath, [ORIGIN]);
  }

  test('skips a point that barely moved', () => {
    expect(extendPath([ORIGIN], {x: 1, y: 1})).toEqual([ORIGIN]);
  });

  test('bounds the point count of a long path', () => {
    expect(drawLongPath().length).toBeLessThanOrEqual(MAX_PATH_POINT_COUNT);
  });

  test('keeps both ends of a long path', () => {
    const path = drawLongPath();

    expect([path[0], path.at(-1)]).toEqual([ORIGIN, {x: 20000, y: 0}]);
  });
});

describe('resamplePath', () => {
  test('spaces points evenly around a corner', () => {
    const path = [ORIGIN, {x: 4, y: 0}, {x: 20, y: 0}, {x: 20, y: 10}];

    expect(resamplePath(path, 4)).toEqual([
      ORIGIN,
      {x: 10, y: 0},
      {x: 20, y: 0},
      {x: 20, y: 10},
    ]);
  });

  test('returns pointCount finite points, also for repeated points', () => {
    const point = fc.record({x: fc.nat(3), y: fc.nat(3)});
    fc.assert(
      fc.property(
        fc.array(point, {minLength: 1}),
        fc.integer({min: 2, max: 100}),
        (path, pointCount) => {
          const finitePoints = resamplePath(path, pointCount).filter(({x, y}) =>
            Number.isFinite(x + y),
          );

          expect(finitePoints).toHaveLength(pointCount);
        },
      ),
    );
  });
});
