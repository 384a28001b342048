import {range} from 'es-toolkit/math';
import fc from 'fast-check';
import blocklist from '../../../content/generated/wordSearchBlocklist.json';
import {splitGraphemes} from '../../../content/orthography';
import {getWord} from '../../../content/words';
import {
  ALL_CELLS,
  getRunCells,
  judgeRun,
  readRun,
} from '../../../domain/games/wordSearch';
import {
  generateWordSearchRound,
  WORD_SEARCH_POOL,
} from '../../../domain/games/wordSearchGenerator';
import {areConfusable} from '../../../domain/wordSelection';

const FULL_POOLS = fc.shuffledSubarray(WORD_SEARCH_POOL, {
  minLength: WORD_SEARCH_POOL.length,
});
const STRAIGHT_RUNS = ALL_CELLS.flatMap(start =>
  ALL_CELLS.filter(
    end => end.row === start.row || end.column === start.column,
  ).map(end => ({start, end})),
);

function checkPuzzles(
  checkPuzzle,
  {pools = FULL_POOLS, difficulties = ['easy', 'hard'], numRuns = 100} = {},
) {
  fc.assert(
    fc.property(
      pools,
      fc.constantFrom(...difficulties),
      (candidates, difficulty) => {
        const [puzzle] = generateWordSearchRound(candidates, difficulty);
        checkPuzzle(puzzle);
      },
    ),
    {numRuns},
  );
}

function listBlockedEntries(grid) {
  const columns = range(6).map(column => grid.map(cells => cells[column]));
  const lines = [...grid, ...columns].map(cells => cells.join(''));
  return blocklist.filter(entry => lines.some(line => line.includes(entry)));
}

test('fills 6 x 6 cells with one letter and its mark each', () => {
  const cell = expect.stringMatching(/^[\u0780-\u0797][\u07A6-\u07B0]?$/);

  checkPuzzles(({grid}) => {
    expect(grid).toEqual(Array(6).fill(Array(6).fill(cell)));
  });
});

test.each([
  ['easy', 3, 2, 3],
  ['hard', 4, 3, 6],
])(
  'when %s, hides %i words of %i to %i cells',
  (difficulty, wordCount, minLength, maxLength) => {
    checkPuzzles(
      ({hiddenWords}) => {
        const lengths = hiddenWords.map(({run}) => getRunCells(run).length);

        expect(
          lengths.map(length => length >= minLength && length <= maxLength),
        ).toEqual(Array(wordCount).fill(true));
      },
      {difficulties: [difficulty]},
    );
  },
);

test('writes each hidden word at its run', () => {
  checkPuzzles(({grid, hiddenWords}) => {
    for (const {word, run} of hiddenWords) {
      expect(readRun(grid, run)).toBe(word.thaana);
    }
  });
});

test('runs each word right to left or downward', () => {
  checkPuzzles(({hiddenWords}) => {
    for (const {start, end} of hiddenWords.map(({run}) => run)) {
      const isLeftward = end.row === start.row && end.column > start.column;
      const isDownward = end.column === start.column && end.row > start.row;

      expect(isLeftward || isDownward).toBe(true);
    }
  });
});

test('has exactly the hidden words as answers', () => {
  checkPuzzles(puzzle => {
    const foundIds = STRAIGHT_RUNS.flatMap(
      run => judgeRun(puzzle, [], run).word?.id ?? [],
    );

    expect(new Set(foundIds)).toEqual(
      new Set(puzzle.hiddenWords.map(({word}) => word.id)),
    );
  });
});

test('hides only one of two confusable words', () => {
  const confusablePairs = WORD_SEARCH_POOL.flatMap(word =>
    WORD_SEARCH_POOL.filter(
      other => other !== word && areConfusable(word, other),
    ).map(other => [word, other]),
  );

  checkPuzzles(({hiddenWords}) => expect(hiddenWords).toHaveLength(1), {
    pools: fc.constantFrom(...confusablePairs),
  });
});

test('has no blocklist entry in a row or column', () => {
  checkPuzzles(({grid}) => expect(listBlockedEntries(grid)).toEqual([]), {
    numRuns: 1000,
  });
});

test('separates two words that would join into a blocklist entry', () => {
  const [firstHalf, secondHalf] = splitGraphemes(blocklist[0]);
  const fish = getWord('fish');
  const words = [
    {...fish, id: 'first', thaana: fish.thaana + firstHalf},
    {...fish, id: 'second', thaana: secondHalf + fish.thaana},
  ];

  checkPuzzles(({grid}) => expect(listBlockedEntries(grid)).toEqual([]), {
    pools: fc.constant(words),
    numRuns: 1000,
  });
});

test('builds a playable puzzle from a small pool', () => {
  checkPuzzles(({hiddenWords}) => expect(hiddenWords).not.toHaveLength(0), {
    pools: fc.shuffledSubarray(WORD_SEARCH_POOL, {minLength: 1, maxLength: 3}),
  });
});
