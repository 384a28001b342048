import {windowed} from 'es-toolkit/array';
import {STICKERS} from '../../content/stickers';
import {MAX_STARS_PER_ROUND} from '../../domain/roundReducer';
import {
  findNewSticker,
  findNextSticker,
  getUnlockProgress,
} from '../../domain/stickers';

test.each([
  [0, 0],
  [5, 0],
  [6, 0.25],
  [8, 0.75],
])(
  '%i stars are %d of the progress to the next sticker',
  (starCount, expectedProgress) => {
    const sticker = findNextSticker(starCount);

    expect(getUnlockProgress(sticker, starCount)).toBe(expectedProgress);
  },
);

test('one round cannot unlock two stickers', () => {
  const starGaps = windowed(STICKERS, 2).map(
    ([first, second]) => second.requiredStars - first.requiredStars,
  );

  expect(Math.min(...starGaps)).toBeGreaterThanOrEqual(MAX_STARS_PER_ROUND);
});

test.each([
  [0, 1, 'coconut-palm'],
  [1, 4, undefined],
  [4, 7, 'fish'],
  [250, 253, undefined],
])(
  'a rise from %i to %i stars unlocks %s',
  (previousStarCount, starCount, expectedWordId) => {
    expect(findNewSticker(previousStarCount, starCount)?.word.id).toBe(
      expectedWordId,
    );
  },
);
