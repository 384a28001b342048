import {screen} from '@testing-library/react-native';
import {GAME_IDS} from '../../../domain/types';
import {
  getCompletedCount,
  ITEM_TRANSITION_MS,
  playToReward,
  renderGame,
} from '../../../test/childActions';
import {
  advanceTime,
  PHONE_SIZE,
  pressButton,
  resizeWindow,
} from '../../../test/device';
import {GAME_DRIVERS} from '../../../test/gameDrivers';
import {dumpTables} from '../../../test/storageFixtures';

async function completeFirstStep(driver) {
  while (getCompletedCount() === 0) {
    await driver.answerCorrectly();
    await advanceTime(ITEM_TRANSITION_MS);
  }
}

describe.each(GAME_IDS)('%s', gameId => {
  const driver = GAME_DRIVERS[gameId];

  test('saves one result and 3 stars for a perfect round', async () => {
    const {database} = await renderGame(gameId);

    await playToReward(driver);

    expect(dumpTables(database)).toMatchObject({
      child: [{stars: 3}],
      round_result: [{game_id: gameId, wrong: 0, stars_earned: 3}],
    });
  });

  test('saves no result, star or answer when left early', async () => {
    const {database} = await renderGame(gameId);
    await driver.answerCorrectly();

    await pressButton('Home');

    expect(dumpTables(database)).toMatchObject({
      child: [{stars: 0}],
      round_result: [],
      answer_history: [],
    });
  });

  test('starts no sound after it is left', async () => {
    const {audio} = await renderGame(gameId);
    await driver.answerCorrectly();
    await pressButton('Home');
    audio.clearPlayed();

    await advanceTime(16_000);

    expect(audio.getPlayedClipIds()).toEqual([]);
  });

  test('shows the hint on the first visit', async () => {
    await renderGame(gameId, {isFirstVisit: true});

    expect(screen.queryAllByTestId('hint-hand')).not.toHaveLength(0);
  });

  test('speaks when the replay button is pressed', async () => {
    const {audio} = await renderGame(gameId);
    audio.clearPlayed();

    await pressButton('Hear again');

    expect(audio.getPlayedClipIds('speech')).toHaveLength(1);
  });

  test('keeps its progress after a rotation', async () => {
    await renderGame(gameId);
    await completeFirstStep(driver);

    await resizeWindow(PHONE_SIZE);

    expect(getCompletedCount()).toBe(1);
  });
});
