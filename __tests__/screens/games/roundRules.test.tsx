import {screen} from '@testing-library/react-native';
import {WRITE_FAILED_MESSAGE} from '../../../contexts/useStorageWrite';
import {
  getCompletedCount,
  ITEM_TRANSITION_MS,
  playToReward,
  queryReward,
  renderGame,
} from '../../../test/childActions';
import {
  advanceTime,
  pressAndroidBack,
  pressButton,
  pressInOneFrame,
  setAppState,
} from '../../../test/device';
import {
  findWordDriver as driver,
  getPromptWord,
} from '../../../test/gameDrivers/multipleChoice';

const CELEBRATION_MS = 1000;

let services;

function listResults() {
  return services.database.query(
    'SELECT correct, wrong, stars_earned FROM round_result',
  );
}

async function answerItems(itemCount) {
  for (let index = 0; index < itemCount; index += 1) {
    await driver.answerCorrectly();
    await advanceTime(ITEM_TRANSITION_MS);
  }
}

beforeEach(async () => {
  services = await renderGame('find-word');
});

describe('input lock', () => {
  test('ignores a wrong choice tapped in the same frame as the right one', async () => {
    const choices = [driver.getRightChoice(), ...driver.getWrongChoices()];

    await pressInOneFrame(choices);

    expect(services.audio.getPlayedClipIds('feedback')).toEqual(['wow']);
  });

  test('ignores the reward buttons during the star animation', async () => {
    await answerItems(4);
    await driver.answerCorrectly();
    await advanceTime(CELEBRATION_MS + 600);

    await pressButton('Home');

    expect(queryReward()).toBeOnTheScreen();
  });

  test('counts a double tap on the right choice once', async () => {
    await driver.answerCorrectly();
    await driver.answerCorrectly();

    expect(services.audio.getPlayedClipIds('feedback')).toEqual(['wow']);
  });

  test.each([
    {delayMs: 299, expectedCount: 1},
    {delayMs: 300, expectedCount: 2},
  ])(
    'has $expectedCount items completed after a tap $delayMs ms into the second',
    async ({delayMs, expectedCount}) => {
      await driver.answerCorrectly();
      await advanceTime(CELEBRATION_MS + delayMs);

      await driver.answerCorrectly();

      expect(getCompletedCount()).toBe(expectedCount);
    },
  );
});

describe('wrong answers', () => {
  test('plays "try again" for each tap on the same wrong choice', async () => {
    await driver.answerWrongly();
    await driver.answerWrongly();

    expect(services.audio.getPlayedClipIds('feedback')).toEqual([
      'try-again',
      'try-again',
    ]);
  });

  test('counts the same wrong choice once', async () => {
    await driver.answerWrongly();
    await driver.answerWrongly();

    await playToReward(driver);

    expect(listResults()).toEqual([{correct: 5, wrong: 1, stars_earned: 2}]);
  });
});

describe('saving', () => {
  test('keeps a round that is left between the last answer and the reward', async () => {
    await answerItems(4);
    await driver.answerCorrectly();

    await pressButton('Home');

    expect(listResults()).toHaveLength(1);
  });

  test('saves the round after Play again as a second result', async () => {
    await playToReward(driver);

    await pressButton('Play again');
    await playToReward(driver);

    expect(listResults()).toHaveLength(2);
  });

  test('shows the toast over the reward when the write fails', async () => {
    services.database.failWrites = true;

    await playToReward(driver);

    expect(queryReward()).toBeOnTheScreen();
    expect(screen.getByText(WRITE_FAILED_MESSAGE)).toBeOnTheScreen();
  });

  test('returns to Home without stars on Android back', async () => {
    await answerItems(4);

    await pressAndroidBack();

    expect(
      screen.getByRole('button', {name: 'Stickers, 0 stars'}),
    ).toBeOnTheScreen();
  });
});

describe('background', () => {
  test('delays the next item until the app returns', async () => {
    const word = getPromptWord();
    await driver.answerCorrectly();

    await setAppState('background');
    await advanceTime(10_000);

    expect(getPromptWord()).toBe(word);
  });

  test('reaches the reward after the app returns', async () => {
    await answerItems(4);
    await driver.answerCorrectly();
    await setAppState('background');

    await setAppState('active');
    await advanceTime(ITEM_TRANSITION_MS);

    expect(queryReward()).toBeOnTheScreen();
  });
});
