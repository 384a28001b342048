import fc from 'fast-check';
import {
  countWrongAnswer,
  createGateQuestion,
  getLockoutRemainingMs,
} from '../../domain/gate';
import {
  parseGateFactors,
  solveGateQuestion,
} from '../../test/solveGateQuestion';

const NOW_MS = Date.parse('2027-03-10T09:00:00Z');

function createQuestions() {
  return Array.from({length: 500}, () => createGateQuestion());
}

describe('createGateQuestion', () => {
  test.each([
    ['first', 0, [6, 7, 8, 9]],
    ['second', 1, [6, 7, 8, 9, 12, 13, 14, 15, 16, 17, 18, 19]],
  ])('draws the %s factor from its range', (_name, index, expected) => {
    const factors = createQuestions().map(
      ({text}) => parseGateFactors(text)[index],
    );

    expect(new Set(factors)).toEqual(new Set(expected));
  });

  test('expects the product that the text describes', () => {
    for (const {text, answer} of createQuestions()) {
      expect(answer).toBe(solveGateQuestion(text));
    }
  });

  test('never repeats the answer of the previous question', () => {
    for (const question of createQuestions()) {
      expect(createGateQuestion(question).answer).not.toBe(question.answer);
    }
  });
});

describe('countWrongAnswer', () => {
  test.each([
    [0, {gateWrongCount: 1, gateLockedUntil: null}],
    [1, {gateWrongCount: 2, gateLockedUntil: null}],
    [2, {gateWrongCount: 0, gateLockedUntil: '2027-03-10T09:00:30.000Z'}],
  ])(
    'after %i earlier wrong answers returns %j',
    (gateWrongCount, expected) => {
      const state = {gateWrongCount, gateLockedUntil: null};

      expect(countWrongAnswer(state, NOW_MS)).toEqual(expected);
    },
  );
});

describe('getLockoutRemainingMs', () => {
  test.each([
    [null, 0],
    ['2027-03-10T08:59:59.000Z', 0],
    ['2027-03-10T09:00:12.000Z', 12_000],
    ['2030-01-01T00:00:00.000Z', 30_000],
  ])('for gateLockedUntil %s returns %i', (gateLockedUntil, expected) => {
    expect(getLockoutRemainingMs(gateLockedUntil, NOW_MS)).toBe(expected);
  });

  test('stays within 0..30 s for any clock value', () => {
    fc.assert(
      fc.property(fc.date({noInvalidDate: true}), now => {
        const remainingMs = getLockoutRemainingMs(
          '2027-03-10T09:00:30.000Z',
          now.getTime(),
        );

        expect(remainingMs).toBeGreaterThanOrEqual(0);
        expect(remainingMs).toBeLessThanOrEqual(30_000);
      }),
    );
  });
});
