import {screen} from '@testing-library/react-native';
import {PHRASES} from '../../../content/phrases';
import {GAME_IDS} from '../../../domain/types';
import {
  ITEM_TRANSITION_MS,
  playToReward,
  renderGame,
  renderHome,
} from '../../../test/childActions';
import {advanceTime, pressAndroidBack, pressButton} from '../../../test/device';
import {GAME_DRIVERS} from '../../../test/gameDrivers';

test('shows a tile for each of the 12 games', async () => {
  await renderHome();

  const tileCounts = GAME_IDS.map(
    gameId => screen.queryAllByLabelText(PHRASES[gameId].english).length,
  );

  expect(tileCounts).toEqual(Array(12).fill(1));
});

test.each([
  ['the back arrow', () => pressButton('Back')],
  ['Android back', pressAndroidBack],
])('%s returns to the picker', async (_name, goBack) => {
  await renderHome();

  await goBack();

  expect(screen.getByText('Who is playing?')).toBeOnTheScreen();
});

describe('Play', () => {
  /** Identifies the game by the title that it speaks first. */
  async function playAnnouncedGame(audio, buttonName) {
    audio.clearPlayed();
    await pressButton(buttonName);
    await advanceTime(ITEM_TRANSITION_MS);
    const gameId = audio.getPlayedClipIds('speech')[0].replace('phrase-', '');
    await playToReward(GAME_DRIVERS[gameId]);
    return gameId;
  }

  test('is spoken to a child who has opened no game', async () => {
    const {audio} = await renderHome();

    await advanceTime(1000);

    expect(audio.getPlayedClipIds().at(-1)).toBe('phrase-play');
  });

  test('shows the hint to a child who has opened no game', async () => {
    await renderHome();

    expect(screen.getByTestId('hint-hand')).toBeOnTheScreen();
  });

  test('shows no hint once the child has opened a game', async () => {
    await renderGame('shapes', {isFirstVisit: true});

    await pressButton('Home');

    expect(screen.queryByTestId('hint-hand')).toBeNull();
  });

  test('opens the 4 games of a new child in playlist order', async () => {
    const {audio} = await renderHome();

    const gameIds = [await playAnnouncedGame(audio, 'Play')];
    while (screen.queryByLabelText('Next')) {
      gameIds.push(await playAnnouncedGame(audio, 'Next'));
    }

    expect(gameIds).toEqual([
      'learn-letters',
      'trace-letters',
      expect.stringMatching(/letter-bubbles|first-letter/),
      expect.stringMatching(/find-word|memory-match|count|colours|shapes/),
    ]);
  });

  test('offers no Next after a game opened from its tile', async () => {
    await renderGame('shapes');

    await playToReward(GAME_DRIVERS.shapes);

    expect(screen.queryByLabelText('Next')).toBeNull();
  });
});
