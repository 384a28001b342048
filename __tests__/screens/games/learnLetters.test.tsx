import {screen} from '@testing-library/react-native';
import {getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {TONES} from '../../../config/theme';
import {getSyllableClipId} from '../../../content/clips';
import {
  getCompletedCount,
  ITEM_TRANSITION_MS,
  queryReward,
  renderGame,
} from '../../../test/childActions';
import {advanceTime, pressButton} from '../../../test/device';
import {CLIP_DURATION_MS} from '../../../test/fakeAudio';

let services;

beforeEach(async () => {
  services = await renderGame('learn-letters');
  await pressButton('shaviyani');
  services.audio.clearPlayed();
});

describe('letter card', () => {
  test('highlights shaviyani inside its picture word', () => {
    expect(screen.getByText('ށި')).toHaveStyle({color: TONES.pink.text});
  });

  test.each([
    ['Next letter', 'noonu'],
    ['Previous letter', 'haa'],
  ])('%s opens %s', async (buttonName, expectedName) => {
    await pressButton(buttonName);

    expect(screen.getByText(expectedName)).toBeOnTheScreen();
  });

  test.each([
    [120, 'noonu'],
    [-120, 'haa'],
    [20, 'shaviyani'],
  ])('a swipe of %i pt shows %s', async (translationX, expectedName) => {
    getByGestureTestId('letter-swipe').handlers.onEnd({translationX}, true);
    await advanceTime(50);

    expect(screen.getByText(expectedName)).toBeOnTheScreen();
  });
});

describe('round', () => {
  async function openFourMoreLetters() {
    for (let index = 0; index < 4; index += 1) {
      await pressButton('Next letter');
    }
  }

  test('counts a reopened letter once', async () => {
    await pressButton('Close');

    await pressButton('shaviyani');

    expect(getCompletedCount()).toBe(1);
  });

  test('delays the reward while the fifth card is open', async () => {
    await openFourMoreLetters();

    await advanceTime(ITEM_TRANSITION_MS);

    expect(queryReward()).toBeNull();
  });

  test('keeps the stars when the child leaves with the fifth card open', async () => {
    await openFourMoreLetters();

    await pressButton('Home');

    expect(screen.getByLabelText('3 stars')).toBeOnTheScreen();
  });

  test('adds nothing to the answer history', async () => {
    await openFourMoreLetters();

    expect(services.database.query('SELECT * FROM answer_history')).toEqual([]);
  });
});

describe('fili', () => {
  const SYLLABLES = 'ށަ ށާ ށި ށީ ށު ށޫ ށެ ށޭ ށޮ ށޯ'.split(' ');

  beforeEach(() => pressButton('Fili'));

  test('speaks a tapped syllable', async () => {
    await pressButton('ށޫ');

    expect(services.audio.getPlayedClipIds()).toEqual([getSyllableClipId('ށޫ')]);
  });

  test('chants the ten syllables in order', async () => {
    await pressButton('Chant');
    await advanceTime(5000);

    expect(services.audio.getPlayedClipIds()).toEqual(
      SYLLABLES.map(getSyllableClipId),
    );
  });

  test('highlights the syllable that is being chanted', async () => {
    await pressButton('Chant');
    await advanceTime(2.5 * CLIP_DURATION_MS);

    const syllable = screen.getByRole('button', {selected: true}).props
      .accessibilityLabel;

    expect(services.audio.getPlayedClipIds().at(-1)).toBe(
      getSyllableClipId(syllable),
    );
  });
});
