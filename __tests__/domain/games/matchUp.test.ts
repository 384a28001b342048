import {sortBy} from 'es-toolkit/array';
import fc from 'fast-check';
import {getWordsInCategory, PICTURE_CONFLICTS} from '../../../content/words';
import {generateMatchUpRound} from '../../../domain/games/matchUp';
import {areConfusable} from '../../../domain/wordSelection';

const POOL = getWordsInCategory('object');
const FULL_POOLS = fc.shuffledSubarray(POOL, {minLength: POOL.length});
const CONFLICTING_POOLS = fc.shuffledSubarray(
  POOL.filter(word => PICTURE_CONFLICTS.slice(0, 4).flat().includes(word.id)),
);

function checkRounds(pools, checkItems) {
  fc.assert(
    fc.property(
      pools,
      fc.constantFrom('easy', 'hard'),
      (candidates, difficulty) => {
        checkItems(generateMatchUpRound(candidates, difficulty), candidates);
      },
    ),
  );
}

function listWords(items) {
  return items.flatMap(item => item.pictureColumn);
}

describe('generateMatchUpRound', () => {
  test('returns 5 boards of 4 pairs', () => {
    checkRounds(FULL_POOLS, items => {
      expect(items.map(item => item.pictureColumn.length)).toEqual([
        4, 4, 4, 4, 4,
      ]);
    });
  });

  test('gives each picture exactly one word', () => {
    checkRounds(FULL_POOLS, items => {
      for (const {pictureColumn, wordColumn} of items) {
        expect(sortBy(wordColumn, ['id'])).toEqual(
          sortBy(pictureColumn, ['id']),
        );
      }
    });
  });

  test('never lists the words in the order of the pictures', () => {
    checkRounds(FULL_POOLS, items => {
      for (const {pictureColumn, wordColumn} of items) {
        expect(wordColumn).not.toEqual(pictureColumn);
      }
    });
  });

  test('repeats no word in a round', () => {
    checkRounds(FULL_POOLS, items => {
      expect(new Set(listWords(items)).size).toBe(20);
    });
  });

  test('keeps confusable words on different boards', () => {
    checkRounds(CONFLICTING_POOLS, items => {
      for (const {pictureColumn} of items) {
        for (const word of pictureColumn) {
          expect(
            pictureColumn.filter(other => areConfusable(word, other)),
          ).toEqual([word]);
        }
      }
    });
  });

  test('uses each word of a small pool once', () => {
    checkRounds(
      fc.shuffledSubarray(POOL, {maxLength: 5}),
      (items, candidates) => {
        expect(listWords(items)).toHaveLength(candidates.length);
      },
    );
  });

  test.each([
    ['easy', false],
    ['hard', true],
  ])(
    'when %s, offers words of over 2 syllables: %s',
    (difficulty, expected) => {
      const longestFirst = sortBy(POOL, [word => -word.syllables.length]);

      const words = listWords(generateMatchUpRound(longestFirst, difficulty));

      expect(words.some(word => word.syllables.length > 2)).toBe(expected);
    },
  );
});
