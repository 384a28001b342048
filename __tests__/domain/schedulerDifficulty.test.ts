import {getDifficulty} from '../../domain/scheduler';
import {createProgress, createRound} from '../../test/progressFixtures';

describe('getDifficulty', () => {
  test.each([
    [[], 'easy'],
    [[3, 3], 'easy'],
    [[3, 3, 3], 'hard'],
    [[2, 2, 2, 2, 2], 'easy'],
    [[3, 3, 3, 2], 'hard'],
    [[1, 1, 1, 1, 3, 3, 3], 'hard'],
    [[3, 3, 3, 3, 3, 3, 3, 3, 1, 1, 1], 'easy'],
  ])('after rounds of %j stars is %s', (starCounts, expected) => {
    const progress = createProgress(
      starCounts.map(starsEarned => createRound({starsEarned})),
    );

    expect(getDifficulty(progress, 'find-word')).toBe(expected);
  });

  test('ignores the results of other games', () => {
    const progress = createProgress(
      Array(5).fill(createRound({gameId: 'colours'})),
    );

    expect(getDifficulty(progress, 'find-word')).toBe('easy');
  });
});
