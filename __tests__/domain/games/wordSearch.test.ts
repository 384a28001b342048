import {judgeRun} from '../../../domain/games/wordSearch';
import {
  getCellRect,
  getSelectedRun,
  layoutWordSearchBoard,
} from '../../../domain/games/wordSearchLayout';
import {
  CAT,
  createPuzzle,
  createRun,
  FILLER_RUN,
  FISH,
  SECOND_FISH,
} from '../../../test/wordSearchPuzzle';

describe('judgeRun', () => {
  test.each([
    ['a right-to-left word', FISH],
    ['a downward word', CAT],
    ['a second occurrence of a word', SECOND_FISH],
  ])('finds %s', (_, {word, run}) => {
    expect(judgeRun(createPuzzle(), [], run)).toEqual({type: 'found', word});
  });

  test.each([
    ['a single cell', 'ignored', createRun([3, 3], [3, 3])],
    ['a found word', 'ignored', FISH.run],
    ['another occurrence of a found word', 'ignored', SECOND_FISH.run],
    [
      'a hidden word dragged backwards',
      'ignored',
      {start: CAT.run.end, end: CAT.run.start},
    ],
    ['a run of filler', 'wrong', FILLER_RUN],
    ['a hidden word with one more cell', 'wrong', createRun([1, 5], [3, 5])],
  ])('judges %s as %s', (_, type, run) => {
    expect(judgeRun(createPuzzle(), [FISH], run)).toEqual({type});
  });
});

describe('a grid of 50 pt cells', () => {
  const gridRect = {x: 0, y: 0, width: 300, height: 300};
  const firstCellCenter = {x: 275, y: 25};

  test('has its first cell at the top right', () => {
    expect(getCellRect(gridRect, {row: 0, column: 0})).toEqual({
      x: 250,
      y: 0,
      width: 50,
      height: 50,
    });
  });

  test.each([
    ['along the row', {x: 175, y: 25}, [0, 2]],
    ['down the column', {x: 275, y: 175}, [3, 0]],
    ['that drifts into the next row', {x: 175, y: 65}, [0, 2]],
    ['just past the edge', {x: -15, y: 25}, [0, 5]],
  ])('selects the run of a drag %s', (_, lastPoint, expectedEnd) => {
    expect(getSelectedRun(gridRect, [firstCellCenter, lastPoint])).toEqual(
      createRun([0, 0], expectedEnd),
    );
  });

  test.each([
    ['a diagonal drag', [firstCellCenter, {x: 225, y: 75}]],
    ['a drop far outside the grid', [firstCellCenter, {x: -60, y: 25}]],
    [
      'a tap that slips over a cell border',
      [
        {x: 253, y: 25},
        {x: 246, y: 25},
      ],
    ],
  ])('selects only the first cell for %s', (_, path) => {
    expect(getSelectedRun(gridRect, path)).toEqual(createRun([0, 0], [0, 0]));
  });

  test('selects nothing for a drag that starts outside the grid', () => {
    expect(
      getSelectedRun(gridRect, [{x: 330, y: 25}, firstCellCenter]),
    ).toBeNull();
  });
});

test.each([
  ['small phone', 44, {width: 300, height: 492}, 10],
  ['small landscape phone', 44, {width: 442, height: 268}, 10],
  ['landscape phone', 48, {width: 718, height: 338}, 10],
  ['tablet', 64, {width: 1140, height: 613}, 20],
])(
  'on a %s, cells and hints are at least %i pt',
  (_, minSize, boardSize, gap) => {
    const {gridRect, hintCards} = layoutWordSearchBoard(4, boardSize, gap);

    expect(
      Math.min(gridRect.width / 6, hintCards[0].width, hintCards[0].height),
    ).toBeGreaterThanOrEqual(minSize);
  },
);
