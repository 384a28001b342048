import {screen} from '@testing-library/react-native';
import {PHRASES} from '../content/phrases';
import {saveGameOpened} from '../storage/gameProgressRepository';
import {advanceTime, pressButton} from './device';
import {renderApp} from './renderApp';

/** Covers the celebration of an item and the input lock of the next one. */
export const ITEM_TRANSITION_MS = 2500;

export const REWARD_LOCK_MS = 1100;

const MAX_ANSWERS_PER_ROUND = 20;

/** Renders the App with one child, Aisha (child-1), and opens her Home. */
export async function renderHome({child = {}, ...options} = {}) {
  const services = await renderApp({children: [child], ...options});
  await pressButton(child.name ?? 'Aisha');
  return services;
}

export function openGame(gameId) {
  return pressButton(PHRASES[gameId].english);
}

/** Opens a game from Home. Only a first visit starts with the hint hand. */
export async function renderGame(
  gameId,
  {isFirstVisit = false, prepare, ...options} = {},
) {
  const services = await renderHome({
    ...options,
    async prepare(fakeServices) {
      if (!isFirstVisit) {
        await saveGameOpened(fakeServices.database, 'child-1', gameId);
      }
      await prepare?.(fakeServices);
    },
  });
  services.audio.clearPlayed();
  await openGame(gameId);
  return services;
}

export function getCompletedCount() {
  return screen.getByRole('progressbar').props['aria-valuenow'];
}

export function queryReward() {
  return screen.queryByLabelText('Reward');
}

export async function playToReward(driver) {
  for (let answerCount = 0; !queryReward(); answerCount += 1) {
    if (answerCount === MAX_ANSWERS_PER_ROUND) {
      throw new Error(`No reward after ${answerCount} right answers`);
    }
    await driver.answerCorrectly();
    await advanceTime(ITEM_TRANSITION_MS);
  }
  await advanceTime(REWARD_LOCK_MS);
}
