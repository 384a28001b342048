import {screen, within} from '@testing-library/react-native';
import {getAnimatedStyle} from 'react-native-reanimated';
import {getSyllableClipId} from '../../../content/clips';
import {
  ITEM_TRANSITION_MS,
  playToReward,
  renderGame,
} from '../../../test/childActions';
import {
  advanceTime,
  PHONE_SIZE,
  pressButton,
  pressElement,
  pressInOneFrame,
  resizeWindow,
  setAppState,
} from '../../../test/device';
import {CLIP_DURATION_MS} from '../../../test/fakeAudio';
import {
  buildWordDriver as driver,
  getNextTile,
  getSailWord,
  listUnplacedTiles,
} from '../../../test/gameDrivers/buildWord';
import {createAnsweredRound} from '../../../test/progressFixtures';
import {saveRounds} from '../../../test/storageFixtures';

// Every test starts on the word for hen, which is KU, KU, LHU.
const KU = 'ކު';
const LHU = 'ޅު';

let services;

function listTiles(syllable) {
  return screen.getAllByLabelText(syllable);
}

function listHighlightedSyllables() {
  return screen
    .getAllByTestId('syllable-tile')
    .filter(tile => within(tile).queryByTestId('lit-panel'))
    .map(tile => tile.props.accessibilityLabel);
}

beforeEach(async () => {
  const missedRound = createAnsweredRound(['word-hen'], {isCorrect: false});
  services = await renderGame('build-word', {
    prepare: ({database}) => saveRounds(database, 'child-1', [missedRound]),
  });
  services.audio.clearPlayed();
});

test('speaks a tile without answering', async () => {
  await pressButton(`Hear ${LHU}`);

  expect(services.audio.getPlayedClipIds()).toEqual([getSyllableClipId(LHU)]);
});

describe('a right tile', () => {
  test('speaks its syllable, with no "wow" yet', async () => {
    await pressElement(getNextTile());

    expect(services.audio.getPlayedClipIds()).toEqual([getSyllableClipId(KU)]);
  });

  test.each([0, 1])(
    'is accepted at index %i of two equal tiles',
    async index => {
      await pressElement(listTiles(KU)[index]);

      expect(listTiles(KU)[index]).toBeSelected();
    },
  );

  test('fills one slot when it is tapped twice', async () => {
    await pressElement(listTiles(KU)[0]);
    await pressElement(listTiles(KU)[0]);

    await pressButton(LHU);

    expect(services.audio.getPlayedClipIds('feedback')).toEqual(['try-again']);
  });

  test('stays in its slot when the device rotates', async () => {
    await pressElement(getNextTile());

    await resizeWindow(PHONE_SIZE);

    expect(listUnplacedTiles()).toHaveLength(2);
  });
});

describe('a wrong tile', () => {
  test('fills no slot', async () => {
    await pressButton(LHU);

    expect(listUnplacedTiles()).toHaveLength(3);
  });

  test('speaks its syllable after "try again"', async () => {
    await pressButton(LHU);
    await advanceTime(CLIP_DURATION_MS);

    expect(services.audio.getPlayedClipIds()).toEqual([
      'try-again',
      getSyllableClipId(LHU),
    ]);
  });

  test('counts once for each slot', async () => {
    await pressButton(LHU);
    await pressButton(LHU);
    await pressElement(getNextTile());
    await pressButton(LHU);

    await playToReward(driver);

    expect(
      services.database.query(
        "SELECT correct, wrong FROM round_result WHERE game_id = 'build-word'",
      ),
    ).toEqual([{correct: 5, wrong: 2}]);
  });
});

describe('the finished word', () => {
  test('counts once when every tile is tapped twice in one frame', async () => {
    const tiles = [...listTiles(KU), ...listTiles(LHU)];

    await pressInOneFrame([...tiles, ...tiles]);

    expect(services.audio.getPlayedClipIds('feedback')).toEqual(['wow']);
  });

  test('is spoken after "wow", tile by tile and then whole', async () => {
    await pressElement(getNextTile());
    await pressElement(getNextTile());
    services.audio.clearPlayed();

    await pressButton(LHU);
    await advanceTime(4 * CLIP_DURATION_MS);

    expect(services.audio.getPlayedClipIds()).toEqual([
      'wow',
      ...[KU, KU, LHU].map(getSyllableClipId),
      'word-hen',
    ]);
  });

  test('highlights each tile in order and then all of them', async () => {
    await driver.answerCorrectly();
    const highlightedSyllables = [];

    for (let clipIndex = 0; clipIndex < 4; clipIndex += 1) {
      await advanceTime(CLIP_DURATION_MS);
      highlightedSyllables.push(listHighlightedSyllables().sort());
    }

    expect(highlightedSyllables).toEqual([
      [KU],
      [KU],
      [LHU],
      [KU, KU, LHU].sort(),
    ]);
  });

  test('is not interrupted by a tap on a tile', async () => {
    await driver.answerCorrectly();

    await pressButton(LHU);
    await advanceTime(4 * CLIP_DURATION_MS);

    expect(services.audio.getCurrentSource('speech')).toEqual({
      clipId: 'word-hen',
    });
  });

  test('departs to the left on the dhoni', async () => {
    await driver.answerCorrectly();

    await advanceTime(5.5 * CLIP_DURATION_MS);

    const [{translateX}] = getAnimatedStyle(
      screen.getByTestId('dhoni'),
    ).transform;
    expect(translateX).toBeLessThan(0);
  });

  test('advances to the next word after the background interrupts it', async () => {
    await driver.answerCorrectly();

    await setAppState('background');
    await setAppState('active');
    await advanceTime(ITEM_TRANSITION_MS);

    expect(getSailWord().id).not.toBe('hen');
  });
});

test('ignores a tile while the next word enters', async () => {
  await driver.answerCorrectly();
  while (getSailWord().id === 'hen') {
    await advanceTime(100);
  }

  await pressElement(getNextTile());

  expect(listUnplacedTiles()).toHaveLength(getSailWord().syllables.length);
});
