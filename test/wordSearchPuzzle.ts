import {splitGraphemes} from '../content/orthography';
import {getWord} from '../content/words';
import {getRunCells} from '../domain/games/wordSearch';

/** Each argument is [row, column]; column 0 is the rightmost. */
export function createRun([startRow, startColumn], [endRow, endColumn]) {
  return {
    start: {row: startRow, column: startColumn},
    end: {row: endRow, column: endColumn},
  };
}

export const FISH = {word: getWord('fish'), run: createRun([0, 0], [0, 1])};
export const SECOND_FISH = {word: FISH.word, run: createRun([4, 0], [5, 0])};
export const CAT = {word: getWord('cat'), run: createRun([1, 5], [2, 5])};
export const SHELL = {word: getWord('shell'), run: createRun([5, 4], [5, 5])};
export const FILLER_RUN = createRun([3, 1], [3, 3]);

/** Returns a fixed puzzle in which the word for fish occurs twice. */
export function createPuzzle() {
  const grid = Array.from({length: 6}, () => Array(6).fill('ޕި'));
  for (const {word, run} of [FISH, SECOND_FISH, CAT, SHELL]) {
    getRunCells(run).forEach(({row, column}, index) => {
      grid[row][column] = splitGraphemes(word.thaana)[index];
    });
  }
  return {grid, hiddenWords: [FISH, CAT, SHELL]};
}
