import {GAME_IDS} from '../../domain/types';
import {tapButtons, openGame, openHome, playToReward} from '../childActions';
import {GAME_DRIVERS} from '../gameDrivers';

const HINT_TIMEOUT_MS = 15_000;
const FEEDBACK_DELAY_MS = 100;

function createGameTour(gameId) {
  const driver = GAME_DRIVERS[gameId];
  return async (page, visitState) => {
    await openHome(page, 'crowd');
    await openGame(page, gameId);
    await visitState(`${gameId}-start`);
    if (driver.answerWrongly) {
      await driver.answerWrongly(page);
      await visitState(`${gameId}-wrong`, {delayMs: FEEDBACK_DELAY_MS});
    }
    await page.clock.fastForward(HINT_TIMEOUT_MS);
    await visitState(`${gameId}-hint`);
    await driver.answerCorrectly(page);
    await visitState(`${gameId}-right`, {delayMs: FEEDBACK_DELAY_MS});
  };
}

export const GAME_TOURS = {
  ...Object.fromEntries(
    GAME_IDS.map(gameId => [gameId, createGameTour(gameId)]),
  ),

  async 'letter card and reward'(page, visitState) {
    await openHome(page, 'crowd', 'Nuha');
    await tapButtons(page, 'Play');
    await tapButtons(page, 'gnaviyani');
    await visitState('letter-card');
    await tapButtons(page, 'Fili');
    await tapButtons(page, 'ޏި');
    await visitState('fili');
    await tapButtons(page, 'Back to the letter');
    await tapButtons(page, 'Close');
    await playToReward(page, GAME_DRIVERS['learn-letters']);
    await visitState('reward', {delayMs: 1700});
  },
};
