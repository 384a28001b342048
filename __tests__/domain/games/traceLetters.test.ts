import {meanBy, range} from 'es-toolkit/math';
import fc from 'fast-check';
import {LETTERS} from '../../../content/letters';
import {layoutTraceBoard} from '../../../domain/games/traceLayout';
import {
  generateTraceRound,
  judgeStroke,
} from '../../../domain/games/traceLetters';
import {BOARDS} from '../../../test/boardSizes';
import {
  simulateNoisyTrace,
  simulateRandomPath,
} from '../../../test/simulatedTraces';

const TRIALS_PER_STROKE = 100;
const PAVIYANI = LETTERS[21];

describe('generateTraceRound', () => {
  const candidates = [...LETTERS].reverse();

  test.each([
    ['starts at the first letter', [], [0, 1, 2, 3, 4]],
    ['skips traced letters', [0, 2], [1, 3, 4, 5, 6]],
    [
      'adds traced letters in candidate order',
      range(2, 24),
      [0, 1, 23, 22, 21],
    ],
  ])('%s', (_, tracedIndexes, expectedIndexes) => {
    const letters = generateTraceRound(candidates, new Set(tracedIndexes));

    expect(letters.map(letter => letter.index)).toEqual(expectedIndexes);
  });

  test('always returns 5 different letters', () => {
    fc.assert(
      fc.property(fc.subarray(range(24)), tracedIndexes => {
        const letters = generateTraceRound(candidates, new Set(tracedIndexes));

        expect(new Set(letters).size).toBe(5);
      }),
    );
  });
});

describe('judgeStroke', () => {
  // 100 sample points from x = 0 to x = 990.
  const stroke = range(100).map(index => ({x: index * 10, y: 0}));

  test.each([
    ['a fast swipe of two points', '0,0 990,0', 'passed'],
    ['a path 28 pt beside the stroke', '0,27.9 990,27.9', 'passed'],
    ['a path 29 pt beside the stroke', '0,29 990,29', 'failed'],
    ['a path that covers 80% of the stroke', '0,0 765,0', 'passed'],
    ['a path that covers 79% of the stroke', '0,0 755,0', 'failed'],
    ['a start 40 pt from the dot', '40,0 990,0', 'passed'],
    ['a start 41 pt from the dot', '41,0 990,0', 'failed'],
    ['a backwards path', '990,0 0,0', 'failed'],
    ['a path with 77% of its length on the stroke', '0,0 1320,0', 'passed'],
    ['a path with 73% of its length on the stroke', '0,0 1395,0', 'failed'],
    ['a tap on the start dot', '0,0', 'ignored'],
    ['an unsteady tap elsewhere', '300,200 306,208', 'ignored'],
  ])('judges %s (%s) as %s', (_, coordinates, expectedVerdict) => {
    const fingerPath = coordinates.split(' ').map(pair => {
      const [x, y] = pair.split(',').map(Number);
      return {x, y};
    });

    expect(judgeStroke(stroke, fingerPath)).toBe(expectedVerdict);
  });
});

describe.each(BOARDS)('all 24 letters on a $name', ({size, gap}) => {
  const layouts = LETTERS.map(letter => layoutTraceBoard(letter, size, gap));

  function measurePassRate(simulatePath) {
    const verdicts = layouts.flatMap(({strokes, canvas}) =>
      strokes.flatMap(stroke =>
        range(TRIALS_PER_STROKE).map(() =>
          judgeStroke(stroke, simulatePath(stroke, canvas)),
        ),
      ),
    );
    return meanBy(verdicts, verdict => Number(verdict === 'passed'));
  }

  test('at least 98% of noisy traces pass', () => {
    expect(measurePassRate(simulateNoisyTrace)).toBeGreaterThanOrEqual(0.98);
  });

  test('at most 1% of random paths from the start dot pass', () => {
    expect(measurePassRate(simulateRandomPath)).toBeLessThanOrEqual(0.01);
  });

  test("a tap passes only paviyani's dot", () => {
    const passedStrokes = layouts
      .flatMap(layout => layout.strokes)
      .filter(stroke => judgeStroke(stroke, [stroke[0]]) === 'passed');

    expect(passedStrokes).toEqual([layouts[PAVIYANI.index].strokes[1]]);
  });

  test('the outline is at most 56 pt wide', () => {
    const widths = layouts.map(layout => layout.outlineWidth);

    expect(Math.max(...widths)).toBeLessThanOrEqual(56);
  });
});
