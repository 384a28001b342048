import {uniq} from 'es-toolkit/array';
import fc from 'fast-check';
import {getWordsInCategory, PICTURE_CONFLICTS} from '../../../content/words';
import {generateColoursRound} from '../../../domain/games/colours';
import {generateCountRound, NUMBER_WORDS} from '../../../domain/games/count';
import {
  generateFirstLetterRound,
  INITIAL_LETTERS,
} from '../../../domain/games/firstLetter';
import {generateWordChoices} from '../../../domain/games/multipleChoice';
import {listLookAlikes, listSoundAlikes} from '../../../test/letterChecks';

function generateWordRound(candidates) {
  return generateWordChoices(candidates);
}

/** Runs check on rounds generated from random orders of pool. */
function checkRounds(
  generateRound,
  pool,
  check,
  difficulties = ['easy', 'hard'],
) {
  fc.assert(
    fc.property(
      fc.shuffledSubarray([...pool], {minLength: pool.length}),
      fc.constantFrom(...difficulties),
      (candidates, difficulty) => {
        check(generateRound(candidates, difficulty));
      },
    ),
  );
}

function checkItems(generateRound, pool, check, difficulties) {
  checkRounds(generateRound, pool, items => items.forEach(check), difficulties);
}

describe.each([
  ['Find the word', generateWordRound, getWordsInCategory('object')],
  ['First letter', generateFirstLetterRound, INITIAL_LETTERS],
  ["Let's count", generateCountRound, NUMBER_WORDS],
  ['Colours', generateColoursRound, getWordsInCategory('colour')],
  ['Shapes', generateWordRound, getWordsInCategory('shape')],
])('%s', (_name, generateRound, pool) => {
  test('asks for 5 different answers', () => {
    checkRounds(generateRound, pool, items =>
      expect(uniq(items.map(item => item.answer))).toHaveLength(5),
    );
  });

  test('offers the answer exactly once', () => {
    checkItems(generateRound, pool, ({answer, choices}) =>
      expect(choices.filter(choice => choice === answer)).toHaveLength(1),
    );
  });

  test('offers no two choices with the same text', () => {
    checkItems(generateRound, pool, ({choices}) =>
      expect(
        uniq(choices.map(choice => choice.thaana ?? choice.glyph)),
      ).toHaveLength(choices.length),
    );
  });

  test('gives a shorter round for a pool of 2', () => {
    expect(generateRound(pool.slice(0, 2), 'hard')).toHaveLength(2);
  });
});

// Only these two categories have picture conflicts.
test.each(['object', 'shape'])(
  'offers no two %s words whose pictures conflict',
  category => {
    checkItems(generateWordRound, getWordsInCategory(category), ({choices}) => {
      const offeredConflicts = PICTURE_CONFLICTS.filter(
        wordIds =>
          choices.filter(choice => wordIds.includes(choice.id)).length > 1,
      );

      expect(offeredConflicts).toEqual([]);
    });
  },
);

describe('First letter', () => {
  test('never asks for shaviyani', () => {
    expect(INITIAL_LETTERS.map(letter => letter.nameLatin)).not.toContain(
      'shaviyani',
    );
  });

  test('shows a word that starts with the answer', () => {
    checkItems(generateFirstLetterRound, INITIAL_LETTERS, ({word, answer}) =>
      expect(word.thaana[0]).toBe(answer.glyph),
    );
  });

  test('offers no two letters that sound alike', () => {
    checkItems(generateFirstLetterRound, INITIAL_LETTERS, ({choices}) =>
      expect(listSoundAlikes(choices)).toEqual([]),
    );
  });

  test.each([
    ['easy', false],
    ['hard', true],
  ])('offers a look-alike letter when %s: %s', (difficulty, expected) => {
    checkItems(
      generateFirstLetterRound,
      INITIAL_LETTERS,
      ({choices, answer}) =>
        expect(listLookAlikes(choices, answer).length > 0).toBe(expected),
      [difficulty],
    );
  });
});

test.each([
  ['easy', 5],
  ['hard', 10],
])("Let's count, when %s, goes up to %i", (difficulty, expectedCount) => {
  const items = generateCountRound([...NUMBER_WORDS].reverse(), difficulty);

  expect(Math.max(...items.map(item => item.count))).toBe(expectedCount);
});

test.each([
  ['easy', 3],
  ['hard', 4],
])('Colours, when %s, has %i balloons', (difficulty, expectedCount) => {
  const [item] = generateColoursRound(getWordsInCategory('colour'), difficulty);

  expect(item.choices).toHaveLength(expectedCount);
});
