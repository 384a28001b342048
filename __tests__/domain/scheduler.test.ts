import {range} from 'es-toolkit/math';
import fc from 'fast-check';
import {LETTERS} from '../../content/letters';
import {STARTER_WORDS} from '../../content/starterWords';
import {getWordsInCategory} from '../../content/words';
import {isMastered} from '../../domain/leitner';
import {EMPTY_PROGRESS} from '../../domain/progress';
import {applyRound, prioritizeCandidates} from '../../domain/scheduler';
import {
  createAnsweredRound,
  createMasteringRounds,
  createProgress,
  createRound,
} from '../../test/progressFixtures';

const OBJECT_WORDS = getWordsInCategory('object');
const OWL = 'word-owl';
const RIGHT = createAnsweredRound([OWL]);
const WRONG = createAnsweredRound([OWL], {isCorrect: false});
const ASSISTED = createAnsweredRound([OWL], {isAssisted: true});
const UNRELATED = createRound();

function selectContentIds(progress, pool = OBJECT_WORDS, itemCount = 5) {
  return prioritizeCandidates(pool, progress)
    .slice(0, itemCount)
    .map(item => item.contentId);
}

/** Returns the content ids that the scheduler selects for each round. */
function playRounds(
  roundCount,
  {pool = OBJECT_WORDS, itemCount = 5, answer = {}} = {},
) {
  let progress = EMPTY_PROGRESS;
  return range(roundCount).map(() => {
    const contentIds = selectContentIds(progress, pool, itemCount);
    progress = applyRound(progress, createAnsweredRound(contentIds, answer));
    return contentIds;
  });
}

describe('prioritizeCandidates', () => {
  test('returns each item of any pool once, after any history', () => {
    const words = OBJECT_WORDS.slice(0, 20);
    const roundArbitrary = fc
      .tuple(
        fc.subarray(words.map(word => word.contentId)),
        fc.record({isCorrect: fc.boolean(), isAssisted: fc.boolean()}),
      )
      .map(([contentIds, answer]) => createAnsweredRound(contentIds, answer));

    fc.assert(
      fc.property(
        fc.subarray(words),
        fc.array(roundArbitrary),
        (pool, rounds) => {
          const candidates = prioritizeCandidates(pool, createProgress(rounds));

          expect(candidates.map(word => word.id).sort()).toEqual(
            pool.map(word => word.id).sort(),
          );
        },
      ),
    );
  });

  test.each([
    ['starter words', OBJECT_WORDS, STARTER_WORDS],
    ['first letters', LETTERS, LETTERS],
  ])('starts with the %s', (_name, pool, teachingOrder) => {
    const firstItems = range(50).flatMap(() =>
      prioritizeCandidates(pool, EMPTY_PROGRESS).slice(0, 5),
    );

    expect(teachingOrder.slice(0, 10)).toEqual(
      expect.arrayContaining(firstItems),
    );
  });

  test('asks for the letters that the child has seen before other new letters', () => {
    const seenLetterIndexes = new Set([4, 9, 20]);

    const letters = prioritizeCandidates(LETTERS, {
      ...createProgress([]),
      seenLetterIndexes,
    });

    expect(new Set(letters.slice(0, 3).map(letter => letter.index))).toEqual(
      seenLetterIndexes,
    );
  });

  test('mixes topics in the first round', () => {
    const words = prioritizeCandidates(OBJECT_WORDS, EMPTY_PROGRESS).slice(
      0,
      5,
    );

    expect(new Set(words.map(word => word.topic)).size).toBeGreaterThan(2);
  });

  test('varies the selection for the same progress', () => {
    const selections = range(20).map(() =>
      selectContentIds(EMPTY_PROGRESS).sort().join(),
    );

    expect(new Set(selections).size).toBeGreaterThan(3);
  });

  test('introduces at most 3 new items in each round after the first', () => {
    const rounds = playRounds(40);

    const newCounts = rounds.map(
      (contentIds, index) =>
        contentIds.filter(id => !rounds.slice(0, index).flat().includes(id))
          .length,
    );

    expect(Math.max(...newCounts.slice(1))).toBe(3);
  });

  test('introduces no new item while every answer is wrong', () => {
    const rounds = playRounds(10, {answer: {isCorrect: false}});

    expect(new Set(rounds.flat()).size).toBe(5);
  });

  test('puts a missed item before other due items', () => {
    const progress = createProgress([
      createAnsweredRound(['word-fish', 'word-cat']),
      UNRELATED,
      WRONG,
    ]);

    expect(selectContentIds(progress)[0]).toBe(OWL);
  });

  test('rarely repeats a word that is always right', () => {
    const rounds = playRounds(100);
    const [[firstContentId]] = rounds;

    const laterRounds = rounds
      .slice(20)
      .filter(contentIds => contentIds.includes(firstContentId));

    expect(laterRounds.length).toBeLessThanOrEqual(3);
  });

  test('reviews a mastered item after its interval', () => {
    const progress = createProgress([
      ...createMasteringRounds([OWL]),
      ...Array(15).fill(UNRELATED),
    ]);

    expect(selectContentIds(progress)[0]).toBe(OWL);
  });

  test('postpones a due item after an assisted answer', () => {
    expect(selectContentIds(createProgress([WRONG, ASSISTED]))[0]).not.toBe(
      OWL,
    );
  });

  test('reaches later words when every answer is assisted', () => {
    const rounds = playRounds(40, {answer: {isAssisted: true}});

    expect(new Set(rounds.flat()).size).toBeGreaterThan(20);
  });

  test.each([
    ['letters', 1, 200, LETTERS],
    ['letters', 5, 30, LETTERS],
    ['numbers', 5, 5, getWordsInCategory('number')],
    ['shapes', 5, 5, getWordsInCategory('shape')],
    ['object words', 20, 100, OBJECT_WORDS],
  ])(
    'reaches all %s at %i a round within %i rounds',
    (_name, itemCount, roundCount, pool) => {
      const rounds = playRounds(roundCount, {pool, itemCount});

      expect(new Set(rounds.flat()).size).toBe(pool.length);
    },
  );
});

describe('applyRound', () => {
  test.each([
    ['a right answer', 1, [RIGHT]],
    ['a right answer before it is due', 1, [RIGHT, RIGHT]],
    ['a right answer when it is due', 2, [RIGHT, UNRELATED, UNRELATED, RIGHT]],
    [
      'an assisted answer when it is due',
      1,
      [RIGHT, UNRELATED, UNRELATED, ASSISTED],
    ],
    [
      'a wrong answer once mastered',
      0,
      [...createMasteringRounds([OWL]), WRONG],
    ],
  ])('after %s an item is in box %i', (_name, expectedBox, rounds) => {
    expect(createProgress(rounds).answerHistories.get(OWL).box).toBe(
      expectedBox,
    );
  });

  test.each([
    [9, false],
    [10, true],
  ])(
    'after %i right rounds in a row, mastered is %p',
    (roundCount, expected) => {
      const progress = createProgress(Array(roundCount).fill(RIGHT));

      expect(isMastered(progress.answerHistories.get(OWL))).toBe(expected);
    },
  );

  test('counts unassisted answers only', () => {
    const progress = createProgress([ASSISTED, RIGHT, WRONG, ASSISTED, RIGHT]);

    expect(progress.answerHistories.get(OWL)).toMatchObject({
      correctCount: 2,
      wrongCount: 1,
    });
  });
});
