import {judgeRun} from '../../../domain/games/wordSearch';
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
