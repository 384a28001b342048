import {expect, test} from '@playwright/test';
import {
  getCompletedCount,
  openGame,
  openHome,
  waitForUnlock,
} from './childActions';
import {matchUpDriver} from './gameDrivers/matchUp';
import {traceLettersDriver} from './gameDrivers/traceLetters';
import {wordSearchDriver} from './gameDrivers/wordSearch';
import {PALM_ID, pressTouch} from './touch';

const PORTRAIT_TABLET = {width: 820, height: 1180};

function countRopes(page) {
  return page.getByTestId('tied-rope').count();
}

/** Rests a palm near the bottom right corner of the last element with testId. */
async function restPalm(page, testId) {
  const {x, y, width, height} = await page
    .getByTestId(testId)
    .last()
    .boundingBox();
  await pressTouch(page, {x: x + width - 20, y: y + height - 20}, PALM_ID);
}

const GAMES = [
  {
    gameId: 'trace-letters',
    driver: traceLettersDriver,
    palmTestIds: ['board', 'trace-canvas'],
    countAnswers: getCompletedCount,
  },
  {
    gameId: 'match-up',
    driver: matchUpDriver,
    palmTestIds: ['board', 'match-word'],
    countAnswers: countRopes,
  },
  {
    gameId: 'word-search',
    driver: wordSearchDriver,
    palmTestIds: ['word-search-cell', 'word-search-hint'],
    countAnswers: getCompletedCount,
  },
];

for (const {gameId, driver, palmTestIds, countAnswers} of GAMES) {
  test.describe(gameId, () => {
    test.beforeEach(async ({page}) => {
      await openHome(page);
      await openGame(page, gameId);
      await waitForUnlock(page);
    });

    for (const testId of palmTestIds) {
      test(`accepts a drag while a palm rests on ${testId}`, async ({page}) => {
        await restPalm(page, testId);

        await driver.answerCorrectly(page);

        await expect.poll(() => countAnswers(page)).toBe(1);
      });
    }

    test('continues the round after a rotation', async ({page}) => {
      await driver.answerCorrectly(page);
      await expect.poll(() => countAnswers(page)).toBe(1);

      await page.setViewportSize(PORTRAIT_TABLET);
      await expect(page.getByTestId('board')).toBeInViewport({ratio: 1});
      await waitForUnlock(page);
      await driver.answerCorrectly(page);

      await expect.poll(() => countAnswers(page)).toBe(2);
    });
  });
}
