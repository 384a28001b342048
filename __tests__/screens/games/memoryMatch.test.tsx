import {screen} from '@testing-library/react-native';
import {
  getCompletedCount,
  playToReward,
  renderGame,
} from '../../../test/childActions';
import {
  advanceTime,
  PHONE_SIZE,
  pressInOneFrame,
  resizeWindow,
  setAppState,
} from '../../../test/device';
import {
  countFaceDownCards,
  flipCards,
  getCard,
  listUnmatchedWordIds,
  memoryMatchDriver as driver,
  MISMATCH_DELAY_MS,
} from '../../../test/gameDrivers/memoryMatch';
import {listAnswerCounts} from '../../../test/storageFixtures';

let services;
let firstId;
let secondId;

function flipMismatch() {
  return flipCards(`picture-${firstId}`, `text-${secondId}`);
}

beforeEach(async () => {
  services = await renderGame('memory-match');
  services.audio.clearPlayed();
  [firstId, secondId] = listUnmatchedWordIds();
});

test('starts with six face-down cards', () => {
  expect(countFaceDownCards()).toBe(6);
});

test.each(['picture', 'text'])(
  'speaks the word of a flipped %s card',
  async face => {
    await flipCards(`${face}-${firstId}`);

    expect(services.audio.getPlayedClipIds('speech')).toEqual([
      `word-${firstId}`,
    ]);
  },
);

test('accepts two pairs with no pause between them', async () => {
  await driver.answerCorrectly();
  await driver.answerCorrectly();

  expect(services.audio.getPlayedClipIds('feedback')).toEqual(['wow', 'wow']);
});

test('keeps an open card when the device rotates', async () => {
  await flipCards(`picture-${firstId}`);

  await resizeWindow(PHONE_SIZE);
  await flipCards(`text-${firstId}`);

  expect(getCompletedCount()).toBe(1);
});

describe('a mismatch', () => {
  test.each([
    [MISMATCH_DELAY_MS - 1, 4],
    [MISMATCH_DELAY_MS, 6],
  ])(
    'after %i ms leaves %i cards face down',
    async (elapsedMs, expectedCount) => {
      await flipMismatch();

      await advanceTime(elapsedMs);

      expect(countFaceDownCards()).toBe(expectedCount);
    },
  );

  test('blocks a third card', async () => {
    await flipMismatch();

    await flipCards(`text-${firstId}`);

    expect(countFaceDownCards()).toBe(4);
  });

  test('stays face up in the background', async () => {
    await flipMismatch();

    await setAppState('background');
    await advanceTime(2 * MISMATCH_DELAY_MS);

    expect(countFaceDownCards()).toBe(4);
  });

  test("is not wrong while the first card's partner is unseen", async () => {
    await flipMismatch();

    await playToReward(driver);

    expect(listAnswerCounts(services.database)).toEqual([
      {correct: 3, wrong: 0},
    ]);
  });

  test("is wrong once the first card's partner has been seen", async () => {
    await driver.answerWrongly();

    await playToReward(driver);

    expect(listAnswerCounts(services.database)).toEqual([
      {correct: 3, wrong: 1},
    ]);
  });

  test('shows the hint when it is the second wrong one', async () => {
    await driver.answerWrongly();
    await driver.answerWrongly();

    await advanceTime(MISMATCH_DELAY_MS);

    expect(screen.getByTestId('hint-hand')).toBeOnTheScreen();
  });
});

describe('touches within one frame', () => {
  test('do not pair a card with itself', async () => {
    const card = getCard(`picture-${firstId}`);

    await pressInOneFrame([card, card]);

    expect(countFaceDownCards()).toBe(5);
  });

  test('count a pair once', async () => {
    const pair = [getCard(`picture-${firstId}`), getCard(`text-${firstId}`)];

    await pressInOneFrame([...pair, ...pair]);

    expect(getCompletedCount()).toBe(1);
  });

  test('leave every card playable', async () => {
    await pressInOneFrame(screen.getAllByTestId(/^memory-/));

    await playToReward(driver);

    expect(listAnswerCounts(services.database)).toEqual([
      {correct: 3, wrong: 0},
    ]);
  });
});
