import {countBy, windowed} from 'es-toolkit/array';
import {STICKERS} from '../../content/stickers';
import {MAX_STARS_PER_ROUND} from '../../domain/roundReducer';
import {findNewSticker} from '../../domain/stickers';

test('each zone holds 8 of the 24 stickers', () => {
  expect(countBy(STICKERS, sticker => sticker.zone)).toEqual({
    sky: 8,
    land: 8,
    sea: 8,
  });
});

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
