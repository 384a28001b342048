import {
  getCellRect,
  getSelectedRun,
  layoutWordSearchBoard,
} from '../../../domain/games/wordSearchLayout';
import {BOARDS} from '../../../test/boardSizes';
import {createRun} from '../../../test/wordSearchPuzzle';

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

test.each(BOARDS)(
  'cells and hints are large enough to touch on a $name',
  ({size, gap, targetSize}) => {
    // The minimum is 44 pt on a small phone, so that six cells fit.
    const isSmallPhone = Math.min(size.width, size.height) <= 300;

    const {gridRect, hintCards} = layoutWordSearchBoard(4, size, gap);

    expect(
      Math.min(gridRect.width / 6, hintCards[0].width, hintCards[0].height),
    ).toBeGreaterThanOrEqual(isSmallPhone ? 44 : targetSize);
  },
);
