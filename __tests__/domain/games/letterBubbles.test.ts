import fc from 'fast-check';
import {LETTERS} from '../../../content/letters';
import {
  BUBBLE_COUNT,
  generateBubblesRound,
  listTargetIndexes,
} from '../../../domain/games/letterBubbles';
import {listLookAlikes, listSoundAlikes} from '../../../test/letterChecks';

function checkEveryItem(difficulties, checkItem) {
  fc.assert(
    fc.property(
      fc.shuffledSubarray([...LETTERS], {minLength: 1}),
      fc.constantFrom(...difficulties),
      (pool, difficulty) => {
        checkItem(generateBubblesRound(pool, difficulty)[0]);
      },
    ),
  );
}

test('the target is the first candidate', () => {
  const [item] = generateBubblesRound([LETTERS[4], LETTERS[0]], 'easy');

  expect(item.target).toBe(LETTERS[4]);
});

test('any pool fills every bubble', () => {
  checkEveryItem(['easy', 'hard'], item =>
    expect(item.letters).toHaveLength(BUBBLE_COUNT),
  );
});

test('a third of the bubbles are targets', () => {
  checkEveryItem(['easy', 'hard'], item =>
    expect(listTargetIndexes(item)).toHaveLength(BUBBLE_COUNT / 3),
  );
});

test('no two different letters sound alike', () => {
  checkEveryItem(['easy', 'hard'], ({letters}) =>
    expect(listSoundAlikes(letters)).toEqual([]),
  );
});

test('easy difficulty shows no look-alike of the target', () => {
  checkEveryItem(['easy'], ({letters, target}) =>
    expect(listLookAlikes(letters, target)).toEqual([]),
  );
});

test('hard difficulty shows a look-alike of the target', () => {
  checkEveryItem(['hard'], ({letters, target}) =>
    expect(listLookAlikes(letters, target)).not.toEqual([]),
  );
});
