import fc from 'fast-check';
import {getWord, getWordsInCategory} from '../../../content/words';
import {
  findNextTileIndex,
  fitsNextSlot,
  generateBuildWordRound,
} from '../../../domain/games/buildWord';

const OBJECT_WORDS = getWordsInCategory('object');
const roundArbitrary = fc
  .tuple(fc.shuffledSubarray(OBJECT_WORDS), fc.constantFrom('easy', 'hard'))
  .map(([pool, difficulty]) => generateBuildWordRound(pool, difficulty));

function checkEveryItem(checkItem) {
  fc.assert(fc.property(roundArbitrary, items => items.forEach(checkItem)));
}

describe('generateBuildWordRound', () => {
  test('takes the first five candidates', () => {
    const words = ['cat', 'dhoni', 'hen', 'star', 'bird', 'turtle'].map(
      getWord,
    );

    const items = generateBuildWordRound(words, 'easy');

    expect(items.map(item => item.word)).toEqual(words.slice(0, 5));
  });

  test('repeats no spelling', () => {
    fc.assert(
      fc.property(roundArbitrary, items => {
        expect(new Set(items.map(item => item.word.thaana)).size).toBe(
          items.length,
        );
      }),
    );
  });

  test('uses words of 2 to 4 tiles', () => {
    checkEveryItem(({tiles}) => expect([2, 3, 4]).toContain(tiles.length));
  });

  test('never starts in the solved order', () => {
    checkEveryItem(({tiles, word}) =>
      expect(tiles).not.toEqual(word.syllables),
    );
  });

  test.each([
    ['easy', [2, 3]],
    ['hard', [3, 4]],
  ])('%s difficulty uses tile counts %j', (difficulty, expectedCounts) => {
    const poolArbitrary = fc.shuffledSubarray(OBJECT_WORDS, {
      minLength: OBJECT_WORDS.length,
    });

    const items = fc
      .sample(poolArbitrary, 20)
      .flatMap(pool => generateBuildWordRound(pool, difficulty));

    expect(new Set(items.map(item => item.tiles.length))).toEqual(
      new Set(expectedCounts),
    );
  });

  test('skips a word whose tiles are all equal', () => {
    expect(generateBuildWordRound([getWord('yo-yo')], 'easy')).toEqual([]);
  });

  test('makes a shorter round of a small pool', () => {
    expect(generateBuildWordRound([getWord('cat')], 'hard')).toHaveLength(1);
  });
});

describe('fitsNextSlot', () => {
  const item = {word: getWord('hen'), tiles: ['ޅު', 'ކު', 'ކު']};

  test.each([
    [[], [1, 2]],
    [[1], [2]],
    [[2], [1]],
    [[2, 1], [0]],
    [[2, 1, 0], []],
  ])(
    'after tiles %j accepts exactly tiles %j',
    (filledSlots, expectedIndexes) => {
      expect(
        [0, 1, 2].filter(index => fitsNextSlot(item, filledSlots, index)),
      ).toEqual(expectedIndexes);
    },
  );
});

test('the hinted tiles spell the word', () => {
  checkEveryItem(item => {
    const filledSlots = item.tiles.reduce(
      slots => [...slots, findNextTileIndex(item, slots)],
      [],
    );

    expect(filledSlots.map(index => item.tiles[index]).join('')).toBe(
      item.word.thaana,
    );
  });
});
