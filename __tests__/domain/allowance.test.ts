import {sumBy} from 'es-toolkit/math';
import fc from 'fast-check';
import {
  getIncreasedBonusMin,
  getMinutesLeft,
  splitAtMidnight,
} from '../../domain/allowance';

const dailyLimitArbitrary = fc.integer({min: 1, max: 24}).map(step => step * 5);
const usageArbitrary = fc.record({
  usedSec: fc.nat(4 * 3600),
  bonusMin: fc.nat(90),
});

describe('getMinutesLeft', () => {
  test.each([
    {usedSec: 0, bonusMin: 0, expected: 5},
    {usedSec: 59.9, bonusMin: 0, expected: 5},
    {usedSec: 60, bonusMin: 0, expected: 4},
    {usedSec: 299.9, bonusMin: 0, expected: 1},
    {usedSec: 300, bonusMin: 0, expected: 0},
    {usedSec: 300, bonusMin: 10, expected: 10},
    {usedSec: 900, bonusMin: 0, expected: 0},
  ])(
    'leaves $expected of 5 + $bonusMin minutes after $usedSec s',
    ({expected, ...usage}) => {
      expect(getMinutesLeft(5, usage)).toBe(expected);
    },
  );

  test('returns null without a limit', () => {
    expect(getMinutesLeft(null, {usedSec: 9000, bonusMin: 0})).toBeNull();
  });

  test('is 0 exactly when the whole allowance is used', () => {
    fc.assert(
      fc.property(dailyLimitArbitrary, usageArbitrary, (limitMin, usage) => {
        const isUsedUp = usage.usedSec >= (limitMin + usage.bonusMin) * 60;

        expect(getMinutesLeft(limitMin, usage) === 0).toBe(isUsedUp);
      }),
    );
  });
});

describe('getIncreasedBonusMin', () => {
  test('covers the deficit of a lowered limit first', () => {
    expect(getIncreasedBonusMin(5, {usedSec: 1200, bonusMin: 0}, 10)).toBe(25);
  });

  test('raises the minutes left by exactly extraMin', () => {
    fc.assert(
      fc.property(
        dailyLimitArbitrary,
        usageArbitrary,
        fc.constantFrom(10, 30),
        (limitMin, usage, extraMin) => {
          const bonusMin = getIncreasedBonusMin(limitMin, usage, extraMin);

          expect(getMinutesLeft(limitMin, {...usage, bonusMin})).toBe(
            getMinutesLeft(limitMin, usage) + extraMin,
          );
        },
      ),
    );
  });
});

describe('splitAtMidnight', () => {
  const midnightMs = new Date(2027, 2, 11).getTime();

  test('divides an interval that spans midnight', () => {
    expect(splitAtMidnight(midnightMs + 300, 1000)).toEqual([
      {date: '2027-03-10', durationMs: 700},
      {date: '2027-03-11', durationMs: 300},
    ]);
  });

  test('assigns an interval that ends at midnight to the earlier date', () => {
    expect(splitAtMidnight(midnightMs, 1000)).toEqual([
      {date: '2027-03-10', durationMs: 1000},
    ]);
  });

  test('preserves the total duration', () => {
    fc.assert(
      fc.property(
        fc.integer({min: -10_000, max: 10_000}),
        fc.nat(5000),
        (offsetMs, durationMs) => {
          const intervals = splitAtMidnight(midnightMs + offsetMs, durationMs);

          expect(sumBy(intervals, interval => interval.durationMs)).toBe(
            durationMs,
          );
        },
      ),
    );
  });
});
