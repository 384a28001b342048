import {expect, test} from '@playwright/test';
import {GAME_IDS} from '../domain/types';
import {openGame, openHome, playToReward} from './childActions';
import {GAME_DRIVERS} from './gameDrivers';

for (const gameId of GAME_IDS) {
  test(`${gameId} is played to 3 stars by touch`, async ({page}) => {
    await openHome(page, 'crowd');
    await openGame(page, gameId);

    await playToReward(page, GAME_DRIVERS[gameId]);

    await expect(page.getByLabel('3 stars earned')).toBeVisible();
  });
}
