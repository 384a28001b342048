import {difference, partition, sample, shuffle, uniq} from 'es-toolkit/array';
import {range} from 'es-toolkit/math';
import blocklist from '../../content/generated/wordSearchBlocklist.json';
import {splitGraphemes} from '../../content/orthography';
import {getWordsInCategory, type Word} from '../../content/words';
import type {Difficulty} from '../types';
import {areConfusable} from '../wordSelection';
import {
  getRunCells,
  GRID_SIZE,
  type Grid,
  type Run,
  type WordRun,
  type WordSearchItem,
} from './wordSearch';

const MIN_WORD_LENGTH = 2;
const EMPTY_CELL = ' ';
const LINE_INDEXES = range(GRID_SIZE);

function containsBlockedText(text: string): boolean {
  return blocklist.some(entry => text.includes(entry));
}

function filterByLength(
  words: readonly Word[],
  minCellCount: number,
  maxCellCount: number,
): Word[] {
  return words.filter(word => {
    const cellCount = splitGraphemes(word.thaana).length;
    return cellCount >= minCellCount && cellCount <= maxCellCount;
  });
}

export const WORD_SEARCH_POOL = filterByLength(
  getWordsInCategory('object'),
  MIN_WORD_LENGTH,
  GRID_SIZE,
).filter(word => !containsBlockedText(word.thaana));

const LEVELS: Record<
  Difficulty,
  {wordCount: number; preferredWords: ReadonlySet<Word>}
> = {
  easy: {
    wordCount: 3,
    preferredWords: new Set(
      filterByLength(WORD_SEARCH_POOL, MIN_WORD_LENGTH, 3),
    ),
  },
  hard: {
    wordCount: 4,
    preferredWords: new Set(filterByLength(WORD_SEARCH_POOL, 3, GRID_SIZE)),
  },
};

/** No filler occurs in a blocklist entry, so filler cannot complete one. */
const FILLER_GRAPHEMES = difference(
  uniq(WORD_SEARCH_POOL.flatMap(word => splitGraphemes(word.thaana))),
  blocklist.flatMap(splitGraphemes),
);

function createSparseGrid(hiddenWords: readonly WordRun[]): Grid {
  const grid = LINE_INDEXES.map(() => LINE_INDEXES.map(() => EMPTY_CELL));
  for (const {word, run} of hiddenWords) {
    const graphemes = splitGraphemes(word.thaana);
    getRunCells(run).forEach(({row, column}, index) => {
      grid[row][column] = graphemes[index];
    });
  }
  return grid;
}

function hasBlockedLine(grid: Grid): boolean {
  const columns = LINE_INDEXES.map(column => grid.map(cells => cells[column]));
  return [...grid, ...columns].some(cells =>
    containsBlockedText(cells.join('')),
  );
}

/** Returns every right-to-left and downward run of cellCount cells. */
function listRuns(cellCount: number): Run[] {
  return LINE_INDEXES.flatMap(lineIndex =>
    range(GRID_SIZE - cellCount + 1).flatMap(firstIndex => {
      const lastIndex = firstIndex + cellCount - 1;
      return [
        {
          start: {row: lineIndex, column: firstIndex},
          end: {row: lineIndex, column: lastIndex},
        },
        {
          start: {row: firstIndex, column: lineIndex},
          end: {row: lastIndex, column: lineIndex},
        },
      ];
    }),
  );
}

function findFreeRun(
  word: Word,
  hiddenWords: readonly WordRun[],
): Run | undefined {
  const grid = createSparseGrid(hiddenWords);
  return shuffle(listRuns(splitGraphemes(word.thaana).length)).find(
    run =>
      getRunCells(run).every(
        ({row, column}) => grid[row][column] === EMPTY_CELL,
      ) && !hasBlockedLine(createSparseGrid([...hiddenWords, {word, run}])),
  );
}

/** Returns one puzzle. Each candidate is tried once, so a small pool hides fewer words. */
export function generateWordSearchRound(
  candidates: readonly Word[],
  difficulty: Difficulty,
): WordSearchItem[] {
  const {wordCount, preferredWords} = LEVELS[difficulty];
  const orderedWords = partition(candidates, word =>
    preferredWords.has(word),
  ).flat();
  const hiddenWords: WordRun[] = [];
  for (const word of orderedWords) {
    if (hiddenWords.length === wordCount) {
      break;
    }
    const isDistinct = !hiddenWords.some(hidden =>
      areConfusable(hidden.word, word),
    );
    const run = isDistinct ? findFreeRun(word, hiddenWords) : undefined;
    if (run) {
      hiddenWords.push({word, run});
    }
  }
  const grid = createSparseGrid(hiddenWords).map(cells =>
    cells.map(cell => (cell === EMPTY_CELL ? sample(FILLER_GRAPHEMES) : cell)),
  );
  return [{grid, hiddenWords}];
}
