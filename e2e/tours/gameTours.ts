import {GAME_IDS} from '../../domain/types';
import {getButton, openGame, openHome, playToReward} from '../childActions';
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
    await getButton(page, 'Play').tap();
    await getButton(page, 'gnaviyani').tap();
    await visitState('letter-card');
    await getButton(page, 'Fili').tap();
    await getButton(page, 'ޏި').tap();
    await visitState('fili');
    await getButton(page, 'Back to the letter').tap();
    await getButton(page, 'Close').tap();
    await playToReward(page, GAME_DRIVERS['learn-letters']);
    await visitState('reward', {delayMs: 1700});
  },
};
