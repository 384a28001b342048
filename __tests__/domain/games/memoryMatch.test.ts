import fc from 'fast-check';
import {
  getWord,
  getWordsInCategory,
  PICTURE_CONFLICTS,
} from '../../../content/words';
import {
  closeOpenCards,
  countPairs,
  findNextCardIndex,
  flipCard,
  generateMemoryRound,
  hasMismatch,
  INITIAL_MEMORY_STATE,
} from '../../../domain/games/memoryMatch';

const OBJECT_WORDS = getWordsInCategory('object');
const itemArbitrary = fc
  .tuple(
    fc.shuffledSubarray(OBJECT_WORDS, {minLength: 1}),
    fc.constantFrom('easy', 'hard'),
  )
  .map(([pool, difficulty]) => generateMemoryRound(pool, difficulty)[0]);

const [fishPicture, fishText, catPicture, catText] = ['fish', 'cat'].flatMap(
  id => [
    {word: getWord(id), face: 'picture'},
    {word: getWord(id), face: 'text'},
  ],
);

/** Flips the cards in order, closing each mismatch before the next flip. */
function flipCards(cards) {
  return cards.reduce(
    (result, card) =>
      flipCard(
        hasMismatch(result.state) ? closeOpenCards(result.state) : result.state,
        card,
      ) ?? result,
    {state: INITIAL_MEMORY_STATE},
  );
}

describe('generateMemoryRound', () => {
  test.each([
    ['easy', 6],
    ['hard', 8],
  ])('%s difficulty has %i cards', (difficulty, cardCount) => {
    const [item] = generateMemoryRound(OBJECT_WORDS, difficulty);

    expect(item.cards).toHaveLength(cardCount);
  });

  test('gives each spelling one picture card and one text card', () => {
    fc.assert(
      fc.property(itemArbitrary, ({cards}) => {
        for (const {word} of cards) {
          const faces = cards
            .filter(card => card.word.thaana === word.thaana)
            .map(card => card.face);
          expect(faces.sort()).toEqual(['picture', 'text']);
        }
      }),
    );
  });

  test('takes one word from a pool of conflicting pictures', () => {
    const pairCounts = PICTURE_CONFLICTS.map(wordIds =>
      countPairs(generateMemoryRound(wordIds.map(getWord), 'hard')[0]),
    );

    expect(new Set(pairCounts)).toEqual(new Set([1]));
  });
});

describe('flipCard', () => {
  test.each([
    ['a first card is no answer', [fishPicture], undefined],
    [
      'a mismatch with an unseen partner is no answer',
      [fishPicture, catText],
      undefined,
    ],
    [
      "a mismatch is no answer when only the second card's partner was seen",
      [fishPicture, catPicture, fishPicture, catText],
      undefined,
    ],
    [
      'a mismatch with a seen partner is wrong',
      [fishPicture, catText, fishText, catText],
      {contentId: 'word-fish', isCorrect: false, isAssisted: true},
    ],
    [
      'a guessed match is assisted',
      [fishPicture, fishText],
      {contentId: 'word-fish', isCorrect: true, isAssisted: true},
    ],
    [
      'a recalled match is unassisted',
      [fishPicture, catText, fishText, fishPicture],
      {contentId: 'word-fish', isCorrect: true, isAssisted: false},
    ],
  ])('%s', (_, cards, expectedAnswer) => {
    expect(flipCards(cards).answer).toEqual(expectedAnswer);
  });

  test.each([
    ['the open card', [fishPicture], fishPicture],
    ['a matched card', [fishPicture, fishText], fishText],
    ['a third card during a mismatch', [fishPicture, catText], fishText],
  ])('ignores %s', (_, earlierCards, card) => {
    expect(flipCard(flipCards(earlierCards).state, card)).toBeNull();
  });
});

test('the hinted cards solve the board after any sequence of flips', () => {
  fc.assert(
    fc.property(itemArbitrary, fc.array(fc.nat()), (item, indexes) => {
      let state = closeOpenCards(
        flipCards(indexes.map(index => item.cards[index % item.cards.length]))
          .state,
      );
      const faceDownCount = item.cards.length - 2 * state.matchedWords.length;

      for (let flipCount = 0; flipCount < faceDownCount; flipCount++) {
        state = flipCard(
          state,
          item.cards[findNextCardIndex(item, state)],
        ).state;
      }

      expect(state.matchedWords).toHaveLength(countPairs(item));
    }),
  );
});
