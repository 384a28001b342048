import {expect, test} from '@playwright/test';
import {getButton, tapButtons, openGame, playToReward} from './childActions';
import {GAME_DRIVERS} from './gameDrivers';
import {addChild} from './parentActions';

async function playFirstGames(page) {
  await page.goto('/');
  await addChild(page, 'Aisha');
  await tapButtons(page, 'Aisha');
  for (const gameId of ['learn-letters', 'find-word']) {
    await openGame(page, gameId);
    await playToReward(page, GAME_DRIVERS[gameId]);
    await tapButtons(page, 'Home');
  }
}

test('a new child keeps the earned stars after a reload', async ({page}) => {
  await playFirstGames(page);

  await page.reload();

  await expect(getButton(page, 'Aisha').getByLabel('6 stars')).toBeVisible();
});

test('play sends no request to another origin', async ({page, baseURL}) => {
  const origins = new Set();
  page.on('request', request => origins.add(new URL(request.url()).origin));

  await playFirstGames(page);

  expect([...origins]).toEqual([baseURL]);
});
